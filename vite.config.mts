import path from 'node:path';
import { defineConfig } from 'vite';

const root = path.join(import.meta.dirname, 'dev/preview');

export default defineConfig({
  root,
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    // Libraries such as react-native-screens ship their browser implementations as .web.* files.
    extensions: ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
    // As in Metro. Under the `browser` condition, LegendList is another component than the phone's.
    conditions: ['react-native', 'development'],
  },
  // react-native-web's Animated refers to `global`, as code for React Native may.
  define: { global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  // Unbundled, each launch of the app makes over 300 requests and takes three times as long.
  experimental: { bundledDev: true },
  build: {
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
      // react-native-toast-message ships JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // Libraries have 'use client' directives, and test for exports that react-native-web lacks.
      checks: { moduleLevelDirective: false, importIsUndefined: false },
    },
  },
  // Vite's WebSocket accepts a page only with a token. Without CORS, no other origin can read it.
  server: { host: '127.0.0.1', cors: false },
});
