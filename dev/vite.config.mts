import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { createApiProxy } from './preview/apiProxy.mts';

const serverUrl = process.env.SERVER_URL ?? 'http://127.0.0.1:8080';

// Libraries ship their browser implementations as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Without this transform, animated styles and gesture callbacks do not update. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  plugins: [compileWorklets()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    proxy: createApiProxy(serverUrl),
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      checks: { moduleLevelDirective: false },
      input: ['index.html', 'phone.html'].map(
        name => `${import.meta.dirname}/${name}`,
      ),
    },
  },
}));
