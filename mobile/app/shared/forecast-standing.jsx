import { MINUTE_MS } from '@grassline/rules/time';
import { joinFacts } from '@grassline/rules/wording';
import { useSelector } from 'react-redux';
import Notice from '../../components/ui/Notice.jsx';
import Type from '../../components/ui/Type.jsx';
import { selectNowMs } from '../../store/lifecycle.js';
import { describeDuration, describeTime } from '../../wording/timeWords.js';

const LEADS = {
  offline: 'No signal.',
  failed: 'Can’t get new scores.',
  expired: 'Scores are over a day old.',
};

/** `Last updated 6:05 AM, 3 h ago` */
const useAge = (computedAtMs) => {
  const ageMs = useSelector(selectNowMs) - computedAtMs;
  if (computedAtMs === null) return null;
  const ago = ageMs >= MINUTE_MS ? `, ${describeDuration(ageMs)} ago` : '';
  return `Last updated ${describeTime(computedAtMs)}${ago}`;
};

/**
 * Says why scores are old or missing, and nothing while all is well.
 * @param {{ standing: import('../../hooks/useForecast.js').Standing }} props
 */
export const StandingNotice = ({ standing: { status, computedAtMs, refresh } }) => {
  const age = useAge(computedAtMs);
  if (!(status in LEADS)) return null;
  return (
    <Notice
      icon="time-outline"
      lead={LEADS[status]}
      text={`${age ?? 'No scores are saved for this day'}. Tap to try again.`}
      onPress={() => refresh()}
    />
  );
};

/**
 * The small print under scores that are up to date.
 * @param {{ standing: import('../../hooks/useForecast.js').Standing }} props
 */
export const LastUpdated = ({ standing: { status, computedAtMs, isSample } }) => {
  const age = useAge(computedAtMs);
  if (status !== 'ready') return null;
  return (
    <Type variant="detail" tone="muted" isCentered>
      {joinFacts([age, isSample && 'Sample weather'])}
    </Type>
  );
};
