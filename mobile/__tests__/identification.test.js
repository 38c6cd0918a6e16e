import { createMember } from '@grassline/dev/logins.js';
import { photoOf } from '@grassline/dev/stand-ins/species/tiny-model.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { jest } from '@jest/globals';
import { identifyPhoto } from '../store/identification.js';
import { connectionChanged } from '../store/lifecycle.js';
import { newPhotoName, photoFileOf } from '../store/logbook/photoFiles.js';
import { startLogPhone } from './support/logPhone.js';
import { OFFLINE } from './support/signals.js';

let stack;
let phone;
let identify;

beforeAll(async () => {
  stack = await startTestStack();
});

beforeEach(async () => {
  const member = await createMember(stack);
  phone = await startLogPhone({ stack, member });
  const name = newPhotoName(phone.services);
  await phone.device.photos.write(member.user.id, photoFileOf(name, 'full'), await photoOf('gag'));
  identify = () => phone.dispatch(identifyPhoto(name));
});

afterEach(() => {
  jest.useRealTimers();
});

afterAll(() => stack.stop());

test('passes on the server’s reason, and a retry does not upload again', async () => {
  stack.standIns.species.failWith(503);
  expect(await identify()).toEqual({
    status: 'failed',
    reason: 'Photo ID is not working right now.',
  });

  stack.standIns.species.failWith(null);
  const { status, suggestions } = await identify();
  expect(status).toBe('suggested');
  expect(suggestions[0]).toEqual({ species: 'redfish', confidence: 0.86, is_sample: true });
  expect(phone.requests.filter((url) => url === '/media')).toHaveLength(1);
});

test('fails without a signal, and does not try when the phone knows that it has none', async () => {
  const noSignal = { status: 'failed', reason: 'Photo ID needs a signal.' };
  phone.signal = OFFLINE;
  expect(await identify()).toEqual(noSignal);

  phone.dispatch(connectionChanged(false));
  phone.requests.length = 0;
  expect(await identify()).toEqual(noSignal);
  expect(phone.requests).toEqual([]);
});

test('a marina’s sign-in page is a failure, not an answer', async () => {
  phone.signal = async () => ({ status: 200, data: '<html>Welcome aboard</html>' });
  expect((await identify()).status).toBe('failed');
});

test('the ten seconds include the upload', async () => {
  jest.useFakeTimers();
  const replies = {
    '/media': { photo_key: 'key' },
    '/ai/species': [{ species: 'snook', confidence: 0.9 }],
  };
  phone.signal = ({ url }) =>
    new Promise((resolve) => setTimeout(resolve, 6000, { status: 200, data: replies[url] }));
  const settled = jest.fn();
  identify().then(settled);

  await jest.advanceTimersByTimeAsync(9999);
  expect(phone.requests).toContain('/ai/species');
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith({ status: 'failed', reason: 'Photo ID took too long.' });
});
