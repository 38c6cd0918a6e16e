import { leaderOf, sampleSizeOf } from '@grassline/rules/patterns';
import Card from '../ui/Card.jsx';
import Type from '../ui/Type.jsx';
import { catchCount } from './logWords.js';

/**
 * One of an angler's patterns: what leads, out of how many catches, over a plot of them all.
 *
 * @param {object} props
 * @param {import('@grassline/rules/patterns').Tally} props.tally
 * @param {(key: any) => string} props.phraseOf - completes "Best", as in `on a rising tide`
 * @param {string} [props.emptyHint] - says how to get a first figure
 */
const TallyCard = ({ title, tally, phraseOf, emptyHint, children }) => {
  const sampleSize = sampleSizeOf(tally);
  const leader = leaderOf(tally);
  const finding = leader
    ? `Best ${phraseOf(leader.key)}, with ${Math.round((100 * leader.count) / sampleSize)}% of them.`
    : 'No clear favorite yet.';
  return (
    <Card
      title={title}
      aside={
        <Type variant="detail" tone="muted">
          {catchCount(sampleSize)}
        </Type>
      }
    >
      <Type tone={leader ? 'ink' : 'muted'}>{sampleSize > 0 ? finding : emptyHint}</Type>
      {sampleSize > 0 && children}
    </Card>
  );
};

export default TallyCard;
