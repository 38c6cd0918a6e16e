import { PHOTO_SIDES_PX, photoFactsOf } from '@grassline/rules/logbook';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { lazyValue } from '../lazyValue.js';

const PICKER_OPTIONS = { mediaTypes: ['images'], exif: true, quality: 1 };
const JPEG_QUALITY = 0.8;

// In a browser the picker gives the file but none of its tags. The parser cannot load anywhere
// else, and is fetched ahead of need because there may be no signal by then.
const exifParser = lazyValue(() => import('exifr/dist/lite.umd.js'));
if (Platform.OS === 'web') exifParser.load().catch(() => {});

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
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
};

/** False once the angler has refused the camera, when only the library should be offered. */
export const mayOfferCamera = async () =>
  (await ImagePicker.getCameraPermissionsAsync()).status !== ImagePicker.PermissionStatus.DENIED;

/**
 * Lets the angler take or choose a photo. The system's own picker needs no permission.
 *
 * @param {'camera' | 'library'} source
 * @returns {Promise<{ problem: 'cancelled' | 'denied' | 'unreadable' } | {
 *   uris: { full: string, thumbnail: string },
 *   takenAtMs: number | null,
 *   position: { lat: number, lon: number } | null,
 * }>} `uris` are temporary: hand them to the store's `keepPhoto`
 */
export const pickPhoto = async (source) => {
  try {
    const isCamera = source === 'camera';
    if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { problem: 'denied' };
    }
    const launch = isCamera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { canceled, assets } = await launch(PICKER_OPTIONS);
    if (canceled) return { problem: 'cancelled' };

    const facts = photoFactsOf(await tagsOf(assets[0]));
    const full = await shrink(assets[0], PHOTO_SIDES_PX.full);
    const thumbnail = await shrink(full, PHOTO_SIDES_PX.thumbnail);
    return { ...facts, uris: { full: full.uri, thumbnail: thumbnail.uri } };
  } catch {
    return { problem: 'unreadable' };
  }
};
