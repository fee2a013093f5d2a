// Builds the server and the web app into dist/.
import { readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { npm, root, whenStale } from './steps.mjs';

async function bundleServer() {
  const { build } = await import('esbuild');
  const { createRequire } = await import('node:module');
  const { version, dependencies } = createRequire(import.meta.url)('../package.json');
  rmSync(join(root, 'dist/server'), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: { cli: 'apps/server/src/cli/main.ts', worker: 'apps/server/src/workers/entry.ts' },
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    // Every thread keeps the source in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'external',
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The package's own dependencies hold native code or load files from their folders.
    external: [...Object.keys(dependencies), 'pg-native'],
    define: { PACKAGE_VERSION: JSON.stringify(version) },
    // Bundled CommonJS libraries still call require() for Node's modules.
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

function exportWebApp() {
  npm(['exec', '--', 'expo', 'export', '--platform', 'web', '--output-dir', '../../dist/web'], {
    cwd: 'apps/mobile',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  // The server sends the .gz beside a file to browsers that take it.
  const web = join(root, 'dist/web');
  for (const name of readdirSync(web, { recursive: true }).filter((path) => /\.(js|css|ttf)$/.test(path))) {
    writeFileSync(join(web, `${name}.gz`), gzipSync(readFileSync(join(web, name))));
  }
}

const parts = {
  server: () =>
    whenStale(
      { title: 'Building the server', stamp: 'dist/server/.stamp', folders: ['apps/server', 'packages', 'scripts'] },
      bundleServer,
    ),
  web: () =>
    whenStale(
      {
        title: 'Building the web app (about a minute)',
        stamp: 'dist/web/.stamp',
        folders: ['apps/mobile', 'packages'],
      },
      exportWebApp,
    ),
};

export async function buildStale(names = Object.keys(parts)) {
  for (const name of names) await parts[name]();
}
