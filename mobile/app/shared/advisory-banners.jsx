import { ADVISORIES_UNAVAILABLE, advisoryTiming } from '@grassline/rules/advisories';
import { joinFacts } from '@grassline/rules/wording';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AdvisoryText from '../../components/today/AdvisoryText.jsx';
import Icon from '../../components/ui/Icon.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Type from '../../components/ui/Type.jsx';
import { RADIUS, SPACE } from '../../config/theme.js';
import { useAdvisories } from '../../hooks/useAdvisories.js';
import { useColors } from '../../hooks/useTheme.js';
import { withZone } from '../../services/device/zone.js';
import { selectNowMs } from '../../store/lifecycle.js';

const Banner = ({ advisory, isSample, othersCount = 0, ...rest }) => {
  const nowMs = useSelector(selectNowMs);
  return (
    <Notice
      kind={advisory.event.endsWith('Warning') ? 'error' : 'warning'}
      icon="warning-outline"
      lead={advisory.event}
      text={joinFacts([
        withZone(advisoryTiming(advisory, nowMs), nowMs),
        othersCount > 0 && `${othersCount} more`,
        isSample && 'Sample',
      ])}
      {...rest}
    />
  );
};

const Unavailable = ({ isSlim }) => {
  const { warningGround: backgroundColor, warningEdge: borderColor } = useColors();
  return isSlim ? (
    <Type variant="tag" tone="warning" style={[styles.strip, { backgroundColor, borderColor }]}>
      {ADVISORIES_UNAVAILABLE}
    </Type>
  ) : (
    <Notice kind="warning" icon="cloud-offline-outline" lead={ADVISORIES_UNAVAILABLE} />
  );
};

const QuietLine = ({ isChecked, isSample, style }) => (
  <View style={[styles.quiet, style]}>
    <Icon name="flag-outline" size={16} tone="muted" />
    <Type variant="detail" tone="muted" style={styles.quietWords}>
      {isChecked
        ? joinFacts(['No advisories in effect', isSample && 'Sample'])
        : 'Checking for advisories…'}
    </Type>
  </View>
);

/**
 * A region's marine advisories, the most severe first. Each opens to its full text.
 *
 * @param {object} props
 * @param {string} props.region
 * @param {boolean} [props.isCompact] - one banner for them all, and nothing when there are none
 * @param {boolean} [props.isSlim] - takes as little height as it can, for use over the chart
 */
const AdvisoryBanners = ({ region, isCompact = false, isSlim = false, style }) => {
  const { advisories, status, isSample } = useAdvisories(region);
  const [opened, setOpened] = useState([]);

  if (advisories.length === 0 && status !== 'unavailable') {
    if (isCompact) return null;
    return <QuietLine isChecked={status === 'checked'} isSample={isSample} style={style} />;
  }

  const shown = isCompact ? advisories.slice(0, 1) : advisories;
  return (
    <View style={[styles.banners, style]}>
      {shown.map((advisory) => (
        <Banner
          key={advisory.id}
          advisory={advisory}
          isSample={isSample}
          othersCount={advisories.length - shown.length}
          onPress={() => setOpened(isCompact ? advisories : [advisory])}
          style={isSlim && styles.slim}
        />
      ))}
      {status === 'unavailable' && <Unavailable isSlim={isSlim} />}
      <Sheet
        isOpen={opened.length > 0}
        title={opened.length > 1 ? 'Advisories' : 'Advisory'}
        onClose={() => setOpened([])}
      >
        {opened.map((advisory) => (
          <Fragment key={advisory.id}>
            <Banner advisory={advisory} isSample={isSample} />
            <AdvisoryText advisory={advisory} />
          </Fragment>
        ))}
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  banners: { gap: SPACE.sm },
  slim: { paddingVertical: SPACE.xs },
  strip: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  quiet: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
  quietWords: { flexShrink: 1 },
});

export default AdvisoryBanners;
