import { TRIAL_DAYS } from '@grassline/rules/plan';
import { countOf } from '@grassline/rules/wording';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { describeDate } from '../../wording/timeWords.js';
import Card from '../ui/Card.jsx';
import Type from '../ui/Type.jsx';
import ShoreBanner from './ShoreBanner.jsx';

const WORDS = {
  guest: () => ({
    name: `Try Pro free for ${TRIAL_DAYS} days`,
    detail: 'An account adds home waters and a catch log. No payment details needed.',
  }),
  trial: (user, daysLeft) => ({
    name: `Trial, ${countOf(daysLeft, 'day')} left`,
    detail: `All of Pro until ${describeDate(user.trial_ends_at)}. You won’t be charged when it ends.`,
  }),
  free: () => ({
    name: 'Free plan',
    detail: 'The daily bite window and your whole log stay free.',
  }),
  pro: (user) => ({
    name: 'Pro plan',
    detail: `Paid through ${describeDate(user.pro_expires_at)}.`,
  }),
};

/**
 * Who is signed in and on which plan. Its children are what they can do about it.
 * @param {{ plan: keyof WORDS, user: object | null, trialDaysLeft: number }} props
 */
const PlanSummary = ({ plan, user, trialDaysLeft, children }) => {
  const styles = useStyles();
  const { name, detail } = WORDS[plan](user, trialDaysLeft);
  return (
    <Card>
      <ShoreBanner style={styles.banner}>
        <Type variant="label" tone="onBlue" numberOfLines={1}>
          {user?.email ?? 'Browsing as a guest'}
        </Type>
        <Type variant="heading" tone="onBlue" isHeading aria-level={2}>
          {name}
        </Type>
        {plan === 'trial' && (
          <View style={styles.days}>
            {Array.from({ length: TRIAL_DAYS }, (_, day) => (
              <View key={day} style={[styles.day, day >= trialDaysLeft && styles.spent]} />
            ))}
          </View>
        )}
        <Type variant="detail" tone="onBlue">
          {detail}
        </Type>
      </ShoreBanner>
      {children}
    </Card>
  );
};

const useStyles = themedStyles((colors) => ({
  banner: {
    margin: -SPACE.lg,
    marginBottom: SPACE.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  days: { flexDirection: 'row', gap: SPACE.xs, marginVertical: SPACE.xs },
  day: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.aqua },
  spent: { opacity: 0.25 },
}));

export default PlanSummary;
