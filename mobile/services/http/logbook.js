import { z } from 'zod';

const record = z.looseObject({ id: z.string() });

// A marina's Wi-Fi login page answers 200 too, and must never pass for an acknowledgement.
const syncReply = z.object({
  results: z.array(
    z.object({
      kind: z.string(),
      id: z.string(),
      record: record.optional(),
      problems: z.record(z.string(), z.string()).optional(),
    }),
  ),
  items: z.array(z.object({ kind: z.string(), record })),
  cursor: z.string(),
  has_more: z.boolean(),
  is_reset: z.boolean(),
  badges: z.array(z.object({ code: z.string(), earned_at: z.string() })),
});

export const postSync = async (http, { since, changes }) =>
  syncReply.parse((await http.post('/sync', { since, changes })).data);

export const postConditions = (http, catchId) => http.post(`/catches/${catchId}/conditions`);
