import { leadersOf, sampleSizeOf } from '@grassline/rules/patterns';
import { catchCount } from '../../wording/logWords.js';
import Card from '../ui/Card.jsx';
import Type from '../ui/Type.jsx';

const findingOf = (tally, phraseOf) => {
  const [first, second] = leadersOf(tally).map(({ key }) => phraseOf(key));
  if (!first) return 'Too few catches to tell yet.';
  return second ? `You catch about as many ${first} as ${second}.` : `You catch most ${first}.`;
};

/**
 * One of an angler's patterns: what leads, out of how many catches, over a plot of them all.
 *
 * @param {object} props
 * @param {import('@grassline/rules/patterns').Tally} props.tally
 * @param {(key: any) => string} props.phraseOf - completes "You catch most", as in `on a rising tide`
 * @param {string} [props.emptyHint] - says how to get a first figure
 */
const TallyCard = ({ title, tally, phraseOf, emptyHint, children }) => {
  const sampleSize = sampleSizeOf(tally);
  return (
    <Card
      title={title}
      aside={
        <Type variant="detail" tone="muted">
          {catchCount(sampleSize)}
        </Type>
      }
    >
      <Type>{sampleSize > 0 ? findingOf(tally, phraseOf) : emptyHint}</Type>
      {sampleSize > 0 && children}
    </Card>
  );
};

export default TallyCard;
