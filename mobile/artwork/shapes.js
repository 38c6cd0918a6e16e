/** An SVG document as text, for sharp to draw. */
export const svg = (width, height, body) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;

/** A top-to-bottom gradient; each stop is `[offset, colour, opacity]`. */
export const gradient = (id, stops) =>
  `<linearGradient id="${id}" x2="0" y2="1">${stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('')}</linearGradient>`;

/** Lets a picture's lower edge dissolve into the page. */
export const fadingOut = (width, height, fromShare, body) => `
  ${gradient('fade', [
    [fromShare, '#fff'],
    [1, '#fff', 0],
  ])}
  <mask id="edge"><rect width="${width}" height="${height}" fill="url(#fade)"/></mask>
  <g mask="url(#edge)">${body}</g>`;

/** A blade of seagrass, rooted at `x, y` and leaning with the current. */
export const blade = ({ x, y, height, lean, width, fill }) =>
  `<path fill="${fill}" d="M${x - width / 2} ${y}
    C${x - width} ${y - height * 0.45} ${x - width / 2 + lean * 0.2} ${y - height * 0.75} ${x + lean} ${y - height}
    C${x + width + lean * 0.25} ${y - height * 0.7} ${x + width * 0.4} ${y - height * 0.4} ${x + width / 2} ${y}Z"/>`;
