import { useSelector } from 'react-redux';
import SectionTabs from '../../components/log/SectionTabs.jsx';
import Page from '../../components/ui/Page.jsx';
import { selectLogStatus } from '../../store/logbook/index.js';
import { selectUserId } from '../../store/session/index.js';
import BadgesSection from '../log/badges-section.jsx';
import CatchesSection from '../log/catches/catches-section.jsx';
import PatternsSection from '../log/patterns-section.jsx';
import SyncChip from '../log/sync-chip.jsx';
import TackleSection from '../log/tackle/tackle-section.jsx';
import TripsSection from '../log/trips/trips-section.jsx';
import UnreadLog from '../log/unread-log.jsx';

const SECTIONS = [
  { key: 'catches', label: 'Catches', Section: CatchesSection },
  { key: 'trips', label: 'Trips', Section: TripsSection },
  { key: 'gear', label: 'Gear', Section: TackleSection },
  { key: 'badges', label: 'Badges', Section: BadgesSection },
  { key: 'patterns', label: 'Patterns', Section: PatternsSection },
];

const LogTab = ({ route, navigation }) => {
  const isMember = useSelector(selectUserId) !== null;
  const isLoaded = useSelector(selectLogStatus) === 'loaded';
  const { key, Section } =
    SECTIONS.find((section) => section.key === route.params?.section) ?? SECTIONS[0];
  return (
    <Page title="Log" actions={isMember && isLoaded && <SyncChip />} scrolls={false}>
      <SectionTabs
        sections={SECTIONS}
        activeKey={key}
        onSelect={(section) => navigation.setParams({ section })}
      />
      {isLoaded ? (
        <Section />
      ) : (
        <Page>
          <UnreadLog />
        </Page>
      )}
    </Page>
  );
};

export default LogTab;
