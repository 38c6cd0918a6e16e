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
    detail: 'Scrub the day and see why it scores',
  },
  {
    code: 'week',
    icon: 'calendar-outline',
    promise: 'Pick the week’s best day',
    title: 'Seven days ahead',
    detail: 'Know which day to take off',
  },
  {
    code: 'report',
    icon: 'newspaper-outline',
    promise: 'Start the day with a plan',
    title: 'The full morning report',
    detail: 'The tide story and what to throw',
  },
  {
    code: 'species',
    icon: 'camera-outline',
    promise: 'Name your catch from a photo',
    title: 'Species from a photo',
    detail: 'Snap your fish, then confirm with a tap',
  },
  {
    code: 'personal',
    icon: 'trending-up-outline',
    promise: 'Let your log tune the forecast',
    title: 'Scores that learn from you',
    detail: 'Tuned to the tides that you catch on',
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
