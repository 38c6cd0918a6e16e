import { z } from 'zod';

const shape = z.object({
  checked_at: z.iso.datetime().optional(),
  advisories: z.array(
    z.object({ id: z.string(), event: z.string(), effective: z.string(), expires: z.string() }),
  ),
});

/**
 * Advisories are the same for everyone, so those that are kept outlast a change of user or plan.
 * @returns {import('./forecasts.js').KeptRequest}
 */
export const advisoriesRequest = ({ region }) => ({
  url: '/advisories',
  params: { region },
  // While its feed is down, the server still sends those it knows of, with no `checked_at`.
  validateStatus: (status) => status === 200 || status === 503,
  key: `v1/advisories/${region}`,
  shape,
});
