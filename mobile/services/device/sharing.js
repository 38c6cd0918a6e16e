import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const ZIP_TYPE = 'application/zip';
const DOWNLOAD_START_MS = 60_000;

const browserSharing = {
  shareZip: async (name, bytes) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: ZIP_TYPE }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
  clear: () => {},
};

const sharedFolder = () => new Directory(Paths.cache, 'shared');

const phoneSharing = {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  shareZip: async (name, bytes) => {
    phoneSharing.clear();
    const file = new File(sharedFolder(), name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: ZIP_TYPE, UTI: 'public.zip-archive' });
  },
  clear: () => {
    const folder = sharedFolder();
    if (folder.exists) folder.delete();
  },
};

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export const sharing = Platform.OS === 'web' ? browserSharing : phoneSharing;
