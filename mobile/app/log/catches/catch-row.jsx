import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import CatchSummary from '../../../components/log/CatchSummary.jsx';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { selectToday } from '../../../store/lifecycle.js';
import { describeWhen } from '../../../wording/logWords.js';

/** A CatchSummary that finds its own thumbnail and leads to the catch's page. */
const CatchRow = ({ fish, ...rest }) => {
  const navigation = useNavigation();
  return (
    <CatchSummary
      fish={fish}
      photoUri={usePhotoUri(fish, 'thumbnail')}
      when={describeWhen(fish.caught_at, useSelector(selectToday))}
      onPress={() => navigation.navigate('CatchDetail', { catchId: fish.id })}
      {...rest}
    />
  );
};

export default memo(CatchRow);
