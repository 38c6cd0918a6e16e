import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createMember } from '@grassline/dev/logins.js';
import { plainPicture } from '@grassline/dev/pictures.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS } from '@grassline/rules/time';
import { jest } from '@jest/globals';
import {
  deleteRecord,
  eraseLocalLog,
  keepPhoto,
  logExportFiles,
  openPhoto,
  saveDraft,
  selectBadgesToCelebrate,
  selectDraft,
  selectUnsentCount,
  uploadPhoto,
} from '../store/logbook/index.js';
import * as fileSystem from './support/fileSystem.js';
import { onServer, startOfflinePhone } from './support/logPhone.js';
import { LOSES_REPLIES, OFFLINE, ONLINE } from './support/signals.js';

jest.unstable_mockModule('expo-file-system', () => fileSystem);
jest.unstable_mockModule('react-native', () => ({ Platform: { OS: 'ios' } }));
const { photoStore } = await import('../services/device/photoStore.js');

let stack;
let member;
let disk;
beforeAll(async () => {
  stack = await startTestStack({ now: '2027-06-09T15:00:00-04:00' });
  disk = await mkdtemp(path.join(tmpdir(), 'grassline-phone-'));
});
beforeEach(async () => {
  member = await createMember(stack);
});
afterAll(() => Promise.all([stack.stop(), rm(disk, { recursive: true })]));

const newPhone = (options) => startOfflinePhone({ stack, member, ...options });
const onDisk = (name) => pathToFileURL(path.join(disk, name));
const filesOn = (phone) => phone.services.photos.list(member.user.id);
const forUploads = (signal) => (request) => (request.url === '/media' ? signal : ONLINE)(request);

const pickAndKeep = async (phone, background = 'teal') => {
  await mkdir(onDisk('cache'), { recursive: true });
  await plainPicture(background).toFile(path.join(disk, 'cache/picked.jpg'));
  const { href } = onDisk('cache/picked.jpg');
  return phone.dispatch(keepPhoto({ full: href, thumbnail: href }));
};

test('lost replies and a restart leave one catch, one photo and one First catch', async () => {
  const phone = await newPhone();
  await phone.log({ photo_name: await pickAndKeep(phone) });
  await phone.syncWith(LOSES_REPLIES);
  const restarted = await phone.restart();
  await restarted.syncWith(forUploads(LOSES_REPLIES));
  expect(restarted.catches()).toMatchObject([{ conditions_status: 'filled', photo_key: null }]);
  expect(restarted.select(selectUnsentCount)).toBe(1);

  const again = await restarted.restart();
  await again.syncWith();
  const { photo_key: key } = again.catches()[0];
  expect(await onServer(stack, member)).toMatchObject({
    catches: [{ photo_key: key }],
    photos: [{ key }],
    user_badges: [{ code: 'first_catch' }],
  });
  expect(again.select(selectBadgesToCelebrate)).toEqual(['first_catch']);
});

test('a photo outlives the picker’s cache and a move of the documents folder', async () => {
  // React Native reads a form part's file itself. Node has to be handed the bytes.
  const formPart = async (...where) =>
    new Blob([await readFile(new URL((await photoStore.formPart(...where)).uri))]);
  fileSystem.Paths.document = onDisk('before').href;
  const phone = await newPhone({ services: { photos: { ...photoStore, formPart } } });
  const fish = await phone.log({ photo_name: await pickAndKeep(phone) });
  const picked = await readFile(onDisk('cache/picked.jpg'));

  await rm(onDisk('cache'), { recursive: true });
  await rename(onDisk('before'), onDisk('after'));
  fileSystem.Paths.document = onDisk('after').href;
  const updated = await phone.restart();

  const { uri } = await updated.dispatch(openPhoto(updated.catches()[0], { size: 'full' }));
  expect(await readFile(new URL(uri))).toEqual(picked);
  await updated.syncWith();
  expect((await onServer(stack, member)).catches).toMatchObject([
    { id: fish.id, photo_key: expect.any(String) },
  ]);

  fileSystem.Paths.cache = onDisk('cache').href;
  const original = new fileSystem.File(fileSystem.Paths.cache, 'ImagePicker', 'original.jpg');
  original.create();
  original.write(picked);

  await updated.dispatch(eraseLocalLog(member.user.id));
  expect(original.exists).toBe(false);
  expect([updated.catches(), await filesOn(updated)]).toEqual([[], []]);
  expect([...updated.device.entries.keys()].filter((key) => key.startsWith('v1/log'))).toEqual([]);
});

test('a photo reaches a second phone, and so do its replacement and its removal', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  const thumbnailOn = (phone) =>
    phone.dispatch(openPhoto(phone.catches()[0], { size: 'thumbnail' }));
  await a.log({ photo_name: await pickAndKeep(a) });
  await a.syncWith();
  await b.syncWith();
  expect(await thumbnailOn(b)).toBeNull();
  b.signal = ONLINE;
  await thumbnailOn(b);
  b.signal = OFFLINE;
  expect(await thumbnailOn(b)).not.toBeNull();

  await b.edit(b.catches()[0], { photo_name: await pickAndKeep(b, 'gold') });
  await b.syncWith();
  await a.syncWith();
  expect(a.catches()[0].photo_name).toBe(b.catches()[0].photo_key);
  expect(await filesOn(a)).toEqual([]);

  await a.edit(a.catches()[0], { photo_name: null });
  await a.syncWith();
  await b.syncWith();
  expect([await filesOn(b), (await onServer(stack, member)).photos]).toEqual([[], []]);
});

test('a draft keeps its photo across a restart, while an abandoned one is cleared away', async () => {
  const phone = await newPhone();
  await pickAndKeep(phone, 'red');
  const draft = { length_in: '27 1/', photo_name: await pickAndKeep(phone) };
  await phone.dispatch(saveDraft(draft));
  phone.skewMs = 2 * DAY_MS;

  const restarted = await phone.restart();
  await restarted.syncWith();
  expect(restarted.select(selectDraft)).toEqual(draft);
  expect(await filesOn(restarted)).toEqual(
    Array(2).fill(expect.stringContaining(draft.photo_name)),
  );
});

test('an upload for identification serves the catch, and is repeated only if swept', async () => {
  const phone = await newPhone();
  const uploadsFor = async (background, daysLater) => {
    const name = await pickAndKeep(phone, background);
    phone.requests.length = 0;
    phone.signal = ONLINE;
    await phone.dispatch(uploadPhoto(name));
    stack.clock.advance(daysLater * DAY_MS);
    await stack.context.services.media.jobs[0].run();
    await phone.log({ photo_name: name });
    await phone.syncWith();
    return phone.requests.filter((url) => url === '/media').length;
  };
  expect([await uploadsFor('red', 0), await uploadsFor('blue', 3)]).toEqual([1, 2]);

  const { catches, photos } = await onServer(stack, member);
  expect(catches.map((fish) => fish.photo_key).sort()).toEqual(photos.map(({ key }) => key).sort());
  const aborted = uploadPhoto(await pickAndKeep(phone), { signal: AbortSignal.abort() });
  await expect(phone.dispatch(aborted)).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

test('a photo that can never be sent is flagged, and stops no other', async () => {
  const phone = await newPhone();
  const names = [await pickAndKeep(phone), await pickAndKeep(phone), await pickAndKeep(phone)];
  for (const [i, name] of names.entries()) {
    await phone.log({ photo_name: name, caught_at: `2027-01-0${9 - i}T12:00:00Z` });
  }
  await phone.services.photos.remove(member.user.id, [`${names[0]}.full.jpg`]);
  await phone.services.photos.write(member.user.id, `${names[1]}.full.jpg`, new Uint8Array(9));
  await phone.syncWith();
  expect(phone.catches()).toMatchObject([
    { photo_problem: 'The photo is no longer on this phone.' },
    { photo_problem: 'The server could not read this photo.' },
    { photo_problem: null, photo_key: expect.any(String) },
  ]);
  expect(phone.select(selectUnsentCount)).toBe(0);
});

test('the export holds both sides’ rows and photos, and says which photos it lacks', async () => {
  const [phone, other] = [await newPhone(), await newPhone()];
  const deleted = await phone.log({ species: 'jack' });
  await other.log({ species: 'trout', photo_name: await pickAndKeep(other, 'red') });
  await other.syncWith();
  await phone.syncWith();
  await other.log({ species: 'cobia' });
  await other.syncWith();
  await phone.dispatch(deleteRecord({ kind: 'catches', id: deleted.id }));
  const gear = await phone.save('gear', { name: '=Spoon', kind: 'lure' });
  await phone.log({ gear_id: gear.id, photo_name: await pickAndKeep(phone) });

  const exported = async (serverExport) => {
    const files = await phone.dispatch(logExportFiles(serverExport));
    return Object.fromEntries(files.map(({ name, data }) => [name, data]));
  };
  expect((await exported(null))['missing-photos.txt']).toMatch(/photos\/2027-01-09-trout-/);

  phone.signal = (request) => (request.method === 'get' ? ONLINE : OFFLINE)(request);
  const files = await exported(await onServer(stack, member));
  const { catches } = JSON.parse(files['grassline.json']);
  expect(catches.map((fish) => fish.species).sort()).toEqual(['cobia', 'redfish', 'trout']);
  expect(files['catches.csv']).toContain("'=Spoon");
  expect(files['catches.gpx'].match(/<wpt /g)).toHaveLength(3);
  expect(catches.filter((fish) => files[fish.photo_file]?.length > 0)).toHaveLength(2);
  expect(Object.keys(files)).toHaveLength(5);
});
