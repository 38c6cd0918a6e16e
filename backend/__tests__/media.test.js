import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { createMember } from '@grassline/dev/logins.js';
import { plainPicture } from '@grassline/dev/pictures.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS } from '@grassline/rules/time';
import sharp from 'sharp';
import supertest from 'supertest';
import { apiFor } from './support/calls.js';

const FISH = { species: 'snook', caught_at: '2027-01-09T12:00:00Z', lat: 27.76, lon: -82.63 };

let stack;
let member;
let api;

beforeAll(async () => {
  stack = await startTestStack({ now: '2027-01-10T12:00Z' });
});
beforeEach(async () => {
  member = await createMember(stack, { plan: 'free' });
  api = apiFor(stack, member);
});
afterAll(() => stack.stop());

const upload = (bytes, part = 'photo') => api.post('/media').attach(part, bytes, 'fish.jpg');
const keyOf = async (image) => (await upload(await image.toBuffer()).expect(200)).body.photo_key;
const keysOnDisk = async () => {
  const files = await readdir(path.join(stack.context.settings.MEDIA_FOLDER, member.user.id));
  return new Set(files.map((file) => file.split('.')[0]));
};

test('a photo is stored once, upright, bounded and without its position', async () => {
  const original = plainPicture('teal', 2400, 1200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '27/1 45/1 36/1' } })
    .jpeg();
  const [key, replayed] = await Promise.all([keyOf(original), keyOf(original)]);
  expect(replayed).toBe(key);
  expect(await keysOnDisk()).toEqual(new Set([key]));

  const fetchPhoto = async (query) => {
    const reply = await api.get(`/media/${key}`).query(query).expect('Content-Type', 'image/jpeg');
    return sharp(reply.body).metadata();
  };
  const full = await fetchPhoto({});
  expect([full.width, full.height, full.exif]).toEqual([800, 1600, undefined]);
  expect(await fetchPhoto({ size: 'thumbnail' })).toMatchObject({ width: 160, height: 320 });
});

test('only its owner reads a photo or puts it on a catch', async () => {
  const key = await keyOf(plainPicture('red').png());
  const other = apiFor(stack, await createMember(stack));
  await other.get(`/media/${key}`).expect(404);
  await other
    .put(`/catches/${randomUUID()}`)
    .send({ ...FISH, photo_key: key })
    .expect(400);
  await supertest(stack.address).get(`/media/${key}`).expect(401);
  await api.get('/media/not-a-key').expect(404);
});

test('an upload is judged by its bytes, its size and its pixels', async () => {
  const jpeg = await plainPicture('red').jpeg().toBuffer();
  const vast = Buffer.from(jpeg);
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]));
  [5, 7].forEach((offset) => vast.writeUInt16BE(20_000, frameHeader + offset));

  await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')).expect(415, /JPEG, PNG/);
  await upload(jpeg.subarray(0, 100)).expect(400, /damaged/);
  await upload(vast).expect(413, /50 megapixels/);
  await upload(Buffer.concat([jpeg, Buffer.alloc(10 * 2 ** 20)])).expect(413, /10 MB/);
  await upload(jpeg, 'picture').expect(400, /named photo/);
  await api
    .post('/media')
    .send({ photo: 'fish' })
    .expect(400, /named photo/);
  await api.post('/media').type('multipart/form-data; boundary=x').send('--x\r\ncut').expect(400);
});

test('a photo goes with its last catch, and one that no catch claims is swept', async () => {
  const [shared, kept, abandoned] = await Promise.all(
    ['red', 'green', 'blue'].map((color) => keyOf(plainPicture(color).webp())),
  );
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  for (const [i, key] of [shared, shared, kept].entries()) {
    await api
      .put(`/catches/${ids[i]}`)
      .send({ ...FISH, photo_key: key })
      .expect(200);
  }
  const [sweep] = stack.context.services.media.jobs;

  await api.delete(`/catches/${ids[0]}`);
  await sweep.run();
  expect(await keysOnDisk()).toEqual(new Set([shared, kept, abandoned]));
  await api.put(`/catches/${ids[1]}`).send({ photo_key: null });
  expect(await keysOnDisk()).toEqual(new Set([kept, abandoned]));

  stack.clock.advance(3 * DAY_MS);
  await sweep.run();
  expect(await keysOnDisk()).toEqual(new Set([kept]));
});
