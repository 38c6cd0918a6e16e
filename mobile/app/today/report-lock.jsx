import { REGIONS } from '@grassline/rules/regions';
import { dayBounds } from '@grassline/rules/time';
import { useNavigation } from '@react-navigation/native';
import TideCurve from '../../components/tides/TideCurve.jsx';
import LockedCard from '../../components/ui/LockedCard.jsx';

/** @param {{ region: string, date: string, window?: { startMs: number, endMs: number } }} props */
const ReportLock = ({ region, date, window }) => {
  const navigation = useNavigation();
  return (
    <LockedCard
      title="The full morning report"
      text="Where the tide will put the fish, the five best spots you can reach, what they’ll take, and which of the next seven days to go."
      onUnlock={() => navigation.navigate('Paywall', { feature: 'report' })}
    >
      <TideCurve
        stationId={REGIONS[region].mainStationId}
        {...dayBounds(date)}
        highlight={window}
        heightPt={136}
      />
    </LockedCard>
  );
};

export default ReportLock;
