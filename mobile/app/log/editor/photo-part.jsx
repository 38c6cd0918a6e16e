import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import PhotoField from '../../../components/log/PhotoField.jsx';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { mayOfferCamera, pickPhoto } from '../../../services/device/photoPicker.js';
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

  useEffect(() => {
    mayOfferCamera().then(setOffersCamera, () => {});
  }, []);

  const pick = async (source) => {
    const picked = await pickPhoto(source);
    setProblem(PROBLEMS[picked.problem] ?? null);
    if (picked.problem === 'denied') setOffersCamera(false);
    if (picked.problem) return;
    const name = await dispatch(keepPhoto(picked.uris));
    change(fieldsWithPhoto(getValues(), name, source === 'library' ? picked : undefined));
  };

  return (
    <PhotoField
      hasPhoto={values.photo_name !== null}
      uri={usePhotoUri(values)}
      offersCamera={offersCamera}
      problem={problem}
      onPick={(source) => onPicking(pick(source).catch(({ message }) => setProblem(message)))}
      onRemove={() => change(fieldsWithPhoto(values, null))}
    />
  );
};

export default PhotoPart;
