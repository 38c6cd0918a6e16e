import { filterCatches } from '@grassline/rules/patterns';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import FlatScene from '../../../components/art/FlatScene.jsx';
import SameAgainButton from '../../../components/log/SameAgainButton.jsx';
import AddButton from '../../../components/ui/AddButton.jsx';
import EmptyState from '../../../components/ui/EmptyState.jsx';
import Page from '../../../components/ui/Page.jsx';
import TapButton from '../../../components/ui/TapButton.jsx';
import { useSpotsAtHand } from '../../../hooks/useSpotsAtHand.js';
import { themedStyles } from '../../../hooks/useTheme.js';
import { selectCatches } from '../../../store/logbook/index.js';
import { catchCount } from '../../../wording/logWords.js';
import EmptySection from '../empty-section.jsx';
import { useAddAction } from '../useAddAction.js';
import CatchFilters from './catch-filters.jsx';
import CatchList from './catch-list.jsx';
import LogNotices from './log-notices.jsx';

/** Species and spot are the route's, so that other screens can open the Log filtered. */
const FilteredCatches = ({ catches }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { species, spotId } = useRoute().params ?? {};
  const [dates, setDates] = useState();
  const atlas = useSpotsAtHand();
  const filters = useMemo(() => ({ species, spotId, dates }), [species, spotId, dates]);
  const shown = useMemo(() => filterCatches(catches, filters), [catches, filters]);

  const change = (changed) => {
    const { dates: nextDates, ...params } = { ...filters, ...changed };
    setDates(nextDates);
    navigation.setParams(params);
  };
  const total = catchCount(catches.length);

  return (
    <>
      <View style={styles.filters}>
        <CatchFilters catches={catches} atlas={atlas} filters={filters} onChange={change} />
      </View>
      {/* A new filter or a new fish starts the list again from the top. */}
      <CatchList
        key={JSON.stringify([filters, catches[0].id])}
        catches={shown}
        atlas={atlas}
        summary={shown === catches ? total : `${shown.length.toLocaleString('en-US')} of ${total}`}
        empty={
          <EmptyState
            icon="funnel-outline"
            title="No catches match"
            hint="Try another species, spot or date."
          >
            <TapButton
              variant="outline"
              isPill
              label="Clear filters"
              onPress={() => change({ species: undefined, spotId: undefined, dates: undefined })}
            />
          </EmptyState>
        }
      />
    </>
  );
};

const CatchesSection = () => {
  const navigation = useNavigation();
  const catches = useSelector(selectCatches);
  const [latest] = catches;
  const action = useAddAction('catches', 'Log a catch');

  if (!latest) {
    return (
      <Page>
        <LogNotices />
        <EmptySection
          picture={<FlatScene />}
          title="No catches yet"
          hint="Log a fish in three taps, with or without signal. The tide, wind and moon are filled in for you."
          action={action}
        />
      </Page>
    );
  }
  return (
    <>
      <FilteredCatches catches={catches} />
      <AddButton {...action}>
        <SameAgainButton
          species={latest.species}
          onPress={() => navigation.navigate('CatchEditor', { likeId: latest.id })}
        />
      </AddButton>
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  filters: {
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));

export default CatchesSection;
