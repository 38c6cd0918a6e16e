import { bandOf, SCORE_BANDS, UNSCORED_BAND } from '../../../config/scoreBands.js';
import { NO_SCORE } from './spotSet.js';

// Everything here runs at each step of the hour strip.

/** In drawing order, so that the better of two neighbours is on top. */
export const DRAWN_BANDS = [UNSCORED_BAND, ...SCORE_BANDS];

const BAND_BY_SCORE = Array.from({ length: 101 }, (_, score) => DRAWN_BANDS.indexOf(bandOf(score)));
const PIN_SPACING_PT = 76;

/** The index of the member that gives a figure its colour. */
export const bestMember = ({ members }, scores) => {
  let best = members[0];
  for (let i = 1; i < members.length; i++) if (scores[members[i]] > scores[best]) best = members[i];
  return best;
};

/** The figures joined into one path for each of DRAWN_BANDS, with the raised ones apart. */
export const joinIntoBands = (figures, scores) => {
  const water = DRAWN_BANDS.map(() => '');
  const raised = DRAWN_BANDS.map(() => '');
  for (const figure of figures) {
    const score = scores[bestMember(figure, scores)];
    (figure.isRaised ? raised : water)[score === NO_SCORE ? 0 : BAND_BY_SCORE[score]] += figure.d;
  }
  return { water, raised };
};

/**
 * Numbers for the best spots in view, best first and well apart. Only the very best may hide a
 * symbol, and only when none that ties with it stands clear.
 *
 * @returns {{ x: number, y: number, hangs: boolean, score: number, member: number }[]}
 */
export const choosePins = ({ pinSites, pinCount }, scores) => {
  const ranked = pinSites
    .map(({ x, y, hangs, box, isClear, figure }) => {
      const member = bestMember(figure, scores);
      return { x, y, hangs, box, isClear, member, score: scores[member] };
    })
    .sort((a, b) => b.score - a.score || b.isClear - a.isClear);

  const pins = [];
  for (const site of ranked) {
    if (pins.length === pinCount || site.score === NO_SCORE) break;
    const isApart = ({ box }) =>
      Math.hypot(box[0] - site.box[0], box[1] - site.box[1]) >= PIN_SPACING_PT;
    if (pins.length === 0 || (site.isClear && pins.every(isApart))) pins.push(site);
  }
  return pins;
};
