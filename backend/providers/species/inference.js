// The child process that holds the model. It says when it is ready, then answers each photo in turn.
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { topSuggestions } from '@grassline/rules/identification';
import { encodeLabels, loadImageEncoder } from './encoders.js';
import { LABELS_DIGEST } from './labels.js';
import { readManifest } from './modelFolder.js';

const MOST_THREADS = 4;

const FROM_DISK = {
  local_files_only: true,
  env: { allowRemoteModels: false, useFSCache: false },
  // Half the cores at most, so that the API keeps the others.
  session_options: {
    intraOpNumThreads: Math.min(MOST_THREADS, Math.floor(availableParallelism() / 2)) || 1,
  },
};

// Ctrl-C reaches this process too, but the API ends it once the photos under way are answered.
process.on('SIGINT', () => {});

const [folder] = process.argv.slice(2);
const manifest = await readManifest(folder);
const model = path.resolve(folder, manifest.model_id);
const hasLabels = manifest.labels_digest === LABELS_DIGEST;
const labelVectors = hasLabels ? manifest.label_vectors : await encodeLabels(model, FROM_DISK);
const encoder = await loadImageEncoder(model, FROM_DISK);

process.on('message', async (photo) => {
  const image = await encoder.readPhoto(photo).catch(() => null);
  process.send({
    suggestions: image && topSuggestions(await encoder.scoreLabels(image, labelVectors)),
  });
});
process.send({ hasLabels });
