import { useState } from 'react';
import Dialog from '../ui/Dialog.jsx';
import Notice from '../ui/Notice.jsx';

/** Says that a form has opened on a draft, lest a new fish take an old one's time and place. */
const DraftNotice = ({ when, onDiscard }) => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Notice
        icon="create-outline"
        lead={`Draft restored (${when}).`}
        text="Tap to start over."
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        isOpen={isAsking}
        title="Start over?"
        text="What you entered in this draft will be lost."
        confirm={{ variant: 'danger', label: 'Discard draft', onPress: onDiscard }}
        cancelLabel="Keep editing"
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};

export default DraftNotice;
