import request from 'supertest';
import { createRoutes } from '../../routes/index.js';

/** Every route that the server has, as `PUT /catches/:id`. */
export const routesOf = ({ context }) =>
  createRoutes(context)
    .flatMap((router) => router.stack.flatMap(({ route }) => route ?? []))
    .map(({ methods, path }) => `${Object.keys(methods)[0].toUpperCase()} ${path}`);

/** The header that signs a request in, or none for a guest. */
export const bearer = (member) => (member ? { Authorization: `Bearer ${member.token}` } : {});

/** A supertest agent that calls a server as a member. */
export const apiFor = ({ address }, member) => request.agent(address).set(bearer(member));

/** Gives `call('POST /path', body, member?)`, a supertest request. */
export const callerOn = (getAddress) => (route, body, member) => {
  const [method, path] = route.split(' ');
  return request(getAddress())[method.toLowerCase()](path).set(bearer(member)).send(body);
};

export const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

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
