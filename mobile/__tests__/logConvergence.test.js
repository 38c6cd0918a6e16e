import { createMember } from '@grassline/dev/logins.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS, HOUR_MS } from '@grassline/rules/time';
import fc from 'fast-check';
import {
  deleteRecord,
  selectCatches,
  selectGear,
  selectTrips,
  selectUnsentCount,
} from '../store/logbook/index.js';
import { onServer, startOfflinePhone } from './support/logPhone.js';
import { LOSES_REPLIES, OFFLINE } from './support/signals.js';

const SELECTORS = { catches: selectCatches, trips: selectTrips, gear: selectGear };
const KINDS = Object.keys(SELECTORS);
const LINKS = { trips: 'trip_id', gear: 'gear_id' };

/**
 * The rules of sync with none of its machinery: the server is a list of deeds in order of first
 * arrival, and a phone sees as much of that list as it has heard, then its own unanswered deeds.
 */
const createModel = () => {
  const arrived = [];
  const phones = [0, 1].map(() => ({ heard: 0, unanswered: [] }));

  const replay = (settled, own = []) => {
    const isGone = (deeds, id) => deeds.some((deed) => deed.id === id && deed.isDeletion);
    const records = {};
    const apply = ({ id, fields }) => (records[id] = { ...records[id], ...fields });
    settled.forEach(apply);
    for (const record of Object.values(records)) {
      for (const link of Object.values(LINKS))
        if (isGone(settled, record[link])) record[link] = null;
    }
    own.forEach(apply);
    return Object.fromEntries(
      Object.entries(records).filter(([id]) => !isGone([...settled, ...own], id)),
    );
  };

  return {
    act: (who, deed) => phones[who].unanswered.push(deed),
    send: (who) =>
      arrived.push(...phones[who].unanswered.filter((deed) => !arrived.includes(deed))),
    hear: (who) => Object.assign(phones[who], { heard: arrived.length, unanswered: [] }),
    onServer: () => replay(arrived),
    onPhone: (who) => replay(arrived.slice(0, phones[who].heard), phones[who].unanswered),
  };
};

const { constantFrom: oneOf } = fc;
const word = oneOf('mullet', 'mangrove', 'sandbar', 'pothole');

/** The parts of each kind of record that can be edited apart. */
const PARTS = {
  catches: [
    { species: oneOf('snook', 'redfish', 'trout') },
    { caught_at: oneOf('2026-05-01T11:00:00.000Z', '2026-05-01T17:00:00.000Z') },
    { lat: oneOf(27.7606, 27.761), lon: oneOf(-82.6269, -82.626) },
    { length_in: oneOf(null, 18, 27.5) },
    { notes: word },
  ],
  trips: [{ started_at: oneOf('2026-06-01T10:00:00.000Z') }, { notes: word }],
  gear: [{ name: word }, { kind: oneOf('lure', 'bait') }],
};

const step = (weight, type, details) => ({
  weight,
  arbitrary: fc.record({ type: oneOf(type), who: oneOf(0, 1), pick: fc.nat(9), ...details }),
});
const wholeRecord = (kind) => fc.record(Object.assign({}, ...PARTS[kind]));
const onePart = (kind) => fc.oneof(...PARTS[kind].map((part) => fc.record(part)));

const anyStep = fc.oneof(
  ...KINDS.flatMap((kind) => [
    step(1, 'create', { kind: oneOf(kind), fields: wholeRecord(kind) }),
    step(kind === 'catches' ? 8 : 3, 'edit', { kind: oneOf(kind), fields: onePart(kind) }),
  ]),
  step(2, 'link', { kind: oneOf(...Object.keys(LINKS)) }),
  step(1, 'remove', { kind: oneOf(...KINDS) }),
  step(4, 'sync'),
  step(5, 'loseReply'),
  step(2, 'restart'),
  step(1, 'setClock', { skewMs: oneOf(-30 * DAY_MS, -HOUR_MS, DAY_MS) }),
);

const STEPS = {
  create: async ({ phone, model }, { who, kind, fields }) => {
    const { id } = await phone.save(kind, fields);
    model.act(who, { id, fields });
  },
  edit: async ({ phone, model, choose }, { who, kind, fields }) => {
    const record = choose(kind);
    if (!record) return;
    await phone.save(kind, { ...record, ...fields }, record);
    const isChange = Object.keys(fields).some((field) => fields[field] !== record[field]);
    if (isChange) model.act(who, { id: record.id, fields });
  },
  link: (scene, { who, kind }) => {
    const fields = { [LINKS[kind]]: scene.choose(kind)?.id ?? null };
    return STEPS.edit(scene, { who, kind: 'catches', fields });
  },
  remove: async ({ phone, model, choose }, { who, kind }) => {
    const { id } = choose(kind) ?? {};
    if (!id) return;
    await phone.dispatch(deleteRecord({ kind, id }));
    model.act(who, { id, isDeletion: true });
  },
  sync: async ({ phone, model }, { who }) => {
    await phone.syncWith();
    model.send(who);
    model.hear(who);
  },
  loseReply: async ({ phone, model }, { who }) => {
    await phone.syncWith(LOSES_REPLIES);
    model.send(who);
  },
  restart: async ({ phone, phones }, { who }) => {
    phones[who] = await phone.restart();
  },
  setClock: ({ phone }, { skewMs }) => {
    phone.skewMs = skewMs;
    return phone.syncWith(OFFLINE);
  },
};

const expectRecords = (records, expected) => {
  expect(records.map(({ id }) => id).sort()).toEqual(Object.keys(expected).sort());
  for (const record of records) expect(record).toMatchObject(expected[record.id]);
};

let stack;
beforeAll(async () => {
  stack = await startTestStack({ now: '2027-01-09T20:00Z' });
});
afterAll(() => stack.stop());

const playOut = async (firstRecords, steps) => {
  const member = await createMember(stack);
  const model = createModel();
  const phones = await Promise.all([0, 1].map(() => startOfflinePhone({ stack, member })));
  const shownOn = (phone) => KINDS.flatMap((kind) => phone.select(SELECTORS[kind]));
  const syncs = (...order) => order.map((who) => ({ type: 'sync', who }));
  const opening = KINDS.map((kind, i) => ({
    type: 'create',
    who: 0,
    kind,
    fields: firstRecords[i],
  }));

  for (const next of [...opening, ...syncs(0, 1), ...steps, ...syncs(0, 1, 0)]) {
    const phone = phones[next.who];
    const choose = (kind) => {
      const records = phone.select(SELECTORS[kind]);
      // In the order that they were made, since ids are random and a seed has to replay.
      const ids = Object.keys(model.onPhone(next.who)).filter((id) =>
        records.some((each) => each.id === id),
      );
      return records.find(({ id }) => id === ids[next.pick % ids.length]);
    };
    await STEPS[next.type]({ phone, phones, model, choose }, next);
    expectRecords(shownOn(phones[next.who]), model.onPhone(next.who));
  }

  const tables = await onServer(stack, member);
  expectRecords(
    KINDS.flatMap((kind) => tables[kind]),
    model.onServer(),
  );
  expectRecords(shownOn(phones[0]), model.onServer());
  expect(shownOn(phones[1])).toEqual(shownOn(phones[0]));
  expect(phones.map((phone) => phone.select(selectUnsentCount))).toEqual([0, 0]);
  expect(phones[0].catches().filter((fish) => !fish.conditions)).toEqual([]);
};

test('two phones and the server converge, with nothing lost or doubled', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(...KINDS.map(wholeRecord)),
      fc.array(fc.noBias(anyStep), { minLength: 50, maxLength: 70 }),
      playOut,
    ),
    { seed: 20270109, numRuns: 5, endOnFailure: true },
  ));
