import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ALMANAC_CHECK = fileURLToPath(new URL('../checks/almanac.js', import.meta.url));

// npm tells a command where it was called through INIT_CWD.
const runFrom = (folder, ...args) =>
  spawnSync(process.execPath, [ALMANAC_CHECK, ...args], {
    env: { ...process.env, INIT_CWD: folder },
    encoding: 'utf8',
  });

test('a relative folder is looked for where the command was typed', () => {
  const { status, stderr } = runFrom(tmpdir(), 'no-such-data');

  expect(status).toBe(1);
  expect(stderr).toContain(join(tmpdir(), 'no-such-data', 'tides'));
  expect(stderr.trim().split('\n')).toHaveLength(1);
});

test.each([[[]], [['one', 'two']], [['data', '--force']]])(
  'the arguments %j are answered with the usage',
  (args) => {
    const { status, stderr } = runFrom(tmpdir(), ...args);

    expect(status).toBe(1);
    expect(stderr).toMatch(/^Usage: npm run almanac:check/);
  },
);
