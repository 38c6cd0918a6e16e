import { distanceM, METERS_PER_MILE } from '@grassline/rules/geometry';
import { rankSpots, SPOT_TYPES } from '@grassline/rules/spots';
import { countOf, joinFacts } from '@grassline/rules/wording';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import SpotRow from '../../components/places/SpotRow.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Type from '../../components/ui/Type.jsx';
import { SPACE } from '../../config/theme.js';
import { describeSpan } from '../../wording/timeWords.js';
import DirectorySheet from './directory-sheet.jsx';
import ListChips from './list-chips.jsx';
import { useShownView } from './shownView.js';

const keyOf = ({ spot }) => spot.id;

/** Every spot on the chart: the ranked ones, then the grey ones by name. */
const listSpots = (spotSet, view) => {
  const spots = spotSet.entries.map(({ spot }) => spot);
  const ranked = view ? rankSpots(spots, view) : [];
  const rankedIds = new Set(ranked.map(keyOf));
  const grey = spots
    .filter(({ id }) => !rankedIds.has(id))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map((spot) => ({ spot, score: null, shelter: null }));
  return [...ranked, ...grey];
};

const whyEmpty = (everySpot) => {
  if (everySpot.length === 0) return 'No spots match these filters.';
  return everySpot.some(({ shelter }) => shelter !== null)
    ? 'None of these spots is out of this wind. Try another hour or type.'
    : 'The wind is unknown, so shelter cannot be judged.';
};

const Ranking = memo(function Ranking({ view, onClose, ...props }) {
  const { forecast, region, spots, types, position, onOpen } = props;
  const [wantsShelter, setWantsShelter] = useState(false);
  const [isDirectoryOpen, setIsDirectoryOpen] = useState(false);
  const everySpot = useMemo(() => listSpots(spots, view), [spots, view]);
  const isScored = Boolean(forecast && view);
  const entries =
    wantsShelter && isScored
      ? everySpot.filter(({ shelter }) => shelter === 'sheltered')
      : everySpot;
  const kind = types.length === 1 ? SPOT_TYPES[types[0]].plural.toLowerCase() : 'spots';

  const drawRow = ({ item }) => (
    <SpotRow
      entry={item}
      distanceMiles={position && distanceM(position, item.spot) / METERS_PER_MILE}
      onPress={() => onOpen({ kind: 'spot', place: item.spot })}
    />
  );
  const chips = (
    <ListChips
      forecast={forecast}
      spots={spots}
      view={view}
      wantsShelter={wantsShelter}
      onWantShelter={setWantsShelter}
    />
  );

  return (
    <>
      <View style={styles.head}>
        <View style={styles.fill}>
          <Type variant="cardTitle" isHeading maxFontSizeMultiplier={1.3}>
            {isScored ? `Best ${kind}` : `All ${kind}`}
          </Type>
          <Type variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {joinFacts([countOf(entries.length, 'spot'), view && describeSpan(view)])}
          </Type>
        </View>
        <IconButton
          icon="trail-sign-outline"
          label="Stations, launches, reefs and closed water"
          onPress={() => setIsDirectoryOpen(true)}
        />
        {onClose && <IconButton icon="close" label="Close the list" onPress={onClose} />}
      </View>
      <FlatList
        data={entries}
        keyExtractor={keyOf}
        renderItem={drawRow}
        windowSize={3}
        ListHeaderComponent={isScored ? chips : null}
        ListEmptyComponent={<Notice text={whyEmpty(everySpot)} />}
        contentContainerStyle={styles.rows}
      />
      {isDirectoryOpen && (
        <DirectorySheet region={region} onClose={() => setIsDirectoryOpen(false)} />
      )}
    </>
  );
});

/**
 * The chart's spots, best first for the shown hour. It is also the chart for a screen reader.
 *
 * @param {object} props
 * @param {object | null} props.forecast
 * @param {string} props.region
 * @param {object} props.spots - the chart's spot set
 * @param {string[]} props.types - the type filter
 * @param {{ lat: number, lon: number } | null} props.position - adds distances
 * @param {(found: { kind: string, place: object }) => void} props.onOpen
 * @param {() => void} [props.onClose]
 */
const RankedList = (props) => {
  // The list trails the finger, so that sorting it never holds up the chart.
  const view = useDeferredValue(useShownView(props.forecast));
  return (
    <View role="region" aria-label="Ranked spots" style={styles.fill}>
      <Ranking view={view} {...props} />
    </View>
  );
};

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingLeft: SPACE.md,
  },
  fill: { flex: 1 },
  rows: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});

export default memo(RankedList);
