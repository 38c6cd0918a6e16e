import { isWithinSeason } from '@grassline/rules/spots';
import { formatRecordDate } from '../../wording/accessWords.js';
import Notice from '../ui/Notice.jsx';

const STATE_NAMES = { partly_closed: 'partly closed', doubtful: 'possibly closed' };

/** `Last reported destroyed, August 2024.` */
const describeReport = ({ state, reported }) =>
  `Last reported ${STATE_NAMES[state] ?? state}, ${formatRecordDate(reported)}.`;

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
          lead={status.reported && describeReport(status)}
          text={status.note}
        />
      )}
      {season && isWithinSeason(season, date) && (
        <Notice kind="error" icon="calendar-outline" lead="Closed for the season." />
      )}
      {cautions.map((caution) => (
        <Notice key={caution} kind="warning" text={caution} />
      ))}
    </>
  );
};

export default SpotWarnings;
