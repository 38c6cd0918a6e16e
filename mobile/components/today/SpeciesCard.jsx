import { isPeaking, speciesName } from '@grassline/rules/species';
import { joinFacts, SEASON_NOTICE, STATE_RULES_URL } from '@grassline/rules/wording';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Card from '../ui/Card.jsx';
import Chip from '../ui/Chip.jsx';
import ChipRow from '../ui/ChipRow.jsx';
import Story from '../ui/Story.jsx';
import Type from '../ui/Type.jsx';
import WebLink from '../ui/WebLink.jsx';

/** @param {{ codes: string[], month: number, story?: string }} props - the species usually biting */
const SpeciesCard = ({ codes, month, story }) => (
  <Card title="Usually biting now">
    <Story text={story} />
    <ChipRow style={styles.chips}>
      {codes.map((code) => (
        <Chip key={code} label={joinFacts([speciesName(code), isPeaking(code, month) && 'peak'])} />
      ))}
    </ChipRow>
    <Type variant="detail" tone="muted">
      {SEASON_NOTICE}
    </Type>
    <WebLink label="Check Florida’s rules" url={STATE_RULES_URL} style={styles.link} />
  </Card>
);

const styles = StyleSheet.create({
  chips: { rowGap: SPACE.sm },
  link: { marginTop: -SPACE.lg, marginBottom: -SPACE.md },
});

export default SpeciesCard;
