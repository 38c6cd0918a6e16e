import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { runUntilSignalled } from '@grassline/backend/utils/process.js';
import getPort from 'get-port';
import retry from 'p-retry';
import { renderUnicodeCompact as qrCode } from 'uqr';
import { startDevelopmentApi } from './development-api.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const showPhoneAddress = (port) => {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!network) return;
  const address = `exp://${network.address}:${port}`;
  console.log(`Phone, with Expo Go on this network: ${address}\n${qrCode(address)}`);
};

/** Metro bundles on the first request, which would leave a browser blank for up to a minute. */
const bundleAhead = async (address) => {
  const page = await retry(() => fetch(address), { retries: 120, factor: 1 });
  const [, script] = (await page.text()).match(/<script src="([^"]+)"/);
  const { ok } = await fetch(new URL(script, address), { method: 'HEAD' });
  if (ok) console.log(`\nGrassline is ready: ${address}\n`);
};

await runUntilSignalled(async () => {
  const appPort = await getPort({ port: 8081 });
  const appAddress = `http://localhost:${appPort}`;
  const api = await startDevelopmentApi({
    PORT: await getPort({ port: 4000 }),
    PUBLIC_URL: appAddress,
  });
  showPhoneAddress(appPort);
  console.log(`Browser: ${appAddress} (the first bundle takes about a minute)`);

  const expo = fork(EXPO_CLI, ['start', '--port', String(appPort)], {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: String(api.port),
      // One bundle, so that the app can be tried offline once it has loaded.
      EXPO_NO_METRO_LAZY: '1',
      // Expo would otherwise call its own servers, and fetch a desktop debugger.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  expo.once('exit', () => process.emit('SIGINT'));
  bundleAhead(appAddress).catch((error) =>
    console.warn(`Could not bundle ahead: ${error.message}`),
  );

  return {
    stop: async () => {
      expo.kill();
      await api.stop();
    },
  };
});
