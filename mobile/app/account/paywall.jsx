import { TRIAL_DAYS } from '@grassline/rules/plan';
import { countOf } from '@grassline/rules/wording';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import ProArt from '../../components/account/ProArt.jsx';
import ProFeatures, { PRO_FEATURES } from '../../components/account/ProFeatures.jsx';
import ShoreBanner from '../../components/account/ShoreBanner.jsx';
import Page from '../../components/ui/Page.jsx';
import Type from '../../components/ui/Type.jsx';
import { selectPlan, selectTrialDaysLeft } from '../../store/session/slice.js';
import PaywallOffer from './paywall-offer.jsx';

const ART_SHARE_OF_HEIGHT = 0.165;

const pitchFor = (plan, trialDaysLeft) =>
  ({
    guest: `Free for ${TRIAL_DAYS} days with a new account`,
    trial: `Your trial has ${countOf(trialDaysLeft, 'day')} left`,
  })[plan] ?? 'Be in the right place when they feed';

/** Opens from every lock. `route.params.feature` names the one that was tapped. */
const Paywall = ({ navigation, route }) => {
  const { height } = useWindowDimensions();
  const pitch = pitchFor(useSelector(selectPlan), useSelector(selectTrialDaysLeft));
  const feature =
    PRO_FEATURES.find(({ code }) => code === route.params?.feature) ?? PRO_FEATURES[0];
  const close = () => navigation.goBack();

  return (
    <Page
      title="Grassline Pro"
      onBack={close}
      footer={<PaywallOffer onClose={close} />}
      lead={
        <ShoreBanner>
          <Type variant="heading" tone="onBlue" isCentered>
            {feature.promise}
          </Type>
          <Type tone="onBlue" isCentered>
            {pitch}
          </Type>
          <ProArt heightPt={Math.round(height * ART_SHARE_OF_HEIGHT)} />
        </ShoreBanner>
      }
    >
      <ProFeatures first={feature} />
      <Type variant="detail" tone="muted" isCentered>
        The daily bite window, advisories and your log are always free, with no ads. A subscription
        renews through your app store until you cancel it there.
      </Type>
    </Page>
  );
};

export default Paywall;
