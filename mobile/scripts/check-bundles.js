// Fails if an exported bundle holds anything from dev/. Takes a folder exported with source maps.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FROM_DEV = /^(\/|\.\.\/)*dev\/|@grassline\/dev\//;

for (const platform of ['ios', 'android', 'web']) {
  const folder = path.join(process.argv[2], '_expo/static/js', platform);
  const sources = readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file))).sources);
  const strays = sources.filter((source) => FROM_DEV.test(source));

  // If the app's own root is not where expected, the pattern above would miss dev/ too.
  if (!sources.includes('/mobile/Shell.jsx'))
    throw new Error(`${platform}: the app is not in the source maps`);
  if (strays.length > 0) throw new Error(`${platform} bundles ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
