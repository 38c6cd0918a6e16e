import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageDots from '../../components/onboarding/PageDots.jsx';
import Pager from '../../components/onboarding/Pager.jsx';
import StoryPanel from '../../components/onboarding/StoryPanel.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { RADIUS, SHADOWS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import WatersPanel from './waters-panel.jsx';

const WIDEST_PT = 480;
const TALLEST_PT = 860;
const SHORT_SCREEN_PT = 700;

const STORIES = [
  {
    picture: 'chart',
    eyebrow: 'Grassline',
    title: 'Know where the bite is,\nhour by hour',
    text: 'Flats, passes, bridges and piers from Tampa Bay to Naples, scored on tide, wind and moon.',
  },
  {
    picture: 'tide',
    eyebrow: 'No ads, ever',
    title: 'Fish the best window,\nlog every catch',
    text: 'The day’s best two hours are always free. Your log works with no signal, and stays private.',
  },
];

/**
 * The first thing a new user sees. It needs no network, permission or chart data, and every
 * choice is stored as it is made, so it reopens where it was left.
 *
 * @param {object} props
 * @param {object} props.preferences
 * @param {(changes: object) => void} props.onChange
 * @param {(choice: 'guest' | 'account') => void} props.onFinish
 */
const Onboarding = ({ preferences, onChange, onFinish }) => {
  const styles = useStyles();
  const pager = useRef(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const widthPt = Math.min(width, WIDEST_PT);
  const gapPt = height < SHORT_SCREEN_PT ? SPACE.sm : SPACE.lg;

  const panels = [
    ...STORIES.map((story) => <StoryPanel key={story.picture} {...story} />),
    <WatersPanel key="waters" preferences={preferences} gapPt={gapPt} onChange={onChange} />,
  ];
  const index = preferences.onboardingPanel;
  const lastIndex = panels.length - 1;

  return (
    <View role="main" style={styles.backdrop}>
      <View style={[styles.screen, { width: widthPt }, width > WIDEST_PT && styles.card]}>
        <Pager
          ref={pager}
          panels={panels}
          index={index}
          widthPt={widthPt}
          onIndexChange={(onboardingPanel) => onChange({ onboardingPanel })}
        />
        <View
          style={[
            styles.footer,
            { gap: gapPt, paddingTop: gapPt, paddingBottom: insets.bottom + gapPt },
          ]}
        >
          <PageDots count={panels.length} index={index} />
          {index === lastIndex ? (
            <View style={styles.buttons}>
              <TapButton isPill label="Create account" onPress={() => onFinish('account')} />
              <TapButton
                isPill
                variant="outline"
                label="Browse as guest"
                onPress={() => onFinish('guest')}
              />
            </View>
          ) : (
            <View style={styles.buttons}>
              <TapButton
                isPill
                isRepeatable={index + 1 < lastIndex}
                label="Next"
                onPress={() => pager.current.slideOn()}
              />
              <TapButton
                isPill
                variant="plain"
                label="Skip"
                onPress={() => pager.current.slideTo(lastIndex)}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.water,
  },
  screen: { flex: 1, backgroundColor: colors.surface },
  card: {
    maxHeight: TALLEST_PT,
    marginVertical: SPACE.xl,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    ...SHADOWS.floating,
  },
  footer: { paddingHorizontal: SPACE.lg },
  buttons: { gap: SPACE.sm },
}));

export default Onboarding;
