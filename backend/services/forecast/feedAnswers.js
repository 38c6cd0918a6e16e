import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '@grassline/rules/time';
import { Op, QueryTypes } from 'sequelize';

/** Longer than two calls to the feed can take. A process that dies holds a question this long. */
const CLAIM_MS = 20_000;
const RECHECK_MS = 100;

const CLAIM_SQL = `
  INSERT INTO feed_answers (question, is_pending, due_at) VALUES ($question, true, $until)
  ON CONFLICT (question) DO UPDATE SET is_pending = true, due_at = $until
    WHERE feed_answers.due_at <= $now OR ($isForced AND NOT feed_answers.is_pending)
  RETURNING value`;

/**
 * @typedef {object} Question
 * @property {string} name - the same name always means the same question
 * @property {() => Promise<*>} ask - calls the feed, and gives something that JSON can hold
 * @property {number} keepMs - how long an answer is reused
 * @property {number} [keepFailureMs] - how long a failure is
 * @property {boolean} [isForced] - asks even if the last answer could still be reused
 *
 * @typedef {{ value: *, failure: string | null }} Answer
 *   After a failure, `value` is the last good answer, or null.
 */

/**
 * Puts each question to the feed once, however many users and API processes want the answer. One
 * process claims it in the database and the others wait for its answer. Nobody holds a connection
 * or a lock meanwhile, so a feed that hangs delays only those who need it.
 */
export const createFeedAnswers = ({ database, models: { FeedAnswer }, clock, log, providers }) => {
  const underWay = new Map();

  const keptAnswer = (question) =>
    FeedAnswer.findOne({
      where: { question, is_pending: false, due_at: { [Op.gt]: new Date(clock.nowMs()) } },
      attributes: ['value', 'failure'],
      raw: true,
    });

  const claim = (question, { isForced = false }) => {
    const nowMs = clock.nowMs();
    const bind = { question, isForced, now: new Date(nowMs), until: new Date(nowMs + CLAIM_MS) };
    return database.query(CLAIM_SQL, { bind, type: QueryTypes.SELECT, plain: true });
  };

  const askFeed = async (question, { name, ask, keepMs, keepFailureMs = 0 }, lastValue) => {
    const answer = await ask().then(
      (value = null) => ({ value, failure: null }),
      (error) => ({ value: lastValue, failure: error.message }),
    );
    if (answer.failure) log.warn(`The weather feed failed on ${name}: ${answer.failure}`);
    const dueAt = new Date(clock.nowMs() + (answer.failure ? keepFailureMs : keepMs));
    await FeedAnswer.update(
      { ...answer, is_pending: false, due_at: dueAt },
      { where: { question } },
    );
    return answer;
  };

  const settle = async (asked) => {
    // With the address in the key, one feed's answers are never taken for another's.
    const question = `${providers.weather.address} ${asked.name}`;
    for (;;) {
      const kept = asked.isForced ? null : await keptAnswer(question);
      if (kept) return kept;
      const claimed = await claim(question, asked);
      if (claimed) return askFeed(question, asked, claimed.value);
      await pause(RECHECK_MS);
    }
  };

  return {
    /** @type {(asked: Question) => Promise<Answer>} */
    answer: (asked) => {
      if (!underWay.has(asked.name)) {
        const settled = settle(asked).finally(() => underWay.delete(asked.name));
        underWay.set(asked.name, settled);
      }
      return underWay.get(asked.name);
    },

    forgetOld: () =>
      FeedAnswer.destroy({ where: { due_at: { [Op.lt]: new Date(clock.nowMs() - DAY_MS) } } }),
  };
};
