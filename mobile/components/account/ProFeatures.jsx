import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme.js';
import Card from '../ui/Card.jsx';
import Icon from '../ui/Icon.jsx';
import ListRow from '../ui/ListRow.jsx';

/** `promise` heads the paywall when that feature's lock opened it. */
export const PRO_FEATURES = [
  {
    code: 'hours',
    icon: 'time-outline',
    promise: 'See the bite hour by hour',
    title: 'Every spot, every hour',
    detail: 'Drag through the day, and see the tide, wind and moon behind each score.',
  },
  {
    code: 'week',
    icon: 'calendar-outline',
    promise: 'Pick the best day this week',
    title: 'Seven days ahead',
    detail: 'Compare the week’s windows before you take the day off.',
  },
  {
    code: 'report',
    icon: 'newspaper-outline',
    promise: 'Start the day with a plan',
    title: 'The full morning report',
    detail: 'The tide story, what’s biting and what to throw.',
  },
  {
    code: 'species',
    icon: 'camera-outline',
    promise: 'Name your catch from a photo',
    title: 'Species from a photo',
    detail: 'Get the three likeliest species, and confirm with a tap.',
  },
  {
    code: 'personal',
    icon: 'trending-up-outline',
    promise: 'Let your log tune the forecast',
    title: 'Scores that learn from you',
    detail: 'Hours like the ones you catch fish in score higher.',
  },
];

/** @param {{ first: object }} props - the feature to lead with */
const ProFeatures = ({ first }) => {
  const styles = useStyles();
  const ordered = [first, ...PRO_FEATURES.filter((feature) => feature !== first)];
  return (
    <Card>
      {ordered.map(({ code, icon, title, detail }) => (
        <ListRow
          key={code}
          title={title}
          detail={detail}
          leading={
            <View style={styles.disc}>
              <Icon name={icon} size={22} tone="link" />
            </View>
          }
        />
      ))}
    </Card>
  );
};

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 21,
    backgroundColor: colors.highlight,
  },
}));

export default ProFeatures;
