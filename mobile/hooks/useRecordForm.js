import { recordSchema } from '@grassline/rules/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { saveRecord } from '../store/logbook/index.js';

const resolver = (values, { kind, stored }, options) =>
  zodResolver(recordSchema(kind, { latestMs: Date.now(), stored }), undefined, { raw: true })(
    values,
    undefined,
    options,
  );

/**
 * The form of a catch, trip, boat or piece of gear, to show in a RecordForm.
 *
 * @param {string} kind
 * @param {object | null} original - the record as it was when the form opened
 * @param {object} startingValues - of an untouched form; only the first given count
 * @param {object | null} [draftFields] - laid over them
 */
export const useRecordForm = (kind, original, startingValues, draftFields) => {
  const dispatch = useDispatch();
  const [untouched] = useState(startingValues);
  const [stored, setStored] = useState(original);
  const [rejections] = useState(() =>
    mapValues(original?.problems ?? {}, (message) => ({ type: 'server', message })),
  );
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues: { ...untouched, ...draftFields },
    errors: rejections,
    context: { kind, stored },
    resolver,
  });
  const values = useWatch({ control });

  return {
    kind,
    original,
    control,
    values,
    getValues,
    handleSubmit,
    changes: pickBy(values, (value, name) => !isEqual(value, untouched[name])),
    problems: mapValues(formState.errors, ({ message }) => message),

    /** Sets fields that are not typed. One that is emptied is not faulted until the form is saved. */
    change: (fields) => {
      for (const [name, value] of Object.entries(fields)) setValue(name, value);
      trigger(Object.keys({ ...formState.errors, ...pickBy(fields, (value) => value !== null) }));
    },

    // Should a later step fail, trying again then edits this record and does not make a second.
    save: async () => {
      const record = await dispatch(saveRecord({ kind, values: getValues(), original: stored }));
      setStored(record);
      return record;
    },
  };
};
