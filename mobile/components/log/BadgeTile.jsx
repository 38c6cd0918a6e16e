import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { describeDate } from '../../wording/timeWords.js';
import BadgeArt from '../art/BadgeArt.jsx';
import Card from '../ui/Card.jsx';
import FillBar from '../ui/FillBar.jsx';
import Type from '../ui/Type.jsx';

/** @param {{ badge: object, earnedAt?: string }} props - `badge` is one of `badgeProgress` */
const BadgeTile = ({ badge: { code, title, rule, goal, progress }, earnedAt }) => {
  const toGo = progress < goal ? `${progress} of ${goal}` : 'Yours at the next sync';
  const standing = earnedAt ? `Earned ${describeDate(earnedAt)}` : toGo;
  return (
    <Card
      accessible
      role="listitem"
      aria-label={`${title}: ${standing}. ${rule}`}
      style={styles.tile}
    >
      <BadgeArt code={code} sizePt={88} isEarned={Boolean(earnedAt)} />
      <View style={styles.words}>
        <Type variant="strong" isCentered>
          {title}
        </Type>
        <Type variant="detail" tone="muted" isCentered>
          {rule}
        </Type>
      </View>
      {!earnedAt && <FillBar share={progress / goal} style={styles.bar} />}
      <Type variant="tag" tone={earnedAt ? 'success' : 'muted'} isCentered>
        {standing}
      </Type>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', padding: SPACE.md },
  words: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
  bar: { alignSelf: 'stretch' },
});

export default BadgeTile;
