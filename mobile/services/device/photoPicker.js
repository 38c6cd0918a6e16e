import { PHOTO_SIDES_PX, photoFactsOf } from '@grassline/rules/logbook';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { lazyValue } from '../lazyValue.js';

const PICKER_OPTIONS = { mediaTypes: ['images'], exif: true, quality: 1 };
const JPEG_QUALITY = 0.8;

// In a browser the picker gives the file but none of its tags. The parser cannot load anywhere
// else, and is fetched ahead of need because there may be no signal by then.
const exifParser = Platform.OS === 'web' ? lazyValue(() => import('exifr/dist/lite.umd.js')) : null;
exifParser?.load().catch(() => {});

const tagsInFile = async (file) =>
  (await exifParser.load()).parse(await file.arrayBuffer(), { reviveValues: false });

const tagsOf = async ({ file, exif }) =>
  (Platform.OS === 'web' ? await tagsInFile(file).catch(() => null) : exif) ?? {};

/** Draws the picture anew, which leaves its tags behind. */
const shrink = async ({ uri, width, height }, sidePx) => {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > sidePx) {
    context.resize(width > height ? { width: sidePx } : { height: sidePx });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Their bitmaps are native memory, which the garbage collector is in no hurry over.
  context.release();
  image.release();
  return saved;
};

/**
 * @typedef {{ problem: 'cancelled' | 'denied' | 'unreadable' } | {
 *   uris: { full: string, thumbnail: string },
 *   takenAtMs: number | null,
 *   position: { lat: number, lon: number } | null,
 * }} PickedPhoto - `uris` are temporary: hand them to the store's `keepPhoto`
 */

const photoFrom = async (result) => {
  if (!result || result.canceled) return { problem: 'cancelled' };
  const [asset] = result.assets;
  const facts = photoFactsOf(await tagsOf(asset));
  const full = await shrink(asset, PHOTO_SIDES_PX.full);
  const thumbnail = await shrink(full, PHOTO_SIDES_PX.thumbnail);
  return { ...facts, uris: { full: full.uri, thumbnail: thumbnail.uri } };
};

const unreadable = () => ({ problem: 'unreadable' });

const PICKERS = {
  // The system's own picker needs no permission.
  library: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(photoFrom),
  camera: async () =>
    (await ImagePicker.requestCameraPermissionsAsync()).granted
      ? ImagePicker.launchCameraAsync(PICKER_OPTIONS).then(photoFrom)
      : { problem: 'denied' },
};

/**
 * False once the angler has refused the camera for good. The status will not tell, since Android
 * also calls a lapsed "Only this time" denied.
 */
export const mayOfferCamera = async () => {
  const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
  return granted || canAskAgain;
};

/**
 * @param {keyof PICKERS} source
 * @returns {Promise<PickedPhoto>}
 */
export const pickPhoto = (source) => PICKERS[source]().catch(unreadable);

/** Android's camera and library are other apps, and it may close this one to make room for them. */
export const MAY_CLOSE_WHILE_PICKING = Platform.OS === 'android';

/** @returns {Promise<PickedPhoto>} the photo that was being picked when that happened */
export const recoverPhoto = () =>
  ImagePicker.getPendingResultAsync().then(photoFrom).catch(unreadable);
