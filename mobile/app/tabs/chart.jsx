import Page from '../../components/ui/Page.jsx';

const ChartTab = () => <Page title="Chart" />;

export default ChartTab;
