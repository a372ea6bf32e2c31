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

/** Compiles Reanimated worklets, as Metro does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: [/app\/src\/.*\.tsx?$/, /@gorhom\/bottom-sheet\/.*\.js$/],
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
    plugins: [react(), createWorkletsPlugin()],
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
        plugins: [createWorkletsPlugin()],
      },
    },
    build: { chunkSizeWarningLimit: 4000, rolldownOptions: { moduleTypes } },
  };
});
