import FactCards from '../../components/ui/FactCards.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Page from '../../components/ui/Page.jsx';

const FACTS = {
  'On our server': [
    {
      icon: 'person-outline',
      title: 'Your account',
      detail:
        'Your email, region and plan, when each device signed in, and a one-way hash of your password. A guest has none of this.',
    },
    {
      icon: 'fish-outline',
      title: 'Your log',
      detail:
        'Catches with their time, position and conditions, and your trips, boats, gear, home waters and badges. They tune your scores and nobody else’s.',
    },
    {
      icon: 'image-outline',
      title: 'Your photos',
      detail:
        'Resized, with their hidden location and camera details removed. Species are identified on our own server.',
    },
    {
      icon: 'card-outline',
      title: 'Your subscription',
      detail: 'The store’s receipt and its dates. We never see your card.',
    },
  ],
  'On this phone': [
    {
      icon: 'phone-portrait-outline',
      title: 'A copy for when there’s no signal',
      detail: 'Your log, photos, settings and the latest forecast.',
    },
    {
      icon: 'location-outline',
      title: 'Your position',
      detail:
        'Read only while the app is open. It leaves the phone only as part of a catch that you save.',
    },
  ],
  'In your hands': [
    {
      icon: 'download-outline',
      title: 'Take it with you',
      detail: 'Export everything from Settings, on any plan.',
    },
    {
      icon: 'trash-outline',
      title: 'Delete it at any time',
      detail: 'Deleting your account removes it all at once, and from our backups within 30 days.',
    },
  ],
};

const StoredData = ({ navigation }) => (
  <Page title="What we store" onBack={navigation.goBack}>
    <Notice
      kind="success"
      icon="shield-checkmark-outline"
      lead="No other angler can see your catches."
      text="Grassline has no ads and no trackers."
    />
    <FactCards groups={FACTS} />
  </Page>
);

export default StoredData;
