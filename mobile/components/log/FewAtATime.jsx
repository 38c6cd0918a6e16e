import { useState } from 'react';
import TapButton from '../ui/TapButton.jsx';

const STEP = 20;

/**
 * A list inside a card, where it cannot be virtualised, drawn a step at a time.
 * @param {{ items: any[], draw: (item: any) => React.ReactNode }} props
 */
const FewAtATime = ({ items, draw }) => {
  const [count, setCount] = useState(STEP);
  return (
    <>
      {items.slice(0, count).map(draw)}
      {items.length > count && (
        <TapButton variant="tinted" label="Show more" onPress={() => setCount(count + STEP)} />
      )}
    </>
  );
};

export default FewAtATime;
