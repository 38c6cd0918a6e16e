import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ButtonPair from '../../components/ui/ButtonPair.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useMemberAction } from '../../hooks/useMemberAction.js';
import { selectHomeSpotIds, setHomeWater } from '../../store/logbook/index.js';

/** @param {{ spotId: string }} props */
const SpotActions = ({ spotId }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const asMember = useMemberAction();
  const isHome = useSelector((state) => selectHomeSpotIds(state).includes(spotId));
  const { attempt, error } = useAttempt();
  const toggleHome = () => attempt('home', () => dispatch(setHomeWater(spotId, !isHome)));

  return (
    <>
      {error && <Notice kind="error" text={error.message} />}
      <ButtonPair
        second={{
          variant: isHome ? 'tinted' : 'outline',
          label: isHome ? 'Remove home water' : 'Set as home water',
          onPress: () => asMember(toggleHome),
        }}
        main={{
          label: 'Log catch here',
          onPress: () => asMember(() => navigation.navigate('CatchEditor', { spotId })),
        }}
      />
    </>
  );
};

export default memo(SpotActions);
