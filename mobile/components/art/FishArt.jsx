import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { fishDrawing } from './fish/drawing.js';

const SKIN_OFFSETS = [0.08, 0.48, 0.86];

const paths = (layers) => layers.map((layer, i) => <Path key={i} {...layer} />);

/**
 * A species from the side, half as tall as it is wide. It is hidden from screen readers, so the
 * name belongs beside it.
 *
 * @param {{ species: string, widthPt: number }} props
 */
const FishArt = ({ species, widthPt }) => {
  // In a browser all drawings share one set of ids, and one on a hidden screen would paint nothing.
  const id = useId();
  const { skin, behind, body, inFront } = fishDrawing(species);
  return (
    <Svg aria-hidden width={widthPt} height={widthPt / 2} viewBox="0 0 200 100">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          {SKIN_OFFSETS.map((offset, i) => (
            <Stop key={offset} offset={offset} stopColor={skin[i]} />
          ))}
        </LinearGradient>
      </Defs>
      <G strokeLinecap="round" strokeLinejoin="round">
        {paths(behind)}
        <Path {...body} fill={`url(#${id})`} />
        {paths(inFront)}
      </G>
    </Svg>
  );
};

export default memo(FishArt);
