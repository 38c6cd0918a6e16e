import { formatDate, formatRelativeDate } from '@grassline/rules/time';
import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { useWeekMargin } from '../../hooks/useWeekMargin.js';
import ScoreBadge from '../ui/ScoreBadge.jsx';
import Tappable from '../ui/Tappable.jsx';
import Type from '../ui/Type.jsx';

const LARGEST_TEXT_SCALE = 1.2;

const spokenDay = ({ date, window, isBest }, today) =>
  [
    formatRelativeDate(date, today, 'weekday'),
    window ? `score ${window.score}` : 'no score',
    ...(isBest ? ['best day'] : []),
  ].join(', ');

/**
 * Seven days side by side, each with the score of its best window.
 *
 * @param {object} props
 * @param {{ date: string, window: { score: number } | null, isBest: boolean }[]} props.days
 * @param {(date: string) => void} props.onChoose
 */
const WeekStrip = ({ days, today, chosenDate, onChoose }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="The week ahead" style={[styles.week, useWeekMargin()]}>
      {days.map((day) => (
        <Tappable
          key={day.date}
          role="radio"
          aria-label={spokenDay(day, today)}
          aria-checked={day.date === chosenDate}
          onPress={() => onChoose(day.date)}
          style={[styles.day, day.date === chosenDate && styles.chosen]}
        >
          <Type variant="tag" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
            {day.date === today ? 'Today' : formatDate(day.date, 'shortWeekday')}
          </Type>
          <ScoreBadge score={day.window?.score ?? null} sizePt={32} />
          <Type variant="tag" tone="success" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
            {day.isBest ? 'Best' : ' '}
          </Type>
        </Tappable>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  week: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.card,
  },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.sm,
    paddingBottom: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  chosen: { borderColor: colors.plotLine, backgroundColor: colors.tint },
}));

export default WeekStrip;
