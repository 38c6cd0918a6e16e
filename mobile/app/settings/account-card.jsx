import { countOf } from '@grassline/rules/wording';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import FailureNotice from '../../components/ui/FailureNotice.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import TaskRow from '../../components/ui/TaskRow.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { sharing } from '../../services/device/sharing.js';
import { selectUnsentCount } from '../../store/logbook/index.js';
import { logOut } from '../../store/session/index.js';
import { buildExport } from '../../store/session/leaving.js';

const ExportRow = () => {
  const dispatch = useDispatch();
  const [wasPhoneOnly, setWasPhoneOnly] = useState(false);
  const { attempt, busyWith, error } = useAttempt();
  const exportData = async () => {
    setWasPhoneOnly(false);
    const { name, bytes, isPhoneOnly } = await dispatch(buildExport());
    await sharing.shareZip(name, bytes);
    setWasPhoneOnly(isPhoneOnly);
  };
  return (
    <>
      <TaskRow
        icon="download-outline"
        title="Export data"
        detail="Spreadsheet, waypoints and photos"
        isBusy={busyWith !== null}
        onPress={() => attempt('export', exportData)}
      />
      <FailureNotice error={error} />
      {wasPhoneOnly && (
        <Notice
          role="alert"
          kind="warning"
          text="With no signal, that export holds only what is on this phone."
        />
      )}
    </>
  );
};

const LogOutRow = () => {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const [isAsking, setIsAsking] = useState(false);
  const leave = () => {
    dispatch(logOut());
    sharing.clear();
  };
  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsAsking(true)} />
      <Dialog
        isOpen={isAsking}
        title="Sign out?"
        text="You’ll need a connection to sign in again."
        confirm={{ label: 'Sign out', variant: 'danger', onPress: leave }}
        onClose={() => setIsAsking(false)}
      >
        {unsentCount > 0 && (
          <Notice
            kind="warning"
            lead={`${countOf(unsentCount, 'change')} not sent yet.`}
            text="Unsent work stays hidden on this phone until you sign in here again."
          />
        )}
      </Dialog>
    </>
  );
};

const AccountCard = ({ user }) => {
  const { navigate } = useNavigation();
  return (
    <Card title="Account">
      <ExportRow />
      <ListRow
        icon="key-outline"
        title={user.has_password ? 'Change password' : 'Set a password'}
        onPress={() => navigate('NewPassword')}
      />
      <LogOutRow />
      <ListRow
        icon="trash-outline"
        title="Delete account"
        tone="error"
        onPress={() => navigate('DeleteAccount')}
      />
    </Card>
  );
};

export default AccountCard;
