import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useStore } from 'react-redux';
import TabBar from '../../components/ui/TabBar.jsx';
import { selectUser } from '../../store/session/index.js';
import ScreenFrame from '../shared/screen-frame.jsx';
import ChartTab from './chart.jsx';
import LogTab from './log.jsx';
import SettingsTab from './settings.jsx';
import TodayTab from './today.jsx';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Today', icon: 'sunny', component: TodayTab },
  { name: 'Chart', icon: 'map', component: ChartTab },
  { name: 'Log', icon: 'fish', component: LogTab },
  { name: 'Settings', icon: 'settings', component: SettingsTab },
];

export const TAB_PATHS = Object.fromEntries(TABS.map(({ name }) => [name, name.toLowerCase()]));

const drawTabBar = ({ state, navigation }) => (
  <TabBar tabs={TABS} activeName={state.routeNames[state.index]} onSelect={navigation.navigate} />
);

const guardTab = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;

const Tabs = ({ wantedTab }) => {
  const store = useStore();
  const [openingTab] = useState(
    () => wantedTab ?? (selectUser(store.getState()) ? 'Today' : 'Chart'),
  );
  return (
    <Tab.Navigator
      initialRouteName={openingTab}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={guardTab}
      tabBar={drawTabBar}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
