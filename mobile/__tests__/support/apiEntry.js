// The real API with one Pro member. It is forked, since it cannot load among React Native's globals.
import { serveForked } from '@grassline/dev/forked.js';
import { createMember } from '@grassline/dev/logins.js';
import { seedSampleLog } from '@grassline/dev/sample-log.js';
import { startTestStack } from '@grassline/dev/test-stack.js';

await serveForked(async ({ now }) => {
  const stack = await startTestStack({ now });
  const { logbook, weather } = stack.context.services;
  const member = await createMember(stack, { plan: 'pro' });
  await seedSampleLog(stack, member, { catches: 4 });
  await weather.refresh();
  const log = await logbook.exportOf(member.user.id);
  return { api: { address: stack.address, member, log }, stop: stack.stop };
});
