import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The navigation, SVG and safe-area libraries publish their browser code as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-qrcode-svg publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    target: 'esnext',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { moduleTypes },
  },
  server: {
    // The API sends no CORS headers, since a phone needs none.
    proxy: {
      '/api': {
        target: process.env.API_URL ?? 'http://127.0.0.1:4000',
        rewrite: url => url.replace(/^\/api/, ''),
      },
    },
  },
}));
