import { useEffect, useState } from 'react';
import { phoneStorage } from '../services/device/phoneStorage.js';
import { readPreferences, writePreferences } from '../services/preferences.js';

/**
 * Preferences for the time before the store exists.
 * @returns {[object | null, (changes: object) => void]} null until they have been read
 */
export const useStoredPreferences = () => {
  const [stored, setStored] = useState(null);
  const [changes, setChanges] = useState(null);

  useEffect(() => {
    readPreferences(phoneStorage).then(setStored);
  }, []);

  useEffect(() => {
    if (changes) writePreferences(phoneStorage, { ...stored, ...changes });
  }, [stored, changes]);

  const change = (more) => setChanges((earlier) => ({ ...earlier, ...more }));
  return [stored && { ...stored, ...changes }, change];
};
