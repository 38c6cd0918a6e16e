import { createAtlas, isRecommended } from '@grassline/rules/spots';
import { dateOf } from '@grassline/rules/time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { outlineOf } from './outlines.js';

export const NO_SCORE = -1;

/**
 * The spots that a chart shows, made ready for drawing.
 * @param {object[]} features - GeoJSON features of the snapshot
 */
export const createSpotSet = (features) => {
  const entries = features
    .map((feature) => ({ spot: feature.properties, outline: outlineOf(feature) }))
    .sort((a, b) => b.outline.spanM - a.outline.spanM)
    .map((entry, index) => ({ ...entry, index }));
  const unscored = new Int8Array(entries.length).fill(NO_SCORE);

  // A ruined pier or a closed canal stays grey, however well the fish may be biting there.
  const readScores = weakMapMemoize((view) => {
    const date = dateOf(view.startMs);
    return Int8Array.from(entries, ({ spot }) =>
      isRecommended(spot, date) ? (view.scoreOf(spot.id) ?? NO_SCORE) : NO_SCORE,
    );
  });

  return {
    /** Largest first. */
    entries,
    spotAt: createAtlas(features).spotAt,

    /** Each entry's score in a ForecastView, worked out once. */
    scoresIn: (view) => (view ? readScores(view) : unscored),
  };
};
