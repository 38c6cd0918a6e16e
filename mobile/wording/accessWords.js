import { formatDate } from '@grassline/rules/time';

export const LAUNCH_KINDS = {
  ramp: { name: 'Boat ramp', icon: 'boat-outline' },
  paddle: { name: 'Paddle launch', icon: 'water-outline' },
};

/** Sources date their records to the year, the month or the day. */
export const formatRecordDate = (recorded) => {
  const [year, month, day] = recorded.split('-');
  if (!month) return year;
  return formatDate(recorded, day ? 'withYear' : 'month');
};

export const describeSource = ({ source, as_of: asOf }) =>
  `Source: ${source}${asOf ? `, ${formatRecordDate(asOf)}` : ''}`;
