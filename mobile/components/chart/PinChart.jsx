import { CHARTED_BOX, project } from '@grassline/chart/drawing.js';
import { roundTo } from '@grassline/rules/wording';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SPACE } from '../../config/theme.js';
import ChartCanvas from './ChartCanvas.jsx';
import CoastCredit from './CoastCredit.jsx';
import { boxHolds } from './plan/boxes.js';
import { focusAround, openingFocus } from './plan/focus.js';
import PositionPin from './PositionPin.jsx';
import SpotLayer from './SpotLayer.jsx';
import { usePlainChart } from './usePlainChart.js';
import ZoomButtons from './ZoomButtons.jsx';

const POSITION_DECIMALS = 5;

const focusFor = (position, region) =>
  position && boxHolds(CHARTED_BOX, project(position))
    ? focusAround(position)
    : openingFocus(region);

/**
 * A chart of the whole coast on which a tap places a pin. Fills its parent.
 *
 * @param {object} props
 * @param {{ lat: number, lon: number } | null} props.position
 * @param {string} props.region - where it opens when there is no pin
 * @param {(position: { lat: number, lon: number }) => void} props.onChange
 */
const PinChart = ({ position, region, onChange }) => {
  const chartRef = useRef(null);
  const coast = usePlainChart();
  const [tapped, setTapped] = useState(null);
  const [shown, setShown] = useState(() => ({ position, focus: focusFor(position, region) }));

  // The camera follows a pin that was moved from outside, by GPS say, but holds still for a tap.
  const isAt = (other) => other?.lat === position?.lat && other?.lon === position?.lon;
  if (!isAt(shown.position)) {
    setShown({ position, focus: isAt(tapped) ? shown.focus : focusFor(position, region) });
  }

  const placePin = ({ position: { lat, lon } }) => {
    const pin = { lat: roundTo(lat, POSITION_DECIMALS), lon: roundTo(lon, POSITION_DECIMALS) };
    setTapped(pin);
    onChange(pin);
  };

  // On Android, gestures inside a Modal need a root of their own.
  return (
    <GestureHandlerRootView>
      <ChartCanvas
        ref={chartRef}
        content={coast?.content}
        focus={shown.focus}
        label="Chart. Tap to place the pin."
        onTap={placePin}
      >
        <SpotLayer view={null} opacity={0.45} />
        {position && <PositionPin position={position} />}
      </ChartCanvas>
      <View style={styles.buttons}>
        <ZoomButtons chartRef={chartRef} />
      </View>
      <CoastCredit style={styles.credit} />
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: SPACE.md, right: SPACE.md, gap: SPACE.sm },
  credit: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
});

export default PinChart;
