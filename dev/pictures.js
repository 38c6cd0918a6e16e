import sharp from 'sharp';

/** A picture of one colour, as a sharp pipeline, for tests that need any photo. */
export const plainPicture = (background = 'teal', width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background } });
