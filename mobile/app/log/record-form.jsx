import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import Dialog from '../../components/ui/Dialog.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Page from '../../components/ui/Page.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { SPACE } from '../../config/theme.js';
import { useReloadWarning } from '../../hooks/useReloadWarning.js';
import DeleteButton from './delete-button.jsx';
import { RefusalContext } from './form-part.jsx';
import { KINDS } from './kinds.js';

/** Each part at fault reports where it is, and the highest of them wins. */
const refusalOf = (errors, scroller) => {
  let highestPt = Infinity;
  return {
    fields: Object.keys(errors),
    reveal: (view) =>
      view.measureLayout(scroller.getInnerViewRef(), (_, topPt) => {
        highestPt = Math.min(highestPt, topPt);
        scroller.scrollTo({ y: highestPt - SPACE.xl });
      }),
  };
};

/**
 * The page around a record's fields. It saves, shows what went wrong, and asks before it lets
 * changes be lost.
 *
 * @param {object} props
 * @param {ReturnType<import('../../hooks/useRecordForm.js').useRecordForm>} props.form
 * @param {boolean} [props.isTouched] - whether leaving would lose anything
 * @param {boolean} [props.offersDelete] - for records that have no page of their own
 * @param {() => Promise<unknown>} [props.beforeSave] - awaited before the fields are checked
 * @param {(record: object) => Promise<object | void>} [props.afterSave] - may give the navigation
 *   action to leave by
 * @param {() => void} [props.onDiscardDraft] - for a form that keeps a draft, and so can be left for later
 */
const RecordForm = ({
  form,
  isTouched = Object.keys(form.changes).length > 0,
  offersDelete = false,
  beforeSave,
  afterSave,
  onDiscardDraft,
  children,
}) => {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const [askedExit, setAskedExit] = useState(null);
  const [exit, setExit] = useState(null);
  const { kind, original } = form;
  const { noun } = KINDS[kind];

  usePreventRemove(isTouched && !exit, ({ data }) => setAskedExit(data.action));
  useReloadWarning(isTouched && !exit && !onDiscardDraft);
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [navigation, exit]);

  const leaveBy = (action = CommonActions.goBack()) => {
    setAskedExit(null);
    setExit(action);
  };

  const save = async () => {
    setIsSaving(true);
    setFailure(null);
    await beforeSave?.();
    // The wait can be long enough for the angler to have discarded the form.
    if (!scrollRef.current) return;
    const submit = form.handleSubmit(
      async () => {
        const record = await form.save();
        leaveBy(await afterSave?.(record));
      },
      (errors) => setRefusal(refusalOf(errors, scrollRef.current)),
    );
    await submit().catch(setFailure);
    setIsSaving(false);
  };

  const discard = () => {
    onDiscardDraft?.();
    leaveBy(askedExit);
  };

  return (
    <Page
      title={`${original ? 'Edit' : 'New'} ${noun}`}
      onBack={navigation.goBack}
      actions={
        offersDelete &&
        original && <DeleteButton kind={kind} id={original.id} onDeleted={leaveBy} />
      }
      scrollRef={scrollRef}
      footer={
        <>
          {failure && <Notice kind="error" lead="Not saved." text={failure.message} />}
          <TapButton label={`Save ${noun}`} isBusy={isSaving || exit !== null} onPress={save} />
        </>
      }
    >
      <RefusalContext value={refusal}>{children}</RefusalContext>
      <Dialog
        isOpen={askedExit !== null}
        title="Leave without saving?"
        text={
          original
            ? 'Your changes are not in your log yet.'
            : `This ${noun} is not in your log yet.`
        }
        confirm={{ variant: 'danger', label: 'Discard', onPress: discard }}
        cancelLabel="Keep editing"
        onClose={() => setAskedExit(null)}
      >
        {onDiscardDraft && <TapButton label="Finish later" onPress={() => leaveBy(askedExit)} />}
      </Dialog>
    </Page>
  );
};

export default RecordForm;
