import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Page from '../../components/ui/Page.jsx';
import TapButton from '../../components/ui/TapButton.jsx';

/** @param {{ kind: string }} props - what the link was for, such as `Spot` */
const UnknownPlace = ({ kind }) => {
  const navigation = useNavigation();
  return (
    <Page title={kind} onBack={navigation.goBack}>
      <EmptyState
        icon="compass-outline"
        title={`That ${kind.toLowerCase()} isn’t on the chart`}
        hint="The link may be mistyped, or the place was dropped when the chart was updated."
      >
        <TapButton
          isPill
          icon="map-outline"
          label="Open the chart"
          onPress={() => navigation.popTo('Tabs', { screen: 'Chart' })}
        />
      </EmptyState>
    </Page>
  );
};

export default UnknownPlace;
