import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const {API_URL, DATA_DIRECTORY, PREVIEW_PORT} = process.env;
const root = fileURLToPath(new URL('.', import.meta.url));

export default defineConfig({
  root,
  base: '/preview/',
  publicDir: `${DATA_DIRECTORY}/public`,
  clearScreen: false,
  plugins: [rnw()],
  // Without 'jsnext:main', which would bundle moment twice and lose its locales.
  resolve: {mainFields: ['browser', 'module', 'main']},
  build: {
    outDir: `${DATA_DIRECTORY}/preview`,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {input: `${root}app.html`},
  },
  server: {
    port: Number(PREVIEW_PORT),
    strictPort: true,
    // Every other path is the API's, so the preview needs no CORS.
    proxy: {'^/(?!preview/|$)': {target: API_URL, ws: true}},
  },
  preview: {port: Number(PREVIEW_PORT)},
});
