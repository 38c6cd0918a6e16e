import { SPOT_TYPES } from '@grassline/rules/spots';
import { formatDate, formatHour, slotStartOf } from '@grassline/rules/time';
import { joinFacts } from '@grassline/rules/wording';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ConditionsCard from '../../components/places/ConditionsCard.jsx';
import PlacePage from '../../components/places/PlacePage.jsx';
import SpotWarnings from '../../components/places/SpotWarnings.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import LockedCard from '../../components/ui/LockedCard.jsx';
import Page from '../../components/ui/Page.jsx';
import ScoreBadge from '../../components/ui/ScoreBadge.jsx';
import Type from '../../components/ui/Type.jsx';
import { useForecast } from '../../hooks/useForecast.js';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { coastAtlas, regionAtlases } from '../../services/atlases.js';
import { withZone } from '../../services/device/zone.js';
import { sameHourOn, selectChosenDate, selectChosenSlotMs } from '../../store/forecast/index.js';
import { selectCurrentSlotMs, selectToday } from '../../store/lifecycle.js';
import { selectRegion } from '../../store/preferences.js';
import { selectHasPro } from '../../store/session/index.js';
import { accessName } from '../../wording/spotWords.js';
import AdvisoryBanners from '../shared/advisory-banners.jsx';
import { LastUpdated, StandingNotice } from '../shared/forecast-standing.jsx';
import SpotActions from './spot-actions.jsx';
import SpotFigures from './spot-figures.jsx';
import SpotGuide from './spot-guide.jsx';
import SpotHours from './spot-hours.jsx';
import UnknownPlace from './unknown-place.jsx';

const factsOf = (spot) =>
  joinFacts([
    accessName(spot),
    SPOT_TYPES[spot.type].name,
    spot.grass_pct > 0 && `${spot.grass_pct}% seagrass`,
  ]);

/** `6 PM`, or `Sat 6 PM` on another day. */
const describeHour = (slotMs, date, today) => {
  const hour = withZone(formatHour(slotMs), slotMs);
  return date === today ? hour : `${formatDate(date, 'shortWeekday')} ${hour}`;
};

/** The Chart's hour, until one is picked here. That leaves the Chart behind it undisturbed. */
const useShownSlot = (date, openingMs) => {
  const chartSlotMs = useSelector(selectChosenSlotMs);
  const hasPro = useSelector(selectHasPro);
  const [pickedMs, pick] = useState(openingMs);
  return [hasPro && pickedMs ? sameHourOn(date, pickedMs) : chartSlotMs, pick];
};

const KnownSpot = ({ spot, openingMs, navigation }) => {
  const hasPro = useSelector(selectHasPro);
  const today = useSelector(selectToday);
  const currentSlotMs = useSelector(selectCurrentSlotMs);
  const date = useSelector(selectChosenDate);
  const [slotMs, pickSlot] = useShownSlot(date, openingMs);
  const { forecast, ...standing } = useForecast(spot.region, date);

  const view = forecast?.viewAt(slotMs);
  const score = view?.scoreOf(spot.id) ?? null;
  const window = useMemo(() => forecast?.windowOf(spot.id) ?? null, [forecast, spot]);
  const hour = slotMs === currentSlotMs ? null : describeHour(slotMs, date, today);

  return (
    <PlacePage
      chart={{ spotId: spot.id, view }}
      name={spot.name}
      icon={spot.shore_access ? 'walk-outline' : 'boat-outline'}
      facts={factsOf(spot)}
      aside={
        <View style={styles.score}>
          <ScoreBadge score={score} sizePt={52} />
          <Type variant="tag" tone="muted">
            {hour ?? 'Now'}
          </Type>
        </View>
      }
      footer={<SpotActions spotId={spot.id} />}
      onBack={navigation.goBack}
    >
      <AdvisoryBanners region={spot.region} isCompact />
      <SpotWarnings spot={spot} date={date} />
      <StandingNotice standing={standing} />
      <SpotFigures spot={spot} date={date} window={window} slotMs={slotMs} onPickSlot={pickSlot} />
      {hasPro && (
        <SpotHours
          spot={spot}
          date={date}
          forecast={forecast}
          window={window}
          slotMs={slotMs}
          onSelect={pickSlot}
        />
      )}
      {score !== null && (
        <ConditionsCard
          title={hour ? `At ${hour}` : 'This hour'}
          spot={spot}
          view={view}
          isSample={standing.isSample}
        />
      )}
      {!hasPro && (
        <LockedCard
          title="Hour by hour"
          text="This spot’s score for every hour of the next seven days, with the tide, wind and moon behind each one."
          onUnlock={() => navigation.navigate('Paywall', { feature: 'hours' })}
        />
      )}
      <SpotGuide spot={spot} date={date} window={window} />
      <LastUpdated standing={standing} />
    </PlacePage>
  );
};

/** Its params are `spotId` and, to open on an hour other than the Chart's, `slotMs`. */
const SpotDetail = ({ route: { params }, navigation }) => {
  // Most spots that are opened lie in the angler's own region, which is already loaded.
  const ownAtlas = regionAtlases[useSelector(selectRegion)];
  const isElsewhere = useLazyValue(ownAtlas)?.spot(params.spotId) === null;
  const atlas = useLazyValue(isElsewhere ? coastAtlas : ownAtlas);

  if (!atlas) {
    return (
      <Page title="Spot" onBack={navigation.goBack}>
        <LoadingState label="Opening the chart…" />
      </Page>
    );
  }
  const spot = atlas.spot(params.spotId);
  if (!spot) return <UnknownPlace kind="Spot" />;

  // A link's `slotMs` is text, and one that names no instant comes out as NaN.
  const openingMs = slotStartOf(new Date(Number(params.slotMs)).getTime());
  return <KnownSpot key={spot.id} spot={spot} openingMs={openingMs} navigation={navigation} />;
};

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: 2, minWidth: 52 },
});

export default SpotDetail;
