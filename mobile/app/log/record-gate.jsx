import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Page from '../../components/ui/Page.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { selectLogStatus, selectRecord, selectSyncState } from '../../store/logbook/index.js';
import { KINDS, openLog } from './kinds.js';
import UnreadLog from './unread-log.jsx';

const selectMayYetArrive = (state) => {
  const { status, syncedAtMs } = selectSyncState(state);
  return selectLogStatus(state) !== 'loaded' || (syncedAtMs === null && status === 'sending');
};

const Missing = ({ kind }) => {
  const navigation = useNavigation();
  if (useSelector(selectMayYetArrive)) return <UnreadLog />;
  return (
    <EmptyState
      icon="fish-outline"
      title={`This ${KINDS[kind].noun} is not in your log`}
      hint="It has been deleted, or has not reached this phone yet."
    >
      <TapButton label="Open the Log" onPress={() => openLog(navigation)} />
    </EmptyState>
  );
};

/**
 * Shows a screen once its record is at hand, and otherwise says why it is not.
 *
 * @param {object} props
 * @param {keyof KINDS} props.kind
 * @param {string} [props.id] - none for a new record
 * @param {boolean} [props.isForm] - keeps to the record as first seen, so that nothing that
 *   happens to the log can take away what has been typed
 * @param {(record: object | null) => React.ReactNode} props.children
 */
const RecordGate = ({ kind, id, isForm = false, children }) => {
  const navigation = useNavigation();
  const record = useSelector((state) => (id ? selectRecord(state, kind, id) : null));
  const isLoaded = useSelector((state) => selectLogStatus(state) === 'loaded');
  const isReady = isLoaded && (!id || record !== null);
  const [held, setHeld] = useState(null);
  if (isForm && isReady && !held) setHeld({ record });

  if (held) return children(held.record);
  if (isReady) return children(record);
  return (
    <Page title="Log" onBack={navigation.goBack}>
      <Missing kind={kind} />
    </Page>
  );
};

export default RecordGate;
