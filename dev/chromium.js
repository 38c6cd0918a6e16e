import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named in `CHROMIUM_PATH`, or the first one on the PATH. */
export const findChromium = () => {
  const found =
    process.env.CHROMIUM_PATH ||
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
};
