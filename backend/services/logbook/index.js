import { createLogs } from './ledger.js';
import { createLogbook } from './logbook.js';
import { createMedia } from './media.js';

export const createLogbookServices = (context) => {
  const logs = createLogs(context);
  const media = createMedia(context, { logs });
  return { media, logbook: createLogbook(context, { logs, media }) };
};
