import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { photoOf, tinyModelFiles } from '@grassline/dev/stand-ins/species/tiny-model.js';

const DEFAULT_ID = 'onnx-community/siglip2-base-patch16-224-ONNX';
const REPOSITORIES = {
  [DEFAULT_ID]: tinyModelFiles('siglip'),
  'tiny/clip': tinyModelFiles('clip'),
  'tiny/half': { ...tinyModelFiles('siglip'), 'onnx/text_model_quantized.onnx': undefined },
};

let scratch;
let hubRequestCount = 0;

const hub = createServer((req, res) => {
  hubRequestCount += 1;
  const [id, file] = req.url.slice(1).split('/resolve/main/');
  const contents = REPOSITORIES[id]?.[file];
  res.writeHead(contents ? 200 : 404, { 'Content-Length': Buffer.byteLength(contents ?? '') });
  res.end(contents);
});

const run = async (script, ...args) => {
  const file = fileURLToPath(new URL(`../scripts/${script}.js`, import.meta.url));
  const env = {
    HF_ENDPOINT: `http://127.0.0.1:${hub.address().port}`,
    SPECIES_MODEL_FOLDER: 'model',
  };
  const options = { env, cwd: scratch };
  return (await promisify(execFile)(process.execPath, [file, ...args], options)).stdout;
};

beforeAll(async () => {
  scratch = await mkdtemp(path.join(tmpdir(), 'grassline-commands-'));
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  const photos = {
    'red_drum/1.jpg': await photoOf('redfish'),
    'Common Snook/1.JPG': await photoOf('snook'),
    'Common Snook/2.heic': 'unreadable',
    'Common Snook/.DS_Store': '',
    'gray-snapper/reddish.jpeg': await photoOf('redfish'),
    'tarpon/foggy.jpg': await photoOf('fog'),
    'not_fish/1.jpg': await photoOf('sunset'),
  };
  for (const [name, bytes] of Object.entries(photos)) {
    const file = path.join(scratch, 'photos', name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, bytes);
  }
});

afterAll(async () => {
  hub.close();
  await rm(scratch, { recursive: true });
});

const SCORE = `Photos of our species
  Top-1: 2 of 4 (50%)
  Top-3: 3 of 4 (75%)
  Not sure: 1 of 4 (25%)
  Confident mistakes: 1 of 4 (25%)
Photos of anything else (not_fish)
  Not sure: 1 of 1 (100%)
  Confident mistakes: 0 of 1 (0%)
Seconds a photo: `;

test('the default model outlasts a failed download, and is checked without the hub', async () => {
  await expect(run('checkSpeciesModel', 'photos')).rejects.toThrow('holds no model');
  expect(await run('downloadSpeciesModel')).toContain('onnx/vision_model.onnx: 100%');
  await expect(run('downloadSpeciesModel', 'tiny/half')).rejects.toThrow(
    /tiny\/half was not installed.*text_model/,
  );

  hubRequestCount = 0;
  const report = await run('checkSpeciesModel', 'photos');
  expect(report).toContain(`Loading ${DEFAULT_ID}`);
  expect(report).toContain('2.heic: left out');
  expect(report).toContain(SCORE);
  expect(hubRequestCount).toBe(0);
});

test('a model of the CLIP family works too', async () => {
  await run('downloadSpeciesModel', 'tiny/clip');
  const report = await run('checkSpeciesModel', 'photos');
  expect(report).toContain('Loading tiny/clip');
  expect(report).toContain(SCORE);
});
