import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { use } from 'react';
import { PALETTES } from '../config/theme.js';
import { SchemeContext } from '../hooks/useTheme.js';
import { ACCOUNT_SCREENS } from './account/screens.js';
import SessionUsher from './account/session-usher.jsx';
import BadgeCelebration from './log/badge-celebration.jsx';
import { LOG_SCREENS } from './log/screens.js';
import { PLACE_SCREENS } from './places/screens.js';
import { SETTINGS_SCREENS } from './settings/screens.js';
import ScreenFrame from './shared/screen-frame.jsx';
import Tabs, { TAB_PATHS } from './tabs/index.jsx';

const Stack = createNativeStackNavigator();

/** Each is `{ name, path, title, component, tab? }`. Paths stay clear of the API's, which shares the host. */
export const SCREENS = [...PLACE_SCREENS, ...LOG_SCREENS, ...ACCOUNT_SCREENS, ...SETTINGS_SCREENS];

const LINKING = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])),
    },
  },
};

const themeFrom = (base, colors) => ({
  ...base,
  colors: { ...base.colors, background: colors.page, card: colors.surface, border: colors.rule },
});
const THEMES = {
  light: themeFrom(DefaultTheme, PALETTES.light),
  dark: themeFrom(DarkTheme, PALETTES.dark),
};

const PAGE_TITLE = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Grassline`,
};

const guardScreen = ({ children, navigation }) => (
  <ScreenFrame onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
    {children}
  </ScreenFrame>
);

/** A link or a reload opens one screen, whose Back leads to the tab that it belongs to. */
const TabsUnderScreen = ({ navigation }) => {
  const opened = navigation.getState().routes.at(-1);
  return <Tabs wantedTab={SCREENS.find(({ name }) => name === opened.name)?.tab} />;
};

/** @param {{ wantsAccount: boolean }} props - whether onboarding ended with "Create account" */
const Navigation = ({ wantsAccount }) => {
  const navigation = useNavigationContainerRef();
  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      theme={THEMES[use(SchemeContext)]}
      documentTitle={PAGE_TITLE}
      // A tick later, a browser has the Chart in its history, for its Back button to return to.
      onReady={() => wantsAccount && setTimeout(() => navigation.navigate('CreateAccount'))}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={TabsUnderScreen} />
        {SCREENS.map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
      <BadgeCelebration />
      <SessionUsher />
    </NavigationContainer>
  );
};

export default Navigation;
