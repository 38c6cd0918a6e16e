import { FlatList, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ADD_BUTTON_ROOM_PT } from '../../components/ui/AddButton.jsx';
import { COLUMN, SPACE } from '../../config/theme.js';
import { syncNow } from '../../store/logbook/index.js';

/** A FlatList under an add button. Pulling it down syncs, and the title bar shows how that goes. */
const RecordList = (props) => {
  const dispatch = useDispatch();
  return (
    <FlatList
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      windowSize={7}
      refreshing={false}
      onRefresh={() => dispatch(syncNow())}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    ...COLUMN,
    flexGrow: 1,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: ADD_BUTTON_ROOM_PT,
  },
});

export default RecordList;
