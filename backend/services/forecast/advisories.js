import { isCheckFresh, unexpiredAdvisories } from '@grassline/rules/advisories';
import { DAY_MS, MINUTE_MS } from '@grassline/rules/time';
import { zonesOf } from './coverage.js';

// A Special Marine Warning can be over within the hour.
const KEEP_ALERTS_MS = MINUTE_MS;
const KEEP_FAILURE_MS = 15_000;

export const createAdvisories = ({ providers: { weather: feed }, clock }, { feedAnswers }) => ({
  /**
   * `checkedAt` is null unless every zone has a recent, valid answer. The advisories are then
   * those that are still known of, and an empty list does not mean that there are none.
   *
   * @returns {Promise<{ advisories: object[], checkedAt: string | null }>}
   */
  inRegion: async (region) => {
    if (!feed) return { advisories: [], checkedAt: null };
    const zoneIds = zonesOf(region);
    const [alerts, zones] = await Promise.all([
      feedAnswers.answer({
        name: `alerts of ${region}`,
        ask: () => feed.alerts(zoneIds),
        keepMs: KEEP_ALERTS_MS,
        keepFailureMs: KEEP_FAILURE_MS,
      }),
      feedAnswers.answer({
        name: `zones of ${region}`,
        ask: () => Promise.all(zoneIds.map(feed.confirmZone)),
        keepMs: DAY_MS,
        keepFailureMs: KEEP_FAILURE_MS,
      }),
    ]);

    const nowMs = clock.nowMs();
    const { advisories = [], checked_at: checkedAt } = alerts.value ?? {};
    const isComplete = !alerts.failure && !zones.failure && isCheckFresh(checkedAt, nowMs);
    return {
      advisories: unexpiredAdvisories(advisories, nowMs),
      checkedAt: isComplete ? checkedAt : null,
    };
  },
});
