import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('inference.js', import.meta.url));

const LOAD_LIMIT_MS = 5 * 60_000;
const STUCK_AFTER_MS = 20_000;
const RELOAD_AFTER_MS = 60_000;
const LAST_WORDS_CHARACTERS = 2000;

const startChild = (folder) => {
  const child = fork(ENTRY, [folder], {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const kill = () => child.kill('SIGKILL');

  let lastWords = '';
  child.stderr.setEncoding('utf8').on('data', (text) => {
    lastWords = (lastWords + text).slice(-LAST_WORDS_CHARACTERS);
  });
  // A failed start or send is followed by "close", which is where it is dealt with.
  child.on('error', kill);
  const death = new AbortController();
  const ended = new Promise((resolve) => child.once('close', resolve)).then(() => death.abort());

  const nextMessage = async (limitMs) => {
    const watchdog = setTimeout(kill, limitMs);
    try {
      return (await once(child, 'message', { signal: death.signal }))[0];
    } catch {
      const how = child.signalCode ?? `exit code ${child.exitCode}`;
      throw new Error(`The species model stopped (${how}). ${lastWords}`.trim());
    } finally {
      clearTimeout(watchdog);
    }
  };

  const ready = nextMessage(LOAD_LIMIT_MS);
  const ask = async (photo) => {
    await ready;
    child.send(photo);
    return nextMessage(STUCK_AFTER_MS);
  };
  return { pid: child.pid, ready, ended, ask, kill };
};

/**
 * Keeps one warm child process with the model loaded. One that dies or sticks is replaced at once;
 * a model that will not load is tried again each minute, and `ask` fails quickly meanwhile.
 */
export const keepInferenceProcess = ({ folder, log }) => {
  let child;
  let reload;
  let isClosed = false;

  const run = async () => {
    child = startChild(folder);
    try {
      const { hasLabels } = await child.ready;
      log.info('The species model is ready', { pid: child.pid });
      if (!hasLabels) log.warn('Run npm run species:download again, so that it loads faster');
      await child.ended;
      if (isClosed) return;
      log.warn('The species model stopped, and is being restarted');
      run();
    } catch (error) {
      if (isClosed) return;
      log.error(error.message);
      reload = setTimeout(run, RELOAD_AFTER_MS);
    }
  };
  run();

  return {
    whenReady: () => child.ready,
    /** One photo at a time. Gives `{ suggestions }`, which are null if it is not an image. */
    ask: (photo) => child.ask(photo),
    close: async () => {
      isClosed = true;
      clearTimeout(reload);
      child.kill();
      await child.ended;
    },
  };
};
