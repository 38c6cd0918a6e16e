import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { runUntilSignalled } from '@grassline/backend/utils/process.js';
import getPort from 'get-port';
import { startDevelopmentApi } from './development-api.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

await runUntilSignalled(async () => {
  const appPort = await getPort({ port: 8081 });
  const api = await startDevelopmentApi({
    PORT: await getPort({ port: 4000 }),
    PUBLIC_URL: `http://localhost:${appPort}`,
  });
  console.log(`App: http://localhost:${appPort}, or scan the code below with Expo Go\n`);

  const expo = fork(EXPO_CLI, ['start', '--port', String(appPort)], {
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: String(api.port),
      // Expo would otherwise call its own servers, and fetch a desktop debugger.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  // Expo reads the terminal's keys, so Ctrl-C may reach it alone.
  expo.once('exit', () => process.emit('SIGINT'));

  return {
    stop: async () => {
      expo.kill();
      await api.stop();
    },
  };
});
