import { SAFETY_NOTICE, STATE_RULES_URL } from '@grassline/rules/wording';
import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import Icon from '../../components/ui/Icon.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Page from '../../components/ui/Page.jsx';
import Type from '../../components/ui/Type.jsx';
import { selectUser } from '../../store/session/index.js';
import AccountCard from '../settings/account-card.jsx';
import FishingCard from '../settings/fishing-card.jsx';
import HomeWatersCard from '../settings/home-waters-card.jsx';
import PlanCard from '../settings/plan-card.jsx';

const SettingsTab = ({ navigation }) => {
  const user = useSelector(selectUser);
  const scrollRef = useRef(null);

  // Sign out is far down the page, and the way back in is at its top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [user?.id]);

  return (
    <Page title="Settings" scrollRef={scrollRef}>
      <PlanCard />
      <FishingCard />
      {user && <HomeWatersCard />}
      {user && <AccountCard key={user.id} user={user} />}
      <Card title="About">
        <Notice kind="warning" text={SAFETY_NOTICE} />
        <ListRow
          role="link"
          icon="book-outline"
          title="State fishing rules"
          trailing={<Icon name="open-outline" size={18} tone="muted" />}
          onPress={() => Linking.openURL(STATE_RULES_URL)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="What we store"
          onPress={() => navigation.navigate('StoredData')}
        />
        <ListRow
          icon="library-outline"
          title="Data credits"
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>
      <Type variant="detail" tone="muted" isCentered>
        Grassline {Constants.expoConfig?.version}
      </Type>
    </Page>
  );
};

export default SettingsTab;
