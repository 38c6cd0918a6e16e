/**
 * The outlines of a fish that faces left in a 200 × 100 box. A place on its body is `along`, from
 * 0 at the snout to 100 at the root of the tail, and `down`, from 0 on the back to 1 on the belly.
 */

const SNOUT_X = 4;
const TAIL_X = 162;
const MIDLINE_Y = 51;
const CURVE_STEPS = 40;

/** Writes path data. Numbers are rounded, and a point may be given as `[x, y]`. */
export const path = (commands, ...values) =>
  String.raw(
    commands,
    ...values.map((value) =>
      [value].flat().map((part) => (typeof part === 'number' ? Number(part.toFixed(1)) : part)),
    ),
  );

const onCurve = ([a, b, c, d], t) =>
  [0, 1].map(
    (i) =>
      (1 - t) ** 3 * a[i] +
      3 * (1 - t) ** 2 * t * b[i] +
      3 * (1 - t) * t * t * c[i] +
      t ** 3 * d[i],
  );

/** One edge from snout to tail, as two cubic curves that meet where the body is deepest. */
const edgeOf = ([depth, deepestAt, bluntness], side, { snout, wrist }) => {
  const peakX = SNOUT_X + ((TAIL_X - SNOUT_X) * deepestAt) / 100;
  const [snoutY, peakY, wristY] = [snout, side * depth, side * wrist].map((y) => MIDLINE_Y + y);
  const [front, rear] = [peakX - SNOUT_X, TAIL_X - peakX];
  return [
    [SNOUT_X, snoutY],
    [SNOUT_X + front * 0.25 * Math.max(0, 0.6 - bluntness), snoutY + (peakY - snoutY) * bluntness],
    [peakX - front * 0.48, peakY],
    [peakX, peakY],
    [peakX + rear * 0.48, peakY],
    [TAIL_X - rear * 0.24, wristY],
    [TAIL_X, wristY],
  ];
};

const heightAlong = (edge) => {
  const points = [edge.slice(0, 4), edge.slice(3)].flatMap((curve) =>
    Array.from({ length: CURVE_STEPS }, (_, step) => onCurve(curve, (step + 1) / CURVE_STEPS)),
  );
  return (x) => {
    const next = points.findIndex(([pointX]) => pointX >= x);
    if (next <= 0) return points.at(next)[1];
    const [[x0, y0], [x1, y1]] = [points[next - 1], points[next]];
    return y0 + ((y1 - y0) * (x - x0)) / (x1 - x0);
  };
};

/**
 * @param {object} plan
 * @param {number[]} plan.back - its depth, how far along that is, and a bluntness from 0 to 1
 * @param {number[]} plan.belly - the same
 * @param {number} plan.snout - how far below the midline its tip is
 * @param {number} plan.wrist - half the depth at the root of the tail
 */
export const bodyOf = (plan) => {
  const [top, low] = [edgeOf(plan.back, -1, plan), edgeOf(plan.belly, 1, plan)];
  const [backY, bellyY] = [heightAlong(top), heightAlong(low)];
  return {
    outline: path`M${top[0]}C${top.slice(1).flat()}Q${TAIL_X + plan.wrist},${MIDLINE_Y} ${low[6]}C${low.slice(0, 6).reverse().flat()}Z`,
    at: (along, down) => {
      const x = SNOUT_X + ((TAIL_X - SNOUT_X) * along) / 100;
      return [x, backY(x) + (bellyY(x) - backY(x)) * down];
    },
  };
};

const between = (a, b, share = 0.5) => a.map((value, i) => value + (b[i] - value) * share);

/** Continues a path from the first of the points to the last, rounding the corners between. */
export const smoothly = (points) =>
  points
    .slice(1, -1)
    .map((point, i) => path`Q${point} ${between(point, points[i + 2])}`)
    .join('') + path`L${points.at(-1)}`;

/** `rays` are heights from front to back, `rake` their lean, and `notch` the dip between spines. */
const FIN_SHAPES = {
  sail: { rays: [0.6, 1, 0.92, 0.72, 0.5, 0.28, 0.12], rake: 0.5, notch: 0.3 },
  comb: { rays: [0.5, 0.85, 1, 1, 0.94, 0.88, 0.8, 0.74, 0.68, 0.66], rake: 0.45, notch: 0.55 },
  finlets: { rays: [1, 1, 1, 1, 0.9, 0.9, 0.8], rake: 1.2, notch: 1.7 },
  soft: { rays: [0.95, 1, 0.92, 0.86, 0.82, 0.8, 0.78, 0.72, 0.4], rake: 0.6 },
  peak: { rays: [1, 0.8, 0.52, 0.42, 0.36], rake: 0.7 },
  sickle: { rays: [1, 0.3, 0.24, 0.22, 0.2, 0.2, 0.2, 0.2], rake: 1.05 },
  lobe: { rays: [0.6, 0.9, 1.05, 1, 0.75, 0.35], rake: 0.9 },
  flap: { rays: [0.4, 0.75, 1, 1.05, 0.8, 0.35], rake: 1.35 },
  fringe: {
    rays: [0.3, 0.5, 0.6, 0.7, 0.8, 0.85, 0.9, 1, 1, 1, 1, 0.95, 0.85, 0.7, 0.3],
    rake: 0.3,
  },
  keel: { rays: [1, 0.22, 0.1], rake: 0.95 },
  thread: { rays: [1, 0.4, 0.1], rake: 6 },
  blade: { rays: [1, 0.62, 0.25], rake: 1.25 },
};

/** A fin on the back (`down` 0) or the belly (1), to be drawn behind the body. */
export const finOf = (body, down, [shape, from, to, height]) => {
  const { rays, rake, notch } = FIN_SHAPES[shape];
  const alongOf = (i) => from + ((to - from) * i) / (rays.length - 1);
  const roots = rays.map((_, i) => body.at(alongOf(i), down));
  const tips = roots.map(([x, y], i) => [
    x + rays[i] * height * rake,
    y + rays[i] * height * (2 * down - 1),
  ]);
  const dipBefore = (i) =>
    between(between(tips[i - 1], tips[i]), between(roots[i - 1], roots[i]), notch);
  const edge = notch
    ? tips.map((tip, i) => (i === 0 ? '' : path`Q${dipBefore(i)} ${tip}`)).join('')
    : smoothly(tips);
  const bow = [between(roots[0], tips[0], 0.35)[0], between(roots[0], tips[0], 0.7)[1]];
  return {
    outline: path`M${body.at(from, 0.5)}L${roots[0]}Q${bow} ${tips[0]}${edge}L${roots.at(-1)} ${body.at(to, 0.5)}Z`,
    rays: roots.map((root, i) => path`M${root}L${between(root, tips[i], 0.88)}`).join(''),
    tip: path`M${tips[0]}L${between(tips[0], bow, 0.5)} ${between(tips[0], tips[1], 0.36)}Z`,
  };
};

/** A tail's upper half, as the control points of its leading and trailing edges. */
const TAIL_SHAPES = {
  fork: { bow: [0.35, 0.72], tip: [1, 1], sweep: [0.8, 0.35], notch: 0.5 },
  crescent: { bow: [0.3, 0.68], tip: [1, 1], sweep: [0.5, 0.35], notch: 0.36 },
  square: { bow: [0.4, 0.62], tip: [1, 1], sweep: [0.98, 0.5], notch: 0.9 },
  round: { bow: [0.3, 0.8], tip: [0.68, 1], sweep: [1, 0.9], notch: 1 },
};

/** A tail is `[shape, length, span, lower]`, where `lower` scales the lower lobe. */
export const tailOf = ({ wrist, tail: [shape, length, span, lower = 1] }) => {
  const { bow, tip, sweep, notch } = TAIL_SHAPES[shape];
  const up = ([x, y]) => [TAIL_X + x * length, MIDLINE_Y - y * span];
  const low = ([x, y]) => [TAIL_X + x * length * lower, MIDLINE_Y + y * span * lower];
  const fork = low([notch, 0]);
  const rootAt = (share, inset = 0) => [TAIL_X - inset, MIDLINE_Y + share * wrist];
  const rayAt = (share) => {
    const end = between(fork, share < 0 ? up(tip) : low(tip), Math.abs(share));
    return path`M${rootAt(share)}L${between(rootAt(share), end, 0.88)}`;
  };
  return {
    outline: path`M${rootAt(-1, 4)}L${rootAt(-1)}Q${up(bow)} ${up(tip)} ${up(sweep)} ${fork} ${low(sweep)} ${low(tip)} ${low(bow)} ${rootAt(1)}L${rootAt(1, 4)}Z`,
    rays: [-0.8, -0.55, -0.28, 0, 0.28, 0.55, 0.8].map(rayAt).join(''),
    tip: [up, low]
      .map(
        (side) =>
          path`M${side(tip)}L${side(between(tip, bow, 0.4))} ${side(between(tip, sweep, 0.4))}Z`,
      )
      .join(''),
  };
};

/** The fin behind the gill, drawn over the body. */
export const pectoralOf = (body, { head, pectoral: [length, droop, width] }) => {
  const [x, y] = body.at(head + 1.5, 0.64);
  const tip = [x + length, y + droop];
  return path`M${x},${y - 1.5}Q${x + length * 0.6},${y + droop * 0.2 - width * 0.6} ${tip}Q${x + length * 0.5},${y + droop * 0.6 + width} ${x},${y + 2.5}Z`;
};
