import {defineConfig} from 'vite';

// `.web.js` selects the browser builds that third-party packages ship. The app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native packages publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;
const port = Number(process.env.PREVIEW_PORT ?? 5173);

export default defineConfig(({mode}) => ({
  cacheDir: '../../.cache/vite',
  clearScreen: false,
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${process.env.API_PORT ?? 8000}`),
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    // react-native-element-dropdown re-exports three types as values.
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes: {...moduleTypes, '.png': 'dataurl'},
      shimMissingExports: true,
    },
  },
  build: {
    outDir: '../../.cache/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes, shimMissingExports: true},
  },
  server: {host: '127.0.0.1', port, strictPort: true},
  preview: {port},
}));
