import Card from '../ui/Card.jsx';
import Type from '../ui/Type.jsx';

/** @param {{ text: string }} props */
const Headline = ({ text }) => (
  <Card>
    <Type variant="eyebrow" tone="link" isHeading>
      Morning report
    </Type>
    <Type variant="cardTitle">{text}</Type>
  </Card>
);

export default Headline;
