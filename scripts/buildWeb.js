// Builds the web app into dist/web, unless it is already up to date.
import { expo } from './expo.js';
import { whenChanged } from './whenChanged.js';

const SOURCES = [
  'App.js',
  'index.js',
  'app.json',
  'package-lock.json',
  'babel.config.cjs',
  'metro.config.cjs',
  'scripts/buildWeb.js',
  'assets',
  'core',
  'src',
];

await whenChanged(SOURCES, 'dist/web/.sources', async () => {
  expo(['export', '--platform', 'web', '--output-dir', 'dist/web']);
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: 'dist/web/sw.js',
    globDirectory: 'dist/web',
    globPatterns: ['**/*'],
    // By default Workbox skips node_modules, which is where the font and SQLite's wasm are exported to.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
});
