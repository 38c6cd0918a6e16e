import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../../config/theme.js';
import { useSize } from '../../hooks/useSize.js';
import { OWN_LAYER } from './browserHints.js';

/**
 * Floats controls over a chart, and tells the chart what they cover.
 *
 * @param {object} props
 * @param {React.ReactNode} props.top
 * @param {React.ReactNode} props.buttons - down the right side, in a second column if room is short
 * @param {React.ReactNode} props.bottom
 * @param {(insets: import('./plan/planView.js').Insets) => React.ReactNode} props.children
 */
const ChartFrame = ({ top, buttons, bottom, children }) => {
  const [topSize, onTopLayout] = useSize();
  const [bottomSize, onBottomLayout] = useSize();
  const [corner, onButtonsLayout] = useSize();
  const insets = useMemo(
    () => topSize && bottomSize && { top: topSize.height, bottom: bottomSize.height, corner },
    [topSize, bottomSize, corner],
  );

  return (
    <View style={styles.frame}>
      {insets && children(insets)}
      <View style={[StyleSheet.absoluteFill, styles.controls]}>
        <View onLayout={onTopLayout} style={styles.top}>
          {top}
        </View>
        <View style={styles.middle}>
          <View onLayout={onButtonsLayout} style={styles.buttons}>
            {buttons}
          </View>
        </View>
        <View onLayout={onBottomLayout} style={styles.bottom}>
          {bottom}
        </View>
      </View>
    </View>
  );
};

const FLOATING = { pointerEvents: 'box-none', ...OWN_LAYER };

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  controls: { pointerEvents: 'box-none' },
  top: FLOATING,
  middle: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  buttons: {
    ...FLOATING,
    maxHeight: '100%',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: SPACE.sm,
    paddingTop: 6,
    paddingHorizontal: SPACE.sm,
  },
  bottom: { ...FLOATING, ...COLUMN, flexShrink: 1, gap: 6, padding: SPACE.sm, paddingTop: 0 },
});

export default ChartFrame;
