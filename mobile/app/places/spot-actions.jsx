import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../components/ui/Notice.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { SPACE } from '../../config/theme.js';
import { useMemberAction } from '../../hooks/useMemberAction.js';
import { selectHomeSpotIds, setHomeWater } from '../../store/logbook/index.js';

/** @param {{ spotId: string }} props */
const SpotActions = ({ spotId }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const asMember = useMemberAction();
  const isHome = useSelector((state) => selectHomeSpotIds(state).includes(spotId));
  const [failure, setFailure] = useState(null);

  const toggleHome = () =>
    dispatch(setHomeWater(spotId, !isHome)).then(() => setFailure(null), setFailure);

  return (
    <>
      {failure && <Notice kind="error" text={failure.message} />}
      <View style={styles.buttons}>
        <TapButton
          variant={isHome ? 'tinted' : 'outline'}
          label={isHome ? 'Remove home water' : 'Set as home water'}
          onPress={() => asMember(toggleHome)}
          style={styles.button}
        />
        <TapButton
          label="Log catch here"
          onPress={() => asMember(() => navigation.navigate('CatchEditor', { spotId }))}
          style={styles.button}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});

export default memo(SpotActions);
