import { filterCatches, overallBiasOf, patternsOf, tallyOf } from '@grassline/rules/patterns';
import { explainWeight } from '@grassline/rules/scoring';
import { moonPhaseName } from '@grassline/rules/sky';
import { speciesName } from '@grassline/rules/species';
import { TIDE_PHASE_NAMES } from '@grassline/rules/wording';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import FishPlate from '../../components/art/FishPlate.jsx';
import HourColumns from '../../components/log/HourColumns.jsx';
import TallyBars from '../../components/log/TallyBars.jsx';
import TallyCard from '../../components/log/TallyCard.jsx';
import MoonDisc from '../../components/sky/MoonDisc.jsx';
import Card from '../../components/ui/Card.jsx';
import Chip from '../../components/ui/Chip.jsx';
import Icon from '../../components/ui/Icon.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import LockedCard from '../../components/ui/LockedCard.jsx';
import Page from '../../components/ui/Page.jsx';
import Type from '../../components/ui/Type.jsx';
import { SPACE } from '../../config/theme.js';
import { selectCatches, selectGear } from '../../store/logbook/index.js';
import { selectPersonalBests } from '../../store/logViews.js';
import { selectHasPro } from '../../store/session/index.js';
import { formatInches, hourName, TIDE_ICONS } from '../../wording/logWords.js';
import { describeDate } from '../../wording/timeWords.js';
import EmptySection from './empty-section.jsx';
import { useAddAction } from './useAddAction.js';

const GEAR_SHOWN = 6;
const AWAITS_CONDITIONS = 'This fills in once your catches have their conditions.';

const Tallies = ({ catches }) => {
  const { tide, hour, moon } = useMemo(() => patternsOf(catches), [catches]);
  const gearNames = new Map(useSelector(selectGear).map(({ id, name }) => [id, name]));
  const gear = tallyOf(catches, 'gear_id').filter(({ key }) => gearNames.has(key));
  return (
    <>
      <TallyCard
        title="By tide"
        tally={tide}
        phraseOf={(phase) => `on a ${TIDE_PHASE_NAMES[phase].toLowerCase()} tide`}
        emptyHint={AWAITS_CONDITIONS}
      >
        <TallyBars
          tally={tide}
          nameOf={(phase) => TIDE_PHASE_NAMES[phase]}
          pictureOf={(phase) => <Icon name={TIDE_ICONS[phase]} size={24} tone="link" />}
        />
      </TallyCard>
      <TallyCard
        title="By hour"
        tally={hour}
        phraseOf={(start) => `in the ${hourName(start)} hour`}
      >
        <HourColumns tally={hour} />
      </TallyCard>
      <TallyCard
        title="By moon"
        tally={moon}
        phraseOf={(phase) => `around the ${moonPhaseName(phase).toLowerCase()}`}
        emptyHint={AWAITS_CONDITIONS}
      >
        <TallyBars
          tally={moon}
          nameOf={moonPhaseName}
          pictureOf={(phase) => <MoonDisc phase={phase} sizePt={24} />}
        />
      </TallyCard>
      <TallyCard
        title="By gear"
        tally={gear}
        phraseOf={(id) => `on ${gearNames.get(id)}`}
        emptyHint="Choose the lure or bait when you log a catch, and see here what works."
      >
        <TallyBars tally={gear.slice(0, GEAR_SHOWN)} nameOf={(id) => gearNames.get(id)} />
      </TallyCard>
    </>
  );
};

const PersonalScores = ({ catches }) => {
  const navigation = useNavigation();
  const bias = useMemo(() => overallBiasOf(catches), [catches]);
  const title = 'Scores that learn from you';
  if (!useSelector(selectHasPro)) {
    return (
      <LockedCard
        title={title}
        text="Pro raises the hours that match the tides, moons and light that have worked for you."
        onUnlock={() => navigation.navigate('Paywall', { feature: 'personal' })}
      />
    );
  }
  return (
    <Card title={title}>
      {bias.map((row) => (
        <ListRow
          key={row.factor}
          icon="trending-up"
          title={explainWeight(row)}
          value={`+${row.weight}`}
        />
      ))}
      <Type variant="detail" tone="muted">
        {bias.length > 0
          ? 'An hour gains the largest of these that it matches. A spot with patterns of its own uses those.'
          : 'Once 3 catches share a tide, a feeding period or low light, matching hours score higher.'}
      </Type>
    </Card>
  );
};

const PersonalBests = ({ species }) => {
  const navigation = useNavigation();
  const bests = filterCatches(useSelector(selectPersonalBests), { species });
  return (
    <Card title="Personal bests">
      {bests.length === 0 && <Type tone="muted">Measure a fish to set your first.</Type>}
      {bests.map((fish) => (
        <ListRow
          key={fish.id}
          leading={<FishPlate species={fish.species} widthPt={68} />}
          title={speciesName(fish.species)}
          detail={describeDate(fish.caught_at)}
          value={formatInches(fish.length_in)}
          trailing={null}
          onPress={() => navigation.navigate('CatchDetail', { catchId: fish.id })}
        />
      ))}
    </Card>
  );
};

const Patterns = ({ catches }) => {
  const [wanted, setWanted] = useState();
  const codes = useMemo(() => tallyOf(catches, 'species').map(({ key }) => key), [catches]);
  const species = codes.find((code) => code === wanted);
  const shown = useMemo(() => filterCatches(catches, { species }), [catches, species]);
  return (
    <>
      <Type variant="eyebrow" tone="muted" isHeading>
        My patterns
      </Type>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Species"
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...codes].map((code) => (
          <Chip
            key={code ?? 'all'}
            role="radio"
            isFloating
            label={code ? speciesName(code) : 'All fish'}
            isSelected={code === species}
            onPress={() => setWanted(code)}
          />
        ))}
      </ScrollView>
      <Tallies catches={shown} />
      <Type variant="detail" tone="muted">
        These count fish, not hours fished, so they also show when you tend to go.
      </Type>
      <PersonalBests species={species} />
      <PersonalScores catches={catches} />
    </>
  );
};

const PatternsSection = () => {
  const catches = useSelector(selectCatches);
  const action = useAddAction('catches', 'Log a catch');
  return (
    <Page>
      {catches.length > 0 ? (
        <Patterns catches={catches} />
      ) : (
        <EmptySection
          icon="bar-chart-outline"
          title="No patterns yet"
          hint="Log a few fish to see which tides, hours, moons and lures work for you."
          action={action}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
  chips: { gap: SPACE.sm, paddingVertical: 2, paddingHorizontal: SPACE.lg },
});

export default PatternsSection;
