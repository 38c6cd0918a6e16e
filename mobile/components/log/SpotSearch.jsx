import { deburr } from 'es-toolkit/string/deburr';
import { useState } from 'react';
import ChoiceRow from '../ui/ChoiceRow.jsx';
import TextField from '../ui/TextField.jsx';
import Type from '../ui/Type.jsx';

const MOST_SHOWN = 25;

// Nobody types the apostrophe of John's Pass or the stop of St. Pete.
const plain = (text) => deburr(text).toLowerCase().replace(/['’.]/g, '');

/**
 * Spots to choose from, narrowed by typing. Its children come before the first of them.
 * @param {{ spots: object[], rowOf: (spot: object) => object }} props - `rowOf` gives a ChoiceRow's props
 */
const SpotSearch = ({ spots, rowOf, children }) => {
  const [typed, setTyped] = useState('');
  const words = plain(typed).split(/\s+/);
  const holdsWords = (name) => words.every((word) => name.includes(word));
  const found = spots.filter(({ name }) => holdsWords(plain(name)));
  return (
    <>
      <TextField
        label="Find a spot"
        icon="search"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {children}
      {found.slice(0, MOST_SHOWN).map((spot) => (
        <ChoiceRow key={spot.id} title={spot.name} {...rowOf(spot)} />
      ))}
      {found.length === 0 && typed !== '' && <Type tone="muted">No spot here has that name.</Type>}
      {found.length > MOST_SHOWN && <Type tone="muted">Type a name to find the rest.</Type>}
    </>
  );
};

export default SpotSearch;
