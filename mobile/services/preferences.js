const KEY = 'v1/preferences';

const DEFAULT_PREFERENCES = {
  isOnboarded: false,
  onboardingPanel: 0,
  region: 'tampa_bay',
  access: 'both',
  layers: [],
};

/** Preferences that cannot be read fall back to the defaults, so that the app still opens. */
export const readPreferences = async (storage) => ({
  ...DEFAULT_PREFERENCES,
  ...(await storage.records.read(KEY).catch(() => null)),
});

/** A choice that cannot be stored still holds until the app closes. */
export const writePreferences = (storage, preferences) =>
  storage.records.write(KEY, preferences).catch(() => {});
