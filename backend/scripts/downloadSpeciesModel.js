// npm run species:download [hub id]
import { SetupError } from '../config/settings.js';
import { encodeLabels, loadImageEncoder } from '../providers/species/encoders.js';
import { LABELS_DIGEST } from '../providers/species/labels.js';
import { writeManifest } from '../providers/species/modelFolder.js';
import { runSpeciesCommand } from './speciesCommand.js';

const DEFAULT_MODEL_ID = 'onnx-community/siglip2-base-patch16-224-ONNX';
const HUB_ID_OR_PAGE = /^(?:https:\/\/huggingface\.co\/)?(\w[\w.-]*\/\w[\w.-]*)\/?$/;

/** A line for each tenth of each file, which reads as well in a deployment's log as on a terminal. */
const createProgressPrinter = () => {
  const printedTenths = new Map();
  return ({ status, file, progress, total }) => {
    const tenths = Math.floor(progress / 10);
    if (status !== 'progress' || tenths <= printedTenths.get(file)) return;
    printedTenths.set(file, tenths);
    console.log(`  ${file}: ${tenths * 10}% of ${(total / 1e6).toFixed(1)} MB`);
  };
};

const install = async (modelId, modelFolder) => {
  const options = { cache_dir: modelFolder, progress_callback: createProgressPrinter() };
  console.log(`Fetching and trying the image half of ${modelId}`);
  await loadImageEncoder(modelId, options);
  console.log('Fetching its text half, and encoding the names of the species');
  await writeManifest(modelFolder, {
    model_id: modelId,
    labels_digest: LABELS_DIGEST,
    label_vectors: await encodeLabels(modelId, options),
  });
};

await runSpeciesCommand(async ([given = DEFAULT_MODEL_ID, ...others], modelFolder) => {
  const modelId = given.match(HUB_ID_OR_PAGE)?.[1];
  if (!modelId || others.length > 0) {
    throw new SetupError(`Usage: npm run species:download [hub id, such as ${DEFAULT_MODEL_ID}]`);
  }
  await install(modelId, modelFolder).catch(({ message, cause }) => {
    throw new SetupError(
      `${modelId} was not installed: ${message}${cause ? ` (${cause.message})` : ''}\n` +
        'The model in use is unchanged, and finished files are kept for the next try.',
    );
  });
  console.log(`Installed. Start the server with SPECIES_MODEL_FOLDER=${modelFolder}`);
});
