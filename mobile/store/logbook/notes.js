import { withLog } from './activeLog.js';

const writeNotes = (change) =>
  withLog(({ log }) => log.hold(() => log.write({ notes: change(log.notes) })));

export const saveDraft = (draft = null) => writeNotes(() => ({ draft }));

export const markCelebrated = (codes) =>
  writeNotes(({ sync }) => {
    const celebrate = (badge) =>
      codes.includes(badge.code) ? { ...badge, celebrated: true } : badge;
    return { sync: { ...sync, badges: sync.badges.map(celebrate) } };
  });
