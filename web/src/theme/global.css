body {
  background:
    radial-gradient(52rem 32rem at 92% 0, var(--color-glow), transparent) no-repeat,
    var(--color-background);
  min-height: 100vh;
}

h1 {
  letter-spacing: -0.02em;
}

svg {
  flex-shrink: 0;
}

a:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}
