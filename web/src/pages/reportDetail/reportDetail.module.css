.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 23rem;
  align-items: start;
  gap: 0.875rem;

  @media (width < 64em) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.tasks {
  margin-block: -0.625rem;
}

.notes {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.thumbnails {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 0.5rem;
}

.image {
  display: block;
  width: 100%;
  border-radius: var(--mantine-radius-lg);
  object-fit: contain;
}

.thumbnail {
  composes: image;
  aspect-ratio: 1;
  object-fit: cover;
}

.fullPhoto {
  composes: image;
  height: 64vh;
  background: var(--color-input);
}

.signature {
  composes: image;
  height: 8rem;
  margin-bottom: 0.5rem;
  padding: 0.5rem;
  border: 1px solid var(--color-divider);
  background: var(--color-signature-paper);
}

.missingImage {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.25rem;
  border: none;
  background: var(--color-input);
  color: var(--color-secondary-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}
