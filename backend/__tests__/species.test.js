import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMember } from '@grassline/dev/logins.js';
import { installTinyModel, photoOf } from '@grassline/dev/stand-ins/species/tiny-model.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import request from 'supertest';
import { createSpeciesIdentifier } from '../providers/species/index.js';
import { createShortQueue } from '../providers/species/shortQueue.js';
import { apiFor } from './support/calls.js';

let folder;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'grassline-model-'));
  await installTinyModel(folder);
});

afterAll(() => rm(folder, { recursive: true }));

describe('POST /ai/species, on a tiny model that knows colours', () => {
  let stack;
  let member;

  beforeAll(async () => {
    stack = await startTestStack({ env: { SPECIES_MODEL_FOLDER: folder } });
    member = await createMember(stack);
    await stack.context.providers.species.whenReady();
  });

  afterAll(() => stack.stop());

  const post = (route, caller) => apiFor(stack, caller).post(route);

  const upload = async (photo, owner = member) =>
    (await post('/media', owner).attach('photo', photo, 'catch.jpg')).body;

  const identify = async (photo) => {
    const uploaded = await upload(photo);
    return (await post('/ai/species', member).send(uploaded).expect(200)).body;
  };

  const likeliest = async (photo) =>
    (await stack.context.providers.species.identify(photo))[0].species;

  test('ranks three species by the photo’s pixels', async () => {
    const suggestions = await identify(await photoOf('redfish'));
    expect(suggestions).toEqual([
      { species: 'redfish', confidence: expect.closeTo(0.92, 1) },
      { species: 'mangrove_snapper', confidence: expect.closeTo(0.08, 1) },
      { species: 'gag', confidence: expect.closeTo(0.01, 1) },
    ]);
    expect((await identify(await photoOf('snook')))[0].species).toBe('snook');
  });

  test.each(['sunset', 'fog'])('is not sure of a %s', async (subject) => {
    const suggestions = await identify(await photoOf(subject));
    expect(suggestions).toHaveLength(3);
    expect(suggestions[0].confidence).toBeLessThan(0.1);
  });

  test('sees both ends of a long photo', async () => {
    expect(await likeliest(await photoOf('snook', 'tarpon', 'snook'))).toBe('snook');
  });

  // The model favours the top. Orientation 6 brings the left side there, and 8 the right.
  test.each([
    [6, 'snook'],
    [8, 'tarpon'],
  ])('turns a photo with orientation %i upright', async (orientation, onTop) => {
    const sideways = sharp(await photoOf('snook', 'tarpon')).withMetadata({ orientation });
    expect(await likeliest(await sideways.toBuffer())).toBe(onTop);
  });

  test('reads photos with transparency, in print colours and in grey', async () => {
    const photo = sharp(await photoOf('snook'));
    expect(await likeliest(await photo.clone().ensureAlpha(0.8).png().toBuffer())).toBe('snook');
    expect(await likeliest(await photo.clone().toColourspace('cmyk').toBuffer())).toBe('snook');
    expect(await likeliest(await photo.clone().toColourspace('b-w').toBuffer())).not.toBe('snook');
  });

  test('is for a Pro member’s own photo', async () => {
    const free = await createMember(stack, { plan: 'free' });
    const theirs = await upload(await photoOf('tarpon'), free);
    await request(stack.address).post('/ai/species').send(theirs).expect(401);
    await post('/ai/species', free).send(theirs).expect(403, /Pro/);
    await post('/ai/species', member).send(theirs).expect(404, /photo/);
    await post('/ai/species', member).send({ photo_key: 'nonsense' }).expect(404, /photo/);
    await post('/ai/species', member).expect(400, /photo_key/);
  });

  test('names a file that is no image, and a full queue, and goes on answering', async () => {
    const { providers, services } = stack.context;
    const photo = await photoOf('redfish');
    const uploaded = await upload(photo);
    const readOwned = jest.spyOn(services.media, 'readOwned');

    readOwned.mockResolvedValueOnce(Buffer.from('damaged on disk'));
    await post('/ai/species', member)
      .send(uploaded)
      .expect(422, /cannot be read as an image/);

    let crowd;
    readOwned.mockImplementationOnce(async () => {
      crowd = Promise.allSettled(
        Array.from({ length: 8 }, () => providers.species.identify(photo)),
      );
      return photo;
    });
    await post('/ai/species', member)
      .send(uploaded)
      .expect('Retry-After', /\d/)
      .expect(503, /busy/);
    await crowd;
    await post('/ai/species', member).send(uploaded).expect(200);
  });

  test('leaves the inference runtime out of the API’s process', () => {
    expect(process.report.getReport().sharedObjects.join()).not.toContain('onnxruntime');
  });
});

test.each([
  ['production answers 503', { species: null }, 503, /not set up/],
  ['development marks its samples', {}, 200, /"is_sample":true/],
])('with no model, %s', async (_, providers, status, body) => {
  const stack = await startTestStack({
    env: { SPECIES_MODEL_FOLDER: path.join(folder, 'empty') },
    providers,
  });
  const { token, user } = await createMember(stack);
  const photoKey = await stack.context.services.media.store(user.id, await photoOf('snook'));
  const reply = await apiFor(stack, { token }).post('/ai/species').send({ photo_key: photoKey });
  await stack.stop();
  expect([reply.status, reply.text]).toEqual([status, expect.stringMatching(body)]);
});

describe('the child process', () => {
  const startIn = (modelFolder) => {
    const log = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
    const settings = { SPECIES_MODEL_FOLDER: modelFolder };
    return { log, identifier: createSpeciesIdentifier({ settings, log }) };
  };

  test('is not started without a model', () => {
    const { log, identifier } = startIn(path.join(folder, 'empty'));
    expect(identifier).toBeNull();
    expect(log.warn).toHaveBeenCalledWith(expect.stringContaining('npm run species:download'));
  });

  test('is replaced after a crash, which costs only the photo in hand', async () => {
    const { log, identifier } = startIn(folder);
    const photo = await photoOf('tarpon');
    await identifier.whenReady();
    process.kill(log.info.mock.lastCall[1].pid, 'SIGKILL');
    const [inHand, behind] = await Promise.allSettled([photo, photo].map(identifier.identify));
    await identifier.whenReady();
    const [later] = await identifier.identify(photo).finally(identifier.close);

    expect(inHand.reason.status).toBe(503);
    // It waits for the new child, which on a busy machine may take longer than it is given.
    expect(behind.reason?.status).not.toBe(503);
    expect(later.species).toBe('tarpon');
  });

  test('refuses photos, and logs why, when the model’s files are damaged', async () => {
    const damaged = path.join(folder, 'damaged');
    await installTinyModel(damaged);
    await writeFile(path.join(damaged, 'tiny/siglip/onnx/vision_model.onnx'), 'cut short');
    const { log, identifier } = startIn(damaged);
    await expect(identifier.whenReady()).rejects.toThrow();
    const answer = identifier.identify(await photoOf('snook')).finally(identifier.close);

    await expect(answer).rejects.toMatchObject({ status: 503 });
    expect(log.error.mock.calls).toEqual([[expect.stringContaining('vision_model.onnx')]]);
  });
});

describe('the queue', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.useRealTimers();
  });

  const taking = (ms) => jest.fn(() => new Promise((resolve) => setTimeout(resolve, ms, 200)));

  const statusesOf = async (enqueue, tasks) => {
    const statuses = Promise.all(tasks.map((task) => enqueue(task).catch(({ status }) => status)));
    await jest.runAllTimersAsync();
    return statuses;
  };

  test('takes only as many photos as a slow model can answer in time', async () => {
    const enqueue = createShortQueue();
    for (let i = 0; i < 10; i++) await statusesOf(enqueue, [taking(3000)]);
    expect(await statusesOf(enqueue, Array(4).fill(taking(3000)))).toEqual([200, 200, 503, 503]);
  });

  test('drops what waited behind a stuck photo, and opens again afterwards', async () => {
    const enqueue = createShortQueue();
    const behind = taking(100);
    expect(await statusesOf(enqueue, [taking(60_000), behind])).toEqual([504, 504]);
    expect(behind).not.toHaveBeenCalled();
    expect(await statusesOf(enqueue, [behind])).toEqual([200]);
  });
});
