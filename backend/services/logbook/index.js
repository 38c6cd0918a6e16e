import { createLogbookService } from './logbook.js';
import { createMediaService } from './media.js';

export const createLogbookServices = (context) => {
  const media = createMediaService(context);
  return { media, logbook: createLogbookService(context, media) };
};
