import Page from '../../components/ui/Page.jsx';

const SettingsTab = () => <Page title="Settings" />;

export default SettingsTab;
