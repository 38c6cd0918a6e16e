import { RECORD_KINDS, recordIdSchema } from '@grassline/rules/validation';
import createError from 'http-errors';
import { z } from 'zod';
import { parseInput } from '../utils/input.js';

const MAX_CHANGES = 200;
const MAX_EDITS = 50;

const listOf = (item, most) =>
  z.array(item).max(most, `Send at most ${most} at a time`).default([]);

const pathInput = z.object({ id: recordIdSchema });
const fields = z.record(z.string(), z.unknown(), 'Send the fields as a JSON object');
const sinceInput = z.object({ since: z.string('Give one cursor').nullish() });
const syncInput = z.strictObject({
  ...sinceInput.shape,
  changes: listOf(
    z.strictObject({
      kind: z.enum(RECORD_KINDS),
      id: recordIdSchema,
      deleted: z.boolean().optional(),
      edits: listOf(z.object({ id: recordIdSchema, fields }), MAX_EDITS),
    }),
    MAX_CHANGES,
  ),
});

const describeProblems = (problems) =>
  Object.entries(problems)
    .map(([field, message]) => `${field}: ${message}`)
    .join('; ');

export const logbookController = ({ services: { logbook } }) => ({
  list: (kind) => async (req, res) => {
    const { since } = parseInput(sinceInput, req.query);
    const page = await logbook.pull(req.caller.user.id, [kind], since);
    res.json({ ...page, items: page.items.map(({ record }) => record) });
  },

  put: (kind) => async (req, res) => {
    const { id } = parseInput(pathInput, req.params);
    const change = { kind, id, deleted: req.body.deleted === true, edits: [{ fields: req.body }] };
    const [{ record, problems }] = await logbook.push(req.caller.user.id, [change]);
    if (problems) throw createError(400, describeProblems(problems));
    if (record.deleted && !change.deleted) throw createError(410, 'This record was deleted.');
    res.json(record);
  },

  remove: (kind) => async (req, res) => {
    const { id } = parseInput(pathInput, req.params);
    await logbook.push(req.caller.user.id, [{ kind, id, deleted: true }]);
    res.status(204).end();
  },

  sync: async (req, res) => {
    const { since, changes } = parseInput(syncInput, req.body);
    const userId = req.caller.user.id;
    res.json({
      results: await logbook.push(userId, changes),
      ...(await logbook.pull(userId, RECORD_KINDS, since)),
      badges: await logbook.badgesOf(userId),
    });
  },

  fillConditions: async (req, res) => {
    const { id } = parseInput(pathInput, req.params);
    res.json(await logbook.fillConditions(req.caller.user.id, id));
  },
});
