export const createPhotoFolder = () => ({});
