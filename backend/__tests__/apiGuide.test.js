import { readFileSync } from 'node:fs';
import { plainPicture } from '@grassline/dev/pictures.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { RECORD_KINDS } from '@grassline/rules/validation';
import { isPlainObject, mapValues } from 'es-toolkit';
import { callerOn, routesOf } from './support/calls.js';

const guide = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');

const EXAMPLE =
  /```http\n(?<route>.+?)(\nAuthorization: Bearer (?<token>\S+))?(\n(?<body>.+?))??\n\nHTTP (?<status>\d+)\n(?<reply>.+?)```/gs;

const chosen = {};
const withChosen = (text) => text.replace(/<\w+>/g, (name) => chosen[name]);

/** Cuts a reply down to what an example shows of it, and notes the value behind each `<name>`. */
const asShown = (value, shown) => {
  if (value === undefined || value === null) return value;
  if (typeof shown === 'string' && shown.startsWith('<')) {
    chosen[shown] = value;
    return shown;
  }
  if (Array.isArray(shown))
    return shown.length ? shown.map((item, i) => asShown(value[i], item)) : value;
  return isPlainObject(shown) ? mapValues(shown, (item, key) => asShown(value[key], item)) : value;
};

let stack;
let photo;
const call = callerOn(() => stack.address);

beforeAll(async () => {
  stack = await startTestStack({ now: '2027-01-09T15:00Z' });
  photo = await plainPicture('peru', 64, 48).jpeg().toBuffer();
});
afterAll(() => stack.stop());

const examples = [...guide.matchAll(EXAMPLE)].map(({ groups }) => ({ ...groups }));

test.each(examples)(
  '$route is as the guide shows',
  async ({ route, token, body, status, reply }) => {
    const [, part, file] = /^(\w+)=@(.+)/.exec(body) ?? [];
    const json = body && !part ? JSON.parse(withChosen(body)) : undefined;
    const sent = call(route, json, token && { token: withChosen(token) });
    const answer = await (part ? sent.attach(part, photo, file) : sent);

    const shown = JSON.parse(reply);
    expect([answer.status, asShown(answer.body, shown)]).toEqual([Number(status), shown]);
  },
);

test('the guide names every route and no other, and every example in it is run', () => {
  const named = [...guide.matchAll(/`([A-Z]+ \/[^`?]+)/g)].flatMap(([, route]) =>
    RECORD_KINDS.map((kind) => route.replace('<kind>', kind)),
  );
  expect(new Set(named)).toEqual(new Set(routesOf(stack)));
  expect(examples).toHaveLength(guide.split('```http').length - 1);
});
