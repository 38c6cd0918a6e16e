import { speciesName } from '@grassline/rules/species';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FishArt from '../art/FishArt.jsx';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';

/** @param {{ lureAdvice: { species: string, advice: string }[] }} props */
const LureCard = ({ lureAdvice }) => {
  const styles = useStyles();
  return (
    <Card title="What to throw">
      {lureAdvice.map(({ species, advice }) => (
        <ListRow
          key={species}
          leading={
            <View style={styles.water}>
              <FishArt species={species} widthPt={64} />
            </View>
          }
          title={speciesName(species)}
          detail={advice}
        />
      ))}
    </Card>
  );
};

const useStyles = themedStyles((colors) => ({
  water: {
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.shallows,
  },
}));

export default LureCard;
