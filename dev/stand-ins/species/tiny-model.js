/**
 * An image-text model that knows a few colours, in the same files, inputs and outputs as the real
 * ones, so that tests run the real provider from end to end. It proves plumbing, not recognition.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeManifest } from '@grassline/backend/providers/species/modelFolder.js';
import sharp from 'sharp';
import { encodeOnnx } from './onnx.js';

const SIDE_PX = 224;
const WIDTH = 4;

/** What the model takes each colour for, and a word from each of that thing's names. */
const SUBJECTS = {
  redfish: { rgb: [200, 70, 40], words: ['redfish', 'red', 'channel', 'sciaenops'] },
  snapper: { rgb: [200, 45, 50], words: ['snapper', 'mango', 'lutjanus'] },
  gag: { rgb: [190, 110, 40], words: ['gag', 'mycteroperca'] },
  snook: { rgb: [60, 180, 60], words: ['snook', 'linesider', 'robalo', 'centropomus'] },
  tarpon: { rgb: [40, 70, 200], words: ['tarpon', 'silver', 'megalops'] },
  sunset: { rgb: [220, 60, 220], words: ['sunset'] },
  fog: { rgb: [128, 128, 128], words: [] },
};

const FAMILIES = {
  siglip: {
    outputs: { text: 'pooler_output', image: 'pooler_output' },
    // The real model takes any length and answers badly unless it is 64. This one refuses.
    textLength: 64,
    tokenizer: { tokenizer_class: 'GemmaTokenizer', model_max_length: 1e30 },
    processor: {
      image_processor_type: 'SiglipImageProcessor',
      size: { height: SIDE_PX, width: SIDE_PX },
    },
  },
  clip: {
    outputs: { text: 'text_embeds', image: 'image_embeds' },
    textLength: 'sequence_length',
    tokenizer: { tokenizer_class: 'CLIPTokenizer', model_max_length: 77 },
    processor: {
      feature_extractor_type: 'CLIPFeatureExtractor',
      size: { shortest_edge: SIDE_PX },
      do_center_crop: true,
      crop_size: { height: SIDE_PX, width: SIDE_PX },
    },
  },
};

const PIXEL_SCALING = {
  do_resize: true,
  resample: 2,
  do_rescale: true,
  rescale_factor: 1 / 255,
  do_normalize: true,
  image_mean: [0.5, 0.5, 0.5],
  image_std: [0.5, 0.5, 0.5],
};

/** A colour less its grey. The fourth figure is left for `PLAIN`. */
const hueOf = ([r, g, b]) => [...[r, g, b].map((level) => level - (r + g + b) / 3), 0];

// Every vector has a little of this, so a grey photo is equally like every colourless label.
const PLAIN = [0, 0, 0, 0.1];
const NOTHING = [0, 0, 0, 0];

const SPECIAL_TOKENS = { '<pad>': NOTHING, '<eos>': PLAIN, '<bos>': NOTHING, '<unk>': NOTHING };
const TOKENS = [
  ...Object.entries(SPECIAL_TOKENS),
  ...Object.values(SUBJECTS).flatMap(({ rgb, words }) =>
    words.map((word) => [word, hueOf(rgb.map((level) => level / 127.5))]),
  ),
];

/** Like SigLIP 2's, it ends a text with `<eos>` and does not lower its case. */
const TOKENIZER = {
  added_tokens: Object.keys(SPECIAL_TOKENS).map((content, id) => ({ id, content, special: true })),
  normalizer: null,
  pre_tokenizer: { type: 'Whitespace' },
  post_processor: {
    type: 'TemplateProcessing',
    single: [{ Sequence: { id: 'A', type_id: 0 } }, { SpecialToken: { id: '<eos>', type_id: 0 } }],
    special_tokens: { '<eos>': { id: '<eos>', ids: [1], tokens: ['<eos>'] } },
  },
  decoder: null,
  model: {
    type: 'WordPiece',
    unk_token: '<unk>',
    continuing_subword_prefix: '##',
    vocab: Object.fromEntries(TOKENS.map(([token], id) => [token, id])),
  },
};

/** The sum of a text's word vectors. */
const textModel = ({ outputs, textLength }) =>
  encodeOnnx({
    input: { name: 'input_ids', type: 'int64', dims: ['batch_size', textLength] },
    output: { name: outputs.text, dims: ['batch_size', WIDTH] },
    weights: [
      { name: 'words', dims: [TOKENS.length, WIDTH], floats: TOKENS.flatMap(([, hue]) => hue) },
      { name: 'along_text', dims: [1], integers: [1] },
    ],
    steps: [
      ['vectors', 'Gather', 'words', 'input_ids'],
      ['sum', 'ReduceSum', 'vectors', 'along_text'],
      [outputs.text, 'Flatten', 'sum'],
    ],
  });

// The top half counts three times as much as the bottom, so a photo's rotation changes the answer.
const ROW_WEIGHTS = Array.from({ length: SIDE_PX }, (_, row) => (row < SIDE_PX / 2 ? 1.5 : 0.5));
const PRIMARIES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** The hue of a photo's average colour. */
const visionModel = ({ outputs }) =>
  encodeOnnx({
    input: { name: 'pixel_values', dims: ['batch_size', 3, SIDE_PX, SIDE_PX] },
    output: { name: outputs.image, dims: ['batch_size', WIDTH] },
    weights: [
      { name: 'rows', dims: [SIDE_PX, 1], floats: ROW_WEIGHTS },
      { name: 'to_hue', dims: [3, WIDTH], floats: PRIMARIES.flatMap(hueOf) },
      { name: 'plain', dims: [WIDTH], floats: PLAIN },
    ],
    steps: [
      ['weighted', 'Mul', 'pixel_values', 'rows'],
      ['average', 'GlobalAveragePool', 'weighted'],
      ['colour', 'Flatten', 'average'],
      ['hue', 'MatMul', 'colour', 'to_hue'],
      [outputs.image, 'Add', 'hue', 'plain'],
    ],
  });

/**
 * The contents of the model's repository on a hub, by path.
 * @param {keyof FAMILIES} modelType
 */
export const tinyModelFiles = (modelType) => {
  const family = FAMILIES[modelType];
  const tokens = { pad_token: '<pad>', eos_token: '<eos>', unk_token: '<unk>' };
  return {
    'config.json': JSON.stringify({ model_type: modelType }),
    'preprocessor_config.json': JSON.stringify({ ...PIXEL_SCALING, ...family.processor }),
    'tokenizer_config.json': JSON.stringify({ ...tokens, ...family.tokenizer }),
    'tokenizer.json': JSON.stringify(TOKENIZER),
    'onnx/text_model_quantized.onnx': textModel(family),
    'onnx/vision_model.onnx': visionModel(family),
  };
};

/** Makes a folder fit to be `SPECIES_MODEL_FOLDER`, laid out as for the default model. */
export const installTinyModel = async (folder) => {
  const modelId = 'tiny/siglip';
  await mkdir(path.join(folder, modelId, 'onnx'), { recursive: true });
  for (const [file, contents] of Object.entries(tinyModelFiles('siglip'))) {
    await writeFile(path.join(folder, modelId, file), contents);
  }
  await writeManifest(folder, { model_id: modelId });
};

/**
 * A JPEG that the tiny model takes for the subject; of several, equal stripes from left to right.
 * @param {...keyof SUBJECTS} subjects
 */
export const photoOf = (...subjects) =>
  sharp(Buffer.from(subjects.flatMap((subject) => SUBJECTS[subject].rgb)), {
    raw: { width: subjects.length, height: 1, channels: 3 },
  })
    .resize(320 * subjects.length, 240, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
