import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // The server replaces this placeholder with the nonce of its content security policy.
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    // The content security policy allows no data: URL.
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: {
        // React seldom changes, so its own chunk stays cached across releases.
        codeSplitting: {
          groups: [{ name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ }],
        },
      },
    },
  },
  server: {
    host: '127.0.0.1',
    // The Host header is kept, because /live compares it with the Origin header.
    proxy: {
      '/api': { target: apiUrl },
      '/live': { target: apiUrl, ws: true },
    },
  },
});
