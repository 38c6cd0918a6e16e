import { REGIONS } from '@grassline/rules/regions';
import { formatDate } from '@grassline/rules/time';
import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import Headline from '../../components/today/Headline.jsx';
import MissingWindow from '../../components/today/MissingWindow.jsx';
import ReportFooter from '../../components/today/ReportFooter.jsx';
import Chip from '../../components/ui/Chip.jsx';
import Page from '../../components/ui/Page.jsx';
import { useForecast, useReport } from '../../hooks/useForecast.js';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { regionAtlases } from '../../services/atlases.js';
import { selectChosenDate } from '../../store/forecast/index.js';
import { selectRegion } from '../../store/preferences.js';
import { selectHasPro } from '../../store/session/index.js';
import AdvisoryBanners from '../shared/advisory-banners.jsx';
import { LastUpdated, StandingNotice } from '../shared/forecast-standing.jsx';
import RegionSheet from '../shared/region-sheet.jsx';
import BestWindow from '../today/best-window.jsx';
import FullReport from '../today/full-report.jsx';
import HomeWaters from '../today/home-waters.jsx';
import ReportLock from '../today/report-lock.jsx';
import Week from '../today/week.jsx';

const LONG_TITLE_PT = 375;

const TodayTab = () => {
  const region = useSelector(selectRegion);
  const date = useSelector(selectChosenDate);
  const hasPro = useSelector(selectHasPro);
  const { report, ...reportStanding } = useReport(region, date);
  const { forecast, ...scoresStanding } = useForecast(region, date);
  const standing = reportStanding.status === 'ready' ? scoresStanding : reportStanding;
  const { width, fontScale } = useWindowDimensions();
  const atlas = useLazyValue(regionAtlases[region]);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  // The report is most of the work and starts below the fold, so the window is drawn first.
  const drawsReport = useDeferredValue(true, false);

  return (
    <Page
      title={formatDate(date, width / fontScale < LONG_TITLE_PT ? 'medium' : 'long')}
      actions={
        <Chip
          label={REGIONS[region].name}
          aria-label={`Region: ${REGIONS[region].name}`}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosingRegion(true)}
        />
      }
      onRefresh={standing.refresh}
    >
      <AdvisoryBanners region={region} />
      {hasPro && <Week region={region} />}
      {reportStanding.computedAtMs !== null && <StandingNotice standing={standing} />}
      {report ? (
        <BestWindow report={report} atlas={atlas} />
      ) : (
        <MissingWindow status={standing.status} onRetry={standing.refresh} />
      )}
      {Boolean(report?.headline) && <Headline text={report.headline} />}
      {atlas && <HomeWaters region={region} atlas={atlas} view={forecast?.window} />}
      {drawsReport && hasPro && (
        <FullReport
          region={region}
          date={date}
          report={report?.tide_story ? report : null}
          forecast={forecast}
          atlas={atlas}
        />
      )}
      {drawsReport && !hasPro && (
        <ReportLock region={region} date={date} window={forecast?.window} />
      )}
      <LastUpdated standing={standing} />
      <ReportFooter />
      <RegionSheet isOpen={isChoosingRegion} onClose={() => setIsChoosingRegion(false)} />
    </Page>
  );
};

export default TodayTab;
