import Page from '../../components/ui/Page.jsx';

const LogTab = () => <Page title="Log" />;

export default LogTab;
