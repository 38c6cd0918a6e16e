import Page from '../../components/ui/Page.jsx';

const TodayTab = () => <Page title="Today" />;

export default TodayTab;
