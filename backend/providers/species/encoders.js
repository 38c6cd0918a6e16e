// Loads the inference runtime, which is large: the API's own process must never import this file.
import sharp from 'sharp';
import { SetupError } from '../../config/settings.js';
import { LABELS } from './labels.js';

// The runtime reports its use to its maker unless this is set before it loads.
process.env.ORT_DISABLE_TELEMETRY = '1';
const transformers = await import('@huggingface/transformers');
const { AutoConfig, AutoImageProcessor, AutoTokenizer, RawImage, dot } = transformers;

/**
 * By the `model_type` in a model's config.json. The separate text and vision files leave out the
 * learned scale of the logits, so it is given here as in each family's recommended checkpoint.
 */
const FAMILIES = {
  siglip: {
    TextModel: transformers.SiglipTextModel,
    VisionModel: transformers.SiglipVisionModel,
    textOutput: 'pooler_output',
    imageOutput: 'pooler_output',
    // SigLIP reads a text's vector at its 64th token, and SigLIP 2's tokenizer does not say so.
    padding: { padding: 'max_length', max_length: 64 },
    logitScale: 112.67,
  },
  clip: {
    TextModel: transformers.CLIPTextModelWithProjection,
    VisionModel: transformers.CLIPVisionModelWithProjection,
    textOutput: 'text_embeds',
    imageOutput: 'image_embeds',
    padding: { padding: true },
    logitScale: 100,
  },
};

const familyOf = async (model, options) => {
  const { model_type: type } = await AutoConfig.from_pretrained(model, options);
  if (Object.hasOwn(FAMILIES, type)) return FAMILIES[type];
  throw new SetupError(`Its model_type is "${type}", and only "siglip" and "clip" can be used.`);
};

/**
 * One unit vector for each label: the mean of its phrases.
 *
 * @param {string} model - a hub id, or the folder that holds a model's files
 * @param {object} options - for the library's `from_pretrained`
 */
export const encodeLabels = async (model, options) => {
  const { TextModel, textOutput, padding } = await familyOf(model, options);
  const tokenize = await AutoTokenizer.from_pretrained(model, options);
  // At full precision the default model's text half is 1.1 GB, nearly all of it vocabulary.
  const encode = await TextModel.from_pretrained(model, { ...options, dtype: 'q8' });

  const vectors = [];
  for (const { phrases } of LABELS) {
    // SigLIP 2 was trained on lower case, but its tokenizer keeps capitals.
    const texts = phrases.map((phrase) => phrase.toLowerCase());
    const output = await encode(tokenize(texts, { ...padding, truncation: true }));
    vectors.push(output[textOutput].normalize(2, -1).mean(0).normalize(2, -1).tolist());
  }
  await encode.dispose();
  return vectors;
};

/** The vision half of a model. Its arguments are those of `encodeLabels`. */
export const loadImageEncoder = async (model, options) => {
  const { VisionModel, imageOutput, logitScale } = await familyOf(model, options);
  const toInputs = await AutoImageProcessor.from_pretrained(model, options);
  const encode = await VisionModel.from_pretrained(model, { ...options, dtype: 'fp32' });
  const sidePx = toInputs.size.height ?? toInputs.size.shortest_edge ?? toInputs.size;

  const vectorOf = async (image) =>
    (await encode(await toInputs(image)))[imageOutput].normalize(2, -1).data;

  // The first run is the slow one, and proves that the files work.
  await vectorOf(new RawImage(new Uint8Array(sidePx * sidePx * 3), sidePx, sidePx, 3));

  return {
    /** Upright, and squashed: a centre crop would cut off the tail, and a redfish's spot with it. */
    readPhoto: async (bytes) => {
      const pixels = await sharp(bytes)
        .autoOrient()
        .flatten({ background: 'white' })
        .resize(sidePx, sidePx, { fit: 'fill' })
        .raw()
        .toBuffer();
      return new RawImage(pixels, sidePx, sidePx, 3);
    },

    scoreLabels: async (image, labelVectors) => {
      const vector = await vectorOf(image);
      return LABELS.map(({ species }, i) => ({
        species,
        logit: logitScale * dot(vector, labelVectors[i]),
      }));
    },
  };
};
