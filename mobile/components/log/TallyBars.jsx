import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { catchCount } from '../../wording/logWords.js';
import FillBar from '../ui/FillBar.jsx';
import Type from '../ui/Type.jsx';

/**
 * @param {object} props
 * @param {import('@grassline/rules/patterns').Tally} props.tally
 * @param {(key: any) => string} props.nameOf
 * @param {(key: any) => React.ReactNode} [props.pictureOf]
 */
const TallyBars = ({ tally, nameOf, pictureOf }) => {
  const most = Math.max(...tally.map(({ count }) => count));
  return tally.map(({ key, count }) => (
    <View
      key={key}
      accessible
      role="img"
      aria-label={`${nameOf(key)}: ${catchCount(count)}`}
      style={styles.row}
    >
      {pictureOf?.(key)}
      <View style={styles.plot}>
        <View style={styles.row}>
          <Type variant="label" numberOfLines={1} style={styles.name}>
            {nameOf(key)}
          </Type>
          <Type variant="label">{count.toLocaleString('en-US')}</Type>
        </View>
        <FillBar share={count / most} />
      </View>
    </View>
  ));
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  plot: { flex: 1, gap: 3, paddingBottom: 2 },
  name: { flex: 1 },
});

export default TallyBars;
