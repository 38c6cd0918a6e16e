import { StyleSheet, Text, View } from 'react-native';
import { bandOf } from '../../config/scoreBands.js';
import { FONTS } from '../../config/theme.js';

/** @param {{ score: number | null, sizePt?: number }} props - a null score is a grey dash */
const ScoreBadge = ({ score, sizePt = 40 }) => {
  const { fill, ink } = bandOf(score);
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No score' : `Score ${score}`}
      style={[
        styles.badge,
        { width: sizePt, height: sizePt, borderRadius: sizePt / 4.5, backgroundColor: fill },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.number, { color: ink, fontSize: sizePt * 0.46 }]}
      >
        {score ?? '–'}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  number: { fontFamily: FONTS.bold },
});

export default ScoreBadge;
