import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Dialog from '../../components/ui/Dialog.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { deleteRecord } from '../../store/logbook/index.js';
import { KINDS } from './kinds.js';

/** @param {{ kind: keyof KINDS, id: string, onDeleted: () => void }} props */
const DeleteButton = ({ kind, id, onDeleted }) => {
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const { attempt, busyWith, error } = useAttempt();
  const { noun, deletion } = KINDS[kind];

  const remove = () =>
    attempt('delete', async () => {
      await dispatch(deleteRecord({ kind, id }));
      setIsAsking(false);
      onDeleted();
    });

  return (
    <>
      <IconButton icon="trash-outline" label={`Delete ${noun}`} onPress={() => setIsAsking(true)} />
      <Dialog
        isOpen={isAsking}
        title={`Delete this ${noun}?`}
        text={`${deletion} This cannot be undone.`}
        confirm={{ variant: 'danger', label: 'Delete', isBusy: busyWith !== null, onPress: remove }}
        onClose={() => setIsAsking(false)}
      >
        {error && <Notice kind="error" text={error.message} />}
      </Dialog>
    </>
  );
};

export default DeleteButton;
