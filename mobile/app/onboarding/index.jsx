import TapButton from '../../components/ui/TapButton.jsx';

const Onboarding = ({ onFinish }) => (
  <TapButton label="Browse as guest" onPress={() => onFinish('guest')} />
);

export default Onboarding;
