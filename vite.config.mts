import path from 'node:path';
import { defineConfig } from 'vite';

// Libraries such as react-native-screens ship their browser implementations under these extensions.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: path.join(import.meta.dirname, 'dev/preview'),
  appType: 'mpa',
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // As in Metro. Under the `browser` condition, LegendList is another component than the phone's.
    conditions: ['react-native', 'development'],
  },
  // react-native-web's Animated refers to `global`, as code for React Native may.
  define: { global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  // react-native-toast-message ships JSX in .js files.
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
  // Vite's WebSocket accepts a page only with a token. Without CORS, no other origin can read it.
  server: { host: '127.0.0.1', cors: false },
});
