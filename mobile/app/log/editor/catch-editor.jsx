import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import DraftNotice from '../../../components/log/DraftNotice.jsx';
import BoundField from '../../../components/ui/BoundField.jsx';
import Card from '../../../components/ui/Card.jsx';
import Segments from '../../../components/ui/Segments.jsx';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { tick } from '../../../services/device/haptics.js';
import { withinTime } from '../../../services/timeLimit.js';
import { selectDraftFields } from '../../../store/catchDrafts.js';
import { selectToday } from '../../../store/lifecycle.js';
import { selectCatches, selectRecord } from '../../../store/logbook/index.js';
import { describeWhen } from '../../../wording/logWords.js';
import FormPart from '../form-part.jsx';
import RecordForm from '../record-form.jsx';
import RecordGate from '../record-gate.jsx';
import { isTouchedBy, newCatchValues, resumedFields, savedCatchValues } from './catchValues.js';
import MomentCard from './moment-card.jsx';
import OutingCard from './outing-card.jsx';
import PhotoPart from './photo-part.jsx';
import SpeciesPart from './species-part.jsx';
import { useCatchDraft } from './useCatchDraft.js';
import { useCatchPlace } from './useCatchPlace.js';

// A save waits for a photo that is being resized, but some browsers never report a closed picker.
const PHOTO_PATIENCE_MS = 5000;

const FATES = [
  { value: true, label: 'Released' },
  { value: false, label: 'Kept' },
];

const openingOf = (state, params, original) => {
  const like = params.likeId ? selectRecord(state, 'catches', params.likeId) : null;
  return {
    like,
    startingValues: original ? savedCatchValues(original) : newCatchValues(Date.now(), like),
    draftFields: resumedFields(selectDraftFields(state, params)),
  };
};

const CatchForm = ({ params, original, onStartOver }) => {
  const store = useStore();
  const today = useSelector(selectToday);
  const [{ like, startingValues, draftFields }] = useState(() =>
    openingOf(store.getState(), params, original),
  );
  const form = useRecordForm('catches', original, startingValues, draftFields);
  const isTouched = isTouchedBy(form.changes, form.values);
  const dropDraft = useCatchDraft(params, form, isTouched);
  const { placeFound, findPhone } = useCatchPlace(form, { spotId: params.spotId, like });
  const photoPicked = useRef(null);

  const beforeSave = async () => {
    await withinTime(PHOTO_PATIENCE_MS, photoPicked.current);
    await placeFound();
  };

  // A back-dated catch lands out of sight down the list, so its page shows that it was saved.
  const afterSave = async ({ id }) => {
    tick();
    await dropDraft();
    const isBuried = !original && selectCatches(store.getState())[0].id !== id;
    return isBuried ? StackActions.replace('CatchDetail', { catchId: id }) : undefined;
  };

  return (
    <RecordForm
      form={form}
      isTouched={isTouched}
      beforeSave={beforeSave}
      afterSave={afterSave}
      onDiscardDraft={dropDraft}
    >
      {draftFields && (
        <DraftNotice
          when={describeWhen(form.values.caught_at, today)}
          onDiscard={() => dropDraft().then(onStartOver)}
        />
      )}
      <Card>
        <PhotoPart form={form} onPicking={(picked) => (photoPicked.current = picked)} />
        <SpeciesPart form={form} />
        <FormPart field="length_in">
          <BoundField
            control={form.control}
            name="length_in"
            label="Length in inches"
            icon="resize-outline"
            placeholder="Optional"
            inputMode="decimal"
            returnKeyType="done"
          />
        </FormPart>
        <Segments
          label="Released or kept"
          options={FATES}
          value={form.values.released}
          onChange={(released) => form.change({ released })}
        />
      </Card>
      <MomentCard form={form} findPhone={findPhone} />
      <OutingCard form={form} />
    </RecordForm>
  );
};

/** Edits `catchId`, or logs a new catch: at `spotId`, like `likeId`, or from nothing. */
const CatchEditor = ({ route: { params = {} } }) => {
  const [startsOver, setStartsOver] = useState(0);
  return (
    <RecordGate key={startsOver} kind="catches" id={params.catchId} isForm>
      {(original) => (
        <CatchForm
          params={params}
          original={original}
          onStartOver={() => setStartsOver(startsOver + 1)}
        />
      )}
    </RecordGate>
  );
};

export default CatchEditor;
