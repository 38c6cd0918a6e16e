import launches from '@grassline/chart/snapshot/launches.json' with { type: 'json' };
import { tideTable } from '@grassline/chart/stations.js';
import { matchesFilters } from '@grassline/rules/spots';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createSpotSet } from '../../components/chart/plan/spotSet.js';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { regionAtlases } from '../../services/atlases.js';
import { baseChart, habitatChart } from '../../services/chartData.js';
import { selectCatches, selectHomeSpotIds } from '../../store/logbook/index.js';

// A lazy value that already holds nothing, and so never loads.
const NOT_WANTED = { current: undefined };

const launchesOf = (kind) => launches.filter((launch) => launch.kind === kind);

const marksOf = (placesByKind) =>
  Object.entries(placesByKind).flatMap(([kind, places]) =>
    (places || []).map((place) => ({ kind, place })),
  );

/**
 * Gathers what the Chart tab draws, loading the habitat only once one of its layers is on.
 * @returns {{ atlas: object | null, spots: object, homeFeatures: object[], content: object | null }}
 */
export const useChartContent = ({ region, filters, layers, position }) => {
  const wants = (...names) => names.some((name) => layers.includes(name));
  const base = useLazyValue(baseChart);
  const atlas = useLazyValue(regionAtlases[region]);
  const habitat = useLazyValue(wants('seagrass', 'oysters', 'reefs') ? habitatChart : NOT_WANTED);
  const catches = useSelector((state) => wants('catches') && selectCatches(state));
  const homeSpotIds = useSelector(selectHomeSpotIds);

  const spots = useMemo(
    () =>
      createSpotSet(
        atlas?.features.filter(({ properties }) => matchesFilters(properties, filters)) ?? [],
      ),
    [atlas, filters],
  );
  const homeFeatures = useMemo(
    () => homeSpotIds.map((spotId) => atlas?.feature(spotId)).filter(Boolean),
    [atlas, homeSpotIds],
  );

  const content = useMemo(() => {
    if (!base) return null;
    const isOn = (layer) => layers.includes(layer);
    const ownMarks = marksOf({
      home: homeFeatures.map(({ properties }) => properties),
      catch: catches,
    });
    const layerMarks = marksOf({
      station: isOn('stations') && tideTable.stations,
      ramp: isOn('ramps') && launchesOf('ramp'),
      reef: isOn('reefs') && habitat?.reefs,
      paddle: isOn('paddle') && launchesOf('paddle'),
      // Last, so that it does not crowd out the ramp that the angler is standing on.
      me: position && [position],
    });
    return {
      ...base,
      spots,
      marks: [...ownMarks, ...base.marks, ...layerMarks],
      seagrass: isOn('seagrass') ? habitat : null,
      oysters: isOn('oysters') ? habitat : null,
    };
  }, [base, spots, layers, habitat, catches, homeFeatures, position]);

  return { atlas, spots, homeFeatures, content };
};
