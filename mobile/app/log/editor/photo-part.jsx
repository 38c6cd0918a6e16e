import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import PhotoField from '../../../components/log/PhotoField.jsx';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import {
  MAY_CLOSE_WHILE_PICKING,
  mayOfferCamera,
  pickPhoto,
  recoverPhoto,
} from '../../../services/device/photoPicker.js';
import { keepPhoto } from '../../../store/logbook/index.js';
import { fieldsWithPhoto } from './catchValues.js';

const PROBLEMS = {
  denied: 'The camera is off for Grassline. Choose a photo, or allow it in your phone’s settings.',
  unreadable: 'Couldn’t read that photo. Try another.',
};

/** @param {{ form: object, onPicking: (picked: Promise<void>) => void }} props */
const PhotoPart = ({ form: { values, getValues, change }, onPicking }) => {
  const dispatch = useDispatch();
  const [offersCamera, setOffersCamera] = useState(true);
  const [problem, setProblem] = useState(null);

  const keep = async (source, picked) => {
    setProblem(PROBLEMS[picked.problem] ?? null);
    if (picked.problem === 'denied') setOffersCamera(false);
    if (picked.problem) return;
    const name = await dispatch(keepPhoto(picked.uris));
    change(fieldsWithPhoto(getValues(), name, source === 'library' ? picked : undefined));
  };

  const waitFor = (source, picking) =>
    onPicking(
      picking
        .then((picked) => keep(source, picked))
        .catch(({ message }) => setProblem(message))
        .finally(() => change({ open_picker: null })),
    );

  // Noting the picker makes a draft, which collects the photo when it is next opened.
  const pick = (source) => {
    if (MAY_CLOSE_WHILE_PICKING) change({ open_picker: source });
    waitFor(source, pickPhoto(source));
  };

  const recover = useEffectEvent(
    () => values.open_picker && waitFor(values.open_picker, recoverPhoto()),
  );
  useEffect(() => {
    mayOfferCamera().then(setOffersCamera, () => {});
    recover();
  }, []);

  return (
    <PhotoField
      hasPhoto={values.photo_name !== null}
      uri={usePhotoUri(values)}
      offersCamera={offersCamera}
      problem={problem}
      onPick={pick}
      onRemove={() => change(fieldsWithPhoto(values, null))}
    />
  );
};

export default PhotoPart;
