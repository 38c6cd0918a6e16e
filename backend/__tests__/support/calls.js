import { startStack } from '@grassline/dev/stack.js';
import request from 'supertest';
import { createRoutes } from '../../routes/index.js';

/** Every route that the server has, as `PUT /catches/:id`. */
export const routesOf = ({ context }) =>
  createRoutes(context)
    .flatMap((router) => router.stack.flatMap(({ route }) => route ?? []))
    .map(({ methods, path }) => `${Object.keys(methods)[0].toUpperCase()} ${path}`);

/** A supertest agent that calls a server as a member. */
export const apiFor = ({ address }, { token }) =>
  request.agent(address).auth(token, { type: 'bearer' });

/** Gives `call('POST /path', body, member?)`, a supertest request. */
export const callerOn = (getAddress) => (route, body, member) => {
  const [method, path] = route.split(' ');
  return request(getAddress())
    [method.toLowerCase()](path)
    .set(member ? { Authorization: `Bearer ${member.token}` } : {})
    .send(body);
};

/** A second API on a stack's database, sharing nothing else but the clock. */
export const startTwin = async ({ context: { settings }, clock }, options) => {
  const twin = await startStack({
    env: { ...settings, PORT: 0 },
    clock,
    runsJobs: false,
    ...options,
  });
  return { ...twin, address: `http://127.0.0.1:${twin.port}` };
};

export const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const runJob = ({ context }, name) =>
  Object.values(context.services)
    .flatMap((service) => service.jobs ?? [])
    .find((job) => job.name === name)
    .run();

/** Asks for a sign-in mail and waits for it. */
export const mailTo = async (stack, email, more) => {
  await request(stack.address)
    .post('/auth/magic-link')
    .send({ email, ...more })
    .expect(202);
  const mail = await stack.standIns.mail.nextMessageTo(email);
  return { ...mail, token: new URL(mail.link).hash.slice(1) };
};
