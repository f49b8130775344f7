import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';

const resolvePath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

// The .web extensions select the browser files that libraries ship. This project has none.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];

export const viteConfig = {
  configFile: false,
  root: resolvePath('.'),
  cacheDir: resolvePath('../../.cache/vite'),
  logLevel: 'warn',
  // Default imports of CommonJS packages follow __esModule, as they do in Metro.
  legacy: { inconsistentCjsInterop: true },
  plugins: [react()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
};
