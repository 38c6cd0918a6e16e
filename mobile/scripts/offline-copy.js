// Adds a service worker to an exported web build, so that it reloads with no signal.
import path from 'node:path';
import { generateSW } from 'workbox-build';

const LARGEST_FILE_BYTES = 10_000_000;

const folder = process.argv[2];
const { count, size, warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,webp,ico}'],
  // Expo files the fonts under assets/node_modules, which Workbox skips by default.
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
  navigateFallback: '/index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: path.join(folder, 'offline.js'),
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`Offline copy: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
