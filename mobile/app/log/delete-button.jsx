import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Dialog from '../../components/ui/Dialog.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { deleteRecord } from '../../store/logbook/index.js';
import { KINDS } from './kinds.js';

/** @param {{ kind: keyof KINDS, id: string, onDeleted: () => void }} props */
const DeleteButton = ({ kind, id, onDeleted }) => {
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState(null);
  const { noun, deletion } = KINDS[kind];

  const remove = async () => {
    setIsDeleting(true);
    await dispatch(deleteRecord({ kind, id })).then(() => {
      setIsAsking(false);
      onDeleted();
    }, setFailure);
    setIsDeleting(false);
  };

  return (
    <>
      <IconButton icon="trash-outline" label={`Delete ${noun}`} onPress={() => setIsAsking(true)} />
      <Dialog
        isOpen={isAsking}
        title={`Delete this ${noun}?`}
        text={`${deletion} This cannot be undone.`}
        confirm={{ variant: 'danger', label: 'Delete', isBusy: isDeleting, onPress: remove }}
        onClose={() => setIsAsking(false)}
      >
        {failure && <Notice kind="error" text={failure.message} />}
      </Dialog>
    </>
  );
};

export default DeleteButton;
