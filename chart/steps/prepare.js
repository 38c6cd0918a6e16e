import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const CHART_FOLDER = join(import.meta.dirname, '..');
const GENERATED_FOLDER = join(CHART_FOLDER, 'generated');
const COMMON_INPUTS = [
  'drawing.js',
  'extent.js',
  'steps/tiles',
  'steps/water',
  'sources/land.geojson',
];

// Each is imported only when it has to run, so that a chart that is up to date costs no time.
const STEPS = [
  {
    name: 'coast',
    inputs: COMMON_INPUTS,
    outputs: ['generated/coast.json'],
    load: () => import('./tiles/coast.js'),
  },
  {
    name: 'habitat',
    inputs: [...COMMON_INPUTS, 'steps/habitat', 'snapshot', 'imported'],
    outputs: ['generated/habitat.json', 'generated/surveys.json'],
    load: () => import('./tiles/habitat.js'),
  },
];

const filesAt = (path) => {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
};

/** Covers the outputs too, so that one that was deleted or cut short is written again. */
const fingerprintOf = ({ inputs, outputs }) =>
  [...inputs, ...outputs]
    .flatMap((path) => filesAt(join(CHART_FOLDER, path)))
    .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
    .digest('hex');

mkdirSync(GENERATED_FOLDER, { recursive: true });
for (const step of STEPS) {
  const stamp = join(GENERATED_FOLDER, `${step.name}.sha256`);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprintOf(step)) continue;

  console.log(`Cutting the ${step.name} into drawing tiles`);
  const { buildFiles } = await step.load();
  for (const [name, content] of Object.entries(await buildFiles())) {
    writeFileSync(join(GENERATED_FOLDER, name), JSON.stringify(content));
  }
  writeFileSync(stamp, fingerprintOf(step));
}
