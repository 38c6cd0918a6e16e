// The real API with one Pro member, in a process of its own: it cannot load among React Native's globals.
import { createMember } from '@grassline/dev/logins.js';
import { seedSampleLog } from '@grassline/dev/sample-log.js';
import { startTestStack } from '@grassline/dev/test-stack.js';

const stack = await startTestStack({ now: process.argv[2] });
process.once('disconnect', stack.stop);

const { logbook, weather } = stack.context.services;
const member = await createMember(stack, { plan: 'pro' });
await seedSampleLog(stack, member, { catches: 4 });
await weather.refresh();
process.send({ address: stack.address, member, log: await logbook.exportOf(member.user.id) });
