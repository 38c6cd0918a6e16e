import { isWithinSeason } from '@grassline/rules/spots';
import { formatDate } from '@grassline/rules/time';
import Notice from '../ui/Notice.jsx';
import { formatRecordDate } from './accessWords.js';

// Any leap year serves to name a day such as `02-29`.
const formatSeasonDay = (day) => formatDate(`2000-${day}`, 'short');

/**
 * What to know before going: a damaged or private pier, a seasonal closure, closed water nearby.
 * @param {{ spot: object, date: string }} props
 */
const SpotWarnings = ({ spot, date }) => {
  const { status, closed_season: season, cautions } = spot;
  return (
    <>
      {status && (
        <Notice
          kind={spot.shore_access ? 'warning' : 'error'}
          lead={status.note}
          text={status.reported && `Report dated ${formatRecordDate(status.reported)}.`}
        />
      )}
      {season && (
        <Notice
          kind={isWithinSeason(season, date) ? 'error' : 'info'}
          icon="calendar-outline"
          lead={`Closed ${formatSeasonDay(season.from)} to ${formatSeasonDay(season.to)}.`}
        />
      )}
      {cautions.map((caution) => (
        <Notice key={caution} kind="warning" text={caution} />
      ))}
    </>
  );
};

export default SpotWarnings;
