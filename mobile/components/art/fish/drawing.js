import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { BLACK, disc, inked } from './marks.js';
import { bodyOf, finOf, path, pectoralOf, tailOf } from './outline.js';
import { RESIDENTS } from './residents.js';
import { ROAMERS } from './roamers.js';

/**
 * Each look is a build with its own colours and marks. `skin` is back, flank and belly, and `fins`
 * is the upper fins, the lower fins and the tail.
 */
const FISH_LOOKS = { ...RESIDENTS, ...ROAMERS };

const EDGE = { stroke: BLACK, strokeWidth: 0.8, strokeOpacity: 0.55 };

const joined = (parts, key) => parts.map((part) => part[key]).join('');

const gillsOf = ({ at }, { head, hasGillSlits }) =>
  hasGillSlits
    ? range(5)
        .map((i) => path`M${at(head - 4 + i * 1.8, 0.4)}q1.6,4.5 0.4,9`)
        .join('')
    : path`M${at(head - 4, 0.2)}C${at(head + 2, 0.35)} ${at(head + 2, 0.72)} ${at(head - 8, 0.98)}M${at(head - 7, 0.36)}Q${at(head - 4, 0.72)} ${at(head - 12, 0.86)}`;

const mouthOf = ({ at }, [lip, along, down]) =>
  path`M${at(0.6, lip)}Q${at(along * 0.55, down)} ${at(along, down)}`;

/**
 * The props of every Path of a species, in the order to draw them: the fins `behind` the `body`,
 * then its marks, face and side fin `inFront`.
 */
export const fishDrawing = memoize((species) => {
  const look = FISH_LOOKS[species] ?? FISH_LOOKS.other;
  const body = bodyOf(look);
  const finSets = [
    look.dorsals.map((fin) => finOf(body, 0, fin)),
    look.ventrals.map((fin) => finOf(body, 1, fin)),
    [tailOf(look)],
  ];
  const fins = finSets.flat();
  const eyes = (scale) =>
    [look.eye, look.secondEye]
      .filter(Boolean)
      .map(([along, down, radius]) => disc(body.at(along, down), radius * scale))
      .join('');

  return {
    skin: look.skin,
    behind: [
      ...finSets.map((set, i) => ({ d: joined(set, 'outline'), fill: look.fins[i], ...EDGE })),
      !look.hasGillSlits && inked(joined(fins, 'rays'), BLACK, 0.6, 0.3),
    ].filter(Boolean),
    body: { d: body.outline, ...EDGE },
    inFront: [
      ...look.marks.map((mark) => mark(body, look)),
      look.hasBlackTips && { d: joined(fins, 'tip'), fill: BLACK, stroke: BLACK },
      inked(gillsOf(body, look), BLACK, 0.8, 0.45),
      look.mouth && inked(mouthOf(body, look.mouth), BLACK, 1.1, 0.75),
      look.pectoral && { d: pectoralOf(body, look), fill: look.fins[1], ...EDGE },
      { d: eyes(1), fill: '#F3E7B8', ...EDGE },
      { d: eyes(0.6), fill: BLACK },
    ].filter(Boolean),
  };
});
