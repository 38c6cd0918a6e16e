import { countOf } from '@grassline/rules/wording';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../components/ui/Chip.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { selectSyncState, selectUnsentCount, syncNow } from '../../store/logbook/index.js';

const STANDINGS = {
  idle: { icon: 'cloud-done-outline', label: 'Synced' },
  sending: { icon: 'sync-outline', label: 'Syncing…' },
  offline: { icon: 'cloud-offline-outline', label: 'Offline' },
  failed: { icon: 'alert-circle-outline', label: 'Sync failed' },
};

/** Says how many writes are waiting, and opens the reason with a way to try now. */
const SyncChip = () => {
  const dispatch = useDispatch();
  const unsent = useSelector(selectUnsentCount);
  const { status, message } = useSelector(selectSyncState);
  const [isOpen, setIsOpen] = useState(false);
  const { attempt, busyWith } = useAttempt();
  const tryNow = () => attempt('sync', () => dispatch(syncNow()));

  return (
    <>
      <Chip
        {...(unsent > 0
          ? { icon: 'cloud-upload-outline', label: `${unsent} waiting to sync` }
          : STANDINGS[status])}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Sync"
        onClose={() => setIsOpen(false)}
        footer={
          <TapButton icon="sync" label="Sync now" isBusy={busyWith !== null} onPress={tryNow} />
        }
      >
        <Type>
          {unsent > 0
            ? `Saved on this phone, still to send: ${countOf(unsent, 'change')}. Grassline keeps trying whenever there is signal.`
            : 'Everything that you logged on this phone has reached your account.'}
        </Type>
        {message && <Notice kind="warning" text={message} />}
      </Sheet>
    </>
  );
};

export default SyncChip;
