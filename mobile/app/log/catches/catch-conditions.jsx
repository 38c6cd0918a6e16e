import { tideTable } from '@grassline/chart/stations.js';
import { stationOfCatch } from '@grassline/rules/logbook';
import { dateOf, dayBounds } from '@grassline/rules/time';
import { useDispatch } from 'react-redux';
import ConditionsTiles from '../../../components/log/ConditionsTiles.jsx';
import SampleWeatherTag from '../../../components/log/SampleWeatherTag.jsx';
import TideCurve from '../../../components/tides/TideCurve.jsx';
import Card from '../../../components/ui/Card.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import TapButton from '../../../components/ui/TapButton.jsx';
import Type from '../../../components/ui/Type.jsx';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { retryConditions } from '../../../store/logbook/index.js';

const Retry = ({ catchId }) => {
  const dispatch = useDispatch();
  const { attempt, error } = useAttempt();
  return (
    <>
      <Notice
        kind="warning"
        lead="Conditions failed."
        text={error?.message ?? 'The weather could not be fetched. Your catch is saved.'}
      />
      <TapButton
        variant="tinted"
        icon="refresh"
        label="Retry"
        onPress={() => attempt('retry', () => dispatch(retryConditions(catchId)))}
      />
    </>
  );
};

/** A catch's moment on that day's tide curve, with the wind and the moon. */
const CatchConditions = ({ fish, atlas }) => {
  const atMs = Date.parse(fish.caught_at);
  const stationId = stationOfCatch(fish, { atlas, tideTable });
  return (
    <Card title="At that moment" aside={<SampleWeatherTag catches={[fish]} />}>
      {stationId && (
        <>
          <TideCurve stationId={stationId} {...dayBounds(dateOf(atMs))} markMs={atMs} />
          <Type variant="caption" tone="muted">
            The dot is your catch, on the predicted tide at {tideTable.station(stationId).name}.
          </Type>
        </>
      )}
      {fish.conditions && <ConditionsTiles conditions={fish.conditions} />}
      {fish.conditions_status === 'pending' && (
        <Notice
          icon="time-outline"
          lead="Conditions pending."
          text="Tide, wind and moon are filled in once you have signal."
        />
      )}
      {fish.conditions_status === 'failed' && <Retry catchId={fish.id} />}
    </Card>
  );
};

export default CatchConditions;
