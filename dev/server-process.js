import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const ENTRY = createRequire(import.meta.url).resolve('@grassline/backend/server.js');

/**
 * What `npm start` runs, with these settings and no others. Rejects with its output if it ends.
 * @param {{ entry?: string, flags?: string[] }} [options] - another server's file, and Node's flags
 */
export const startServerProcess = async (env, { entry = ENTRY, flags = [] } = {}) => {
  // Away from the project's root, where a developer may keep a .env.
  const cwd = new URL('.', import.meta.url);
  const child = spawn(process.execPath, ['--no-warnings', ...flags, entry], { env, cwd });
  const ended = once(child, 'close').then(([code]) => code);

  let output = '';
  const port = await new Promise((resolve, reject) => {
    const read = (text) => {
      output += text;
      const [, announced] = /listening on port (\d+)/.exec(output) ?? [];
      if (announced) resolve(Number(announced));
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    ended.then((code) => reject(Object.assign(new Error(output), { code })));
  });

  return {
    pid: child.pid,
    port,
    address: `http://127.0.0.1:${port}`,
    /** @returns {Promise<number | null>} the exit code */
    end: (signal) => {
      child.kill(signal);
      return ended;
    },
  };
};
