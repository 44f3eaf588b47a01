import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // The server replaces this placeholder with the nonce of its content security policy.
  html: { cspNonce: '__CSP_NONCE__' },
  // The content security policy allows no data: URL.
  build: { assetsInlineLimit: 0 },
  server: {
    host: '127.0.0.1',
    // The Host header is kept, because /live compares it with the Origin header.
    proxy: {
      '/api': { target: apiUrl },
      '/live': { target: apiUrl, ws: true },
    },
  },
});
