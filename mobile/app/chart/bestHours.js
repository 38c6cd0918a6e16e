const NOON_SLOT = 12;

const topScore = (scores) => scores.reduce((top, score) => Math.max(top, score), -1);

/**
 * The hours still to come in which the best of some spots peaks: of them all, and of those from
 * dusk on. The earliest wins a tie, and either is undefined when there is no such hour.
 *
 * @param {object} hourly - of a Pro forecast
 * @param {ReturnType<import('../../components/chart/plan/spotSet.js').createSpotSet>} spots
 * @returns {{ bestMs?: number, tonightMs?: number }}
 */
export const bestHours = (hourly, spots, nowMs) => {
  const spotId = spots.entries[0]?.spot.id;
  const ranked = hourly.views
    .map((view, slot) => ({
      view,
      score: topScore(spots.scoresIn(view)),
      isEvening: slot > NOON_SLOT && hourly.breakdownOf(spotId, slot)?.light !== 'day',
    }))
    .filter(({ view, score }) => view.endMs > nowMs && score >= 0)
    .sort((a, b) => b.score - a.score);
  return {
    bestMs: ranked[0]?.view.startMs,
    tonightMs: ranked.find(({ isEvening }) => isEvening)?.view.startMs,
  };
};
