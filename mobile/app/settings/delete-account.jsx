import { confirmsDeletion, DELETION_WORD } from '@grassline/rules/accounts';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import FailureNotice from '../../components/ui/FailureNotice.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Page from '../../components/ui/Page.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import TextField from '../../components/ui/TextField.jsx';
import Type from '../../components/ui/Type.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { selectIsOnline } from '../../store/lifecycle.js';
import { selectCatches } from '../../store/logbook/index.js';
import { deleteAccount } from '../../store/session/leaving.js';
import { catchCount } from '../../wording/logWords.js';

const Confirmation = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [typed, setTyped] = useState('');
  const { attempt, busyWith, error } = useAttempt();
  return (
    <>
      {isOnline ? (
        <FailureNotice error={error} />
      ) : (
        <Notice icon="cloud-offline-outline" text="Deleting your account needs a connection." />
      )}
      <TextField
        label={`Type ${DELETION_WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <TapButton
        variant="danger"
        icon="trash-outline"
        label="Delete my account"
        isDisabled={!isOnline || !confirmsDeletion(typed)}
        isBusy={busyWith !== null}
        onPress={() => attempt('delete', () => dispatch(deleteAccount()))}
      />
    </>
  );
};

const DeleteAccount = ({ navigation, user }) => {
  const catches = useSelector(selectCatches);
  return (
    <Page title="Delete account" onBack={navigation.goBack} footer={<Confirmation />}>
      <Notice
        kind="warning"
        lead="This doesn’t cancel a subscription."
        text="If you pay for Pro, cancel it separately in your app store."
      />
      <Card title="What goes, for good">
        <ListRow icon="person-outline" title="Your account" detail={user.email} />
        <ListRow
          icon="fish-outline"
          title={catches.length > 0 ? catchCount(catches.length) : 'Your catch log'}
          detail="With every photo, position and note"
        />
        <ListRow
          icon="boat-outline"
          title="Everything else you saved"
          detail="Trips, boats, gear, home waters and badges"
        />
        <Type variant="detail" tone="muted">
          It leaves our server and this phone at once, and our backups within 30 days. To keep a
          copy, go back and export your data first.
        </Type>
      </Card>
    </Page>
  );
};

export default DeleteAccount;
