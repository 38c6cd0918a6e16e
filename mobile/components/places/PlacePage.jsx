import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import MiniChart from '../chart/MiniChart.jsx';
import Icon from '../ui/Icon.jsx';
import IconButton from '../ui/IconButton.jsx';
import Page from '../ui/Page.jsx';
import TitleBar from '../ui/TitleBar.jsx';
import Type from '../ui/Type.jsx';

const TITLE_BAR_PT = 56;

const chartHeightPt = (screenPt) => clamp(Math.round(screenPt * 0.21), 140, 240);

/**
 * The screen of a place: its chart, its name, then cards. A title bar takes over from the floating
 * back button once the chart has scrolled away.
 *
 * @param {object} props
 * @param {object} props.chart - MiniChart's props
 * @param {string} props.name
 * @param {string} props.icon
 * @param {string} props.facts
 * @param {React.ReactNode} [props.aside] - sits to the right of the name
 * @param {React.ReactNode} [props.footer] - the pinned actions
 * @param {() => void} props.onBack
 */
const PlacePage = ({ chart, name, icon, facts, aside, footer, onBack, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const chartPt = chartHeightPt(useWindowDimensions().height);
  const [isPastChart, setIsPastChart] = useState(false);
  const noteScroll = ({ nativeEvent }) =>
    setIsPastChart(nativeEvent.contentOffset.y > chartPt - TITLE_BAR_PT);

  return (
    <Page scrolls={false} footer={footer}>
      {isPastChart ? (
        <View style={styles.bar}>
          <TitleBar title={name} onBack={onBack} />
        </View>
      ) : (
        <IconButton
          isFloating
          icon="arrow-back"
          label="Back"
          onPress={() => onBack()}
          style={[styles.back, { top: insets.top + SPACE.sm }]}
        />
      )}
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={noteScroll}
        contentContainerStyle={!footer && { paddingBottom: insets.bottom }}
      >
        <MiniChart {...chart} heightPt={insets.top + chartPt} />
        <View style={styles.band}>
          <View style={styles.heading}>
            <View style={styles.fill}>
              <Type variant="heading" isHeading>
                {name}
              </Type>
              <View style={styles.facts}>
                <Icon name={icon} size={17} tone="muted" />
                <Type variant="detail" tone="muted" style={styles.fill}>
                  {facts}
                </Type>
              </View>
            </View>
            {aside}
          </View>
        </View>
        <View style={styles.column}>{children}</View>
      </ScrollView>
    </Page>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  back: { position: 'absolute', left: SPACE.md, zIndex: 1 },
  band: { backgroundColor: colors.surface },
  heading: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  facts: { flexDirection: 'row', gap: 6, marginTop: 2 },
  fill: { flex: 1 },
  column: { ...COLUMN, gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.md },
}));

export default PlacePage;
