import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { COLUMN, RADIUS, SHADOWS, SPACE } from '../../config/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { themedStyles, useColors } from '../../hooks/useTheme.js';
import BadgeArt from '../art/BadgeArt.jsx';
import IconButton from '../ui/IconButton.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';

const BURST_PT = 96;
const RAYS = 16;

const Burst = () => {
  const { aqua, warningEdge } = useColors();
  return (
    <Svg aria-hidden viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
      {range(RAYS).map((i) => (
        <Path
          key={i}
          d={i % 2 ? 'M0,41V42' : 'M0,40V47'}
          transform={`rotate(${(360 * i) / RAYS})`}
          stroke={i % 2 ? aqua : warningEdge}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
};

/**
 * Announces new badges over the top of any screen. It is no dialog, because the angler may be in
 * the middle of logging the next fish.
 *
 * @param {{ badges: object[], onOpen: () => void, onClose: () => void }} props
 */
const BadgeBanner = ({ badges: [first, ...others], onOpen, onClose }) => {
  const styles = useStyles();
  useAnnouncement(`Badge earned: ${first.title}`);
  return (
    <View style={[styles.anchor, { top: useSafeAreaInsets().top }]}>
      <Animated.View role="status" aria-live="polite" entering={FadeInUp} style={styles.banner}>
        <Tappable onPress={onOpen} style={styles.award}>
          <View style={styles.emblem}>
            <Burst />
            <Animated.View entering={ZoomIn.delay(150)}>
              <BadgeArt code={first.code} sizePt={68} isEarned />
            </Animated.View>
          </View>
          <View style={styles.words}>
            <Type variant="eyebrow" tone="aqua">
              {others.length > 0 ? `${others.length + 1} badges earned` : 'Badge earned'}
            </Type>
            <Type variant="title" tone="onBlue">
              {first.title}
            </Type>
            <Type variant="detail" tone="onBlue" numberOfLines={3}>
              {others.length > 0
                ? `And ${others.length > 1 ? `${others.length} more` : others[0].title}`
                : first.rule}
            </Type>
          </View>
        </Tappable>
        <IconButton icon="close" label="Dismiss badge" tone="onBlue" onPress={onClose} />
      </Animated.View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, padding: SPACE.sm, pointerEvents: 'box-none' },
  banner: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: RADIUS.card,
    backgroundColor: colors.deepBlue,
    ...SHADOWS.floating,
  },
  award: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.xs },
  emblem: { width: BURST_PT, height: BURST_PT, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, paddingVertical: SPACE.xs },
}));

export default BadgeBanner;
