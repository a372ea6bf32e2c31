import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries publish their own browser builds under the `.web` extensions.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const APP_SOURCE = /app\/src\/.*\.tsx?$/;
const BOTTOM_SHEET = /@gorhom\/bottom-sheet\/.*\.js$/;

/** Compiles Reanimated worklets, as Metro does for the phone. */
function createWorkletsPlugin(id: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id,
        code: /react-native-(reanimated|gesture-handler)|worklet/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  // react-native-shimmer-placeholder publishes JSX in `.js` files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite',
    logLevel: 'warn',
    plugins: [react(), createWorkletsPlugin([APP_SOURCE, BOTTOM_SHEET])],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes,
        plugins: [createWorkletsPlugin([BOTTOM_SHEET])],
      },
    },
    build: { chunkSizeWarningLimit: 4000, rolldownOptions: { moduleTypes } },
  };
});
