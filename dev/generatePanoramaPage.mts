// Bundles webview/panorama into one HTML document, exported as a string for the app.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { build } from 'vite';

const SOURCE_DIRECTORY = 'webview/panorama';
const BUILD_DIRECTORY = 'build/panorama';
const OUTPUT_PATH = 'src/components/panorama/page.generated.json';
const LICENCE_PATHS = ['pannellum/COPYING', 'ionicons/LICENSE', 'zod/LICENSE'];

function readText(path: string): string {
  return readFileSync(path, 'utf8').trim();
}

/** Returns the Content-Security-Policy source that allows an inline element with this content. */
function hashContent(content: string): string {
  return `sha256-${createHash('sha256').update(content).digest('base64')}`;
}

await build({
  configFile: false,
  logLevel: 'warn',
  build: {
    outDir: BUILD_DIRECTORY,
    target: ['ios15', 'chrome90'],
    lib: {
      entry: `${SOURCE_DIRECTORY}/main.ts`,
      formats: ['iife'],
      name: 'page',
      fileName: 'page',
    },
  },
});

const script = readText(`${BUILD_DIRECTORY}/page.iife.js`);
const style = readText(`${BUILD_DIRECTORY}/page.css`);
const values: Record<string, string> = {
  script: `<script>${script}</script>`,
  scriptHash: hashContent(script),
  style: `<style>${style}</style>`,
  styleHash: hashContent(style),
  licences: LICENCE_PATHS.map(
    path => `${path}\n\n${readText(`node_modules/${path}`)}`,
  ).join('\n\n'),
};
const html = readText(`${SOURCE_DIRECTORY}/index.html`).replace(
  /{{(\w+)}}/g,
  (placeholder, name: string) => values[name] ?? placeholder,
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ html }, null, 2)}\n`);
