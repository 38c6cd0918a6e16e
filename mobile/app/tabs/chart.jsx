import { unproject } from '@grassline/chart/drawing.js';
import { nearestTo } from '@grassline/rules/geometry';
import { regionAt, REGIONS } from '@grassline/rules/regions';
import { countOf } from '@grassline/rules/wording';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import ChartCanvas from '../../components/chart/ChartCanvas.jsx';
import ChartFrame from '../../components/chart/ChartFrame.jsx';
import ChartLegend from '../../components/chart/ChartLegend.jsx';
import { isClose } from '../../components/chart/plan/camera.js';
import { focusAround } from '../../components/chart/plan/focus.js';
import { pickAt } from '../../components/chart/plan/picking.js';
import TitleBar from '../../components/ui/TitleBar.jsx';
import { useForecast } from '../../hooks/useForecast.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { selectChosenDate, selectChosenSlotMs } from '../../store/forecast/index.js';
import { selectLayers, selectRegion } from '../../store/preferences.js';
import ChartButtons from '../chart/chart-buttons.jsx';
import { ListPanel, NextRegionChip } from '../chart/chart-foot.jsx';
import ChartNotices from '../chart/chart-notices.jsx';
import ChartTitle from '../chart/chart-title.jsx';
import FilterChips from '../chart/filter-chips.jsx';
import FilterSheet from '../chart/filter-sheet.jsx';
import HourDock from '../chart/hour-dock.jsx';
import PlaceSheet from '../chart/place-sheet.jsx';
import RankedList from '../chart/ranked-list.jsx';
import ScoredSpots from '../chart/scored-spots.jsx';
import { shownView } from '../chart/shownView.js';
import { useChartContent } from '../chart/useChartContent.js';
import { useChartFocus } from '../chart/useChartFocus.js';
import { useMyLocation } from '../chart/useMyLocation.js';
import { usePlaceOpener } from '../chart/usePlaceOpener.js';
import { NO_KINDS, useSpotFilters } from '../chart/useSpotFilters.js';

const WIDE_PT = 860;
const SHORT_PT = 700;

/** The region and the spot at the middle of the chart. */
const useMiddle = (camera, atlas) =>
  useMemo(() => {
    if (!camera || !atlas) return null;
    const position = unproject(camera);
    return {
      region: regionAt(position),
      spotId: nearestTo(position, atlas.spots).id,
      isClose: isClose(camera),
    };
  }, [camera, atlas]);

/** The Chart tab. It never reads the chosen hour, so a scrub renders only the parts that do. */
const ChartTab = () => {
  const styles = useStyles();
  const store = useStore();
  const { width, height } = useWindowDimensions();
  const region = useSelector(selectRegion);
  const layers = useSelector(selectLayers);
  const date = useSelector(selectChosenDate);
  const standing = useForecast(region, date);
  const { forecast } = standing;

  const [filters, changeFilters] = useSpotFilters();
  const location = useMyLocation();
  const { position } = location;
  const { atlas, spots, homeFeatures, content } = useChartContent({
    region,
    filters,
    layers,
    position,
  });
  const spotCount = spots.entries.length;

  const chartRef = useRef(null);
  const [focus, visit] = useChartFocus(region, homeFeatures);
  const [rest, setRest] = useState({});
  const middle = useMiddle(rest.camera, atlas);
  const isNextDoor = rest.focus === focus && middle !== null && middle.region !== region;
  const opener = usePlaceOpener();

  const isWide = width >= WIDE_PT;
  const isShort = height < SHORT_PT;
  const [wantsList, setWantsList] = useState(false);
  const openList = useCallback(() => setWantsList(true), []);
  const closeList = useCallback(() => setWantsList(false), []);
  const isListOverChart = wantsList && !isWide;
  const list = { forecast, region, spots, types: filters.types, position, onOpen: opener.open };

  const openTapped = ({ plan, point }) => {
    const view = shownView(forecast, selectChosenSlotMs(store.getState()));
    const found = pickAt(plan, point, { view, closedWaterAt: content.closedWaterAt });
    if (found) opener.open(found);
  };
  const goToMyLocation = async () => {
    const found = await location.find();
    if (found) visit(regionAt(found), focusAround(found));
  };

  const top = (
    <>
      <FilterChips filters={filters} onChange={changeFilters} onSearch={openList} />
      {!(isListOverChart && isShort) && (
        <ChartNotices
          region={region}
          standing={standing}
          location={location}
          onClearFilters={atlas && spotCount === 0 ? () => changeFilters(NO_KINDS) : null}
        />
      )}
    </>
  );
  const buttons = !isListOverChart && (
    <ChartButtons
      chartRef={chartRef}
      layers={layers}
      region={region}
      onOpenList={isWide ? null : openList}
      onLocate={goToMyLocation}
    />
  );
  const bottom = (
    <>
      {isNextDoor && !isListOverChart && <NextRegionChip region={middle.region} onVisit={visit} />}
      {isListOverChart ? (
        <ListPanel {...list} onClose={closeList} />
      ) : (
        <ChartLegend
          layers={layers}
          region={region}
          mPerPt={rest.camera?.mPerPt}
          isBrief={isShort}
        />
      )}
      <HourDock date={date} forecast={forecast} spots={spots} middle={middle} />
    </>
  );

  return (
    <View style={styles.screen}>
      <TitleBar
        title={<ChartTitle region={region} standing={standing} />}
        actions={<FilterSheet filters={filters} spotCount={spotCount} onChange={changeFilters} />}
      />
      <View style={styles.body}>
        <ChartFrame top={top} buttons={buttons} bottom={bottom}>
          {(insets) => (
            <ChartCanvas
              ref={chartRef}
              content={content}
              focus={focus}
              insets={insets}
              label={`Chart of ${REGIONS[region].name} with ${countOf(spotCount, 'spot')}, which Best spots lists`}
              onTap={openTapped}
              onRest={(camera) => setRest({ camera, focus })}
            >
              <ScoredSpots forecast={forecast} />
            </ChartCanvas>
          )}
        </ChartFrame>
        {isWide && <View style={styles.side}>{atlas && <RankedList {...list} />}</View>}
      </View>
      <PlaceSheet opener={opener} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1 },
  body: { flex: 1, flexDirection: 'row', backgroundColor: colors.water },
  side: {
    width: 380,
    borderLeftWidth: 1,
    borderLeftColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));

export default ChartTab;
