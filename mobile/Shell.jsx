import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Onboarding from './app/onboarding/index.jsx';
import { preloadPicture } from './components/onboarding/Picture.jsx';
import Splash from './components/onboarding/Splash.jsx';
import CrashGuard from './components/ui/CrashGuard.jsx';
import TapShield from './components/ui/TapShield.jsx';
import { FONT_FILES } from './config/fonts.js';
import { PALETTES } from './config/theme.js';
import { useLazyValue } from './hooks/useLazyValue.js';
import { useStoredPreferences } from './hooks/useStoredPreferences.js';
import { SchemeContext } from './hooks/useTheme.js';
import { keepOfflineCopy } from './services/device/offlineCopy.js';
import { lazyValue } from './services/lazyValue.js';

// Both are asked for before the first render. A font that fails gives way to the system's.
const fonts = lazyValue(() => Promise.allSettled([loadAsync(FONT_FILES)]));
fonts.load();
preloadPicture('chart');

// Navigation, the store and the chart stay out of the way of the first paint.
const mainModule = lazyValue(() => import('./app/main.jsx'));

// Whoever follows a mailed link into a new browser has met the app already. The path is spelled out
// because the rules that hold it would load before the first paint.
const OPENED_BY_MAIL = Platform.OS === 'web' && window.location.pathname === '/sign-in/link';

const LazyMain = ({ hasFonts, ...props }) => {
  const main = useLazyValue(mainModule);
  return main && hasFonts ? <main.default {...props} /> : <Splash />;
};

/**
 * The root of the app: onboarding on a first launch, and everything else after it.
 *
 * @param {object} props
 * @param {string} [props.serverAddress]
 * @param {import('./services/billing.js').Billing} [props.billing]
 */
const Shell = ({ serverAddress, billing }) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const hasFonts = useLazyValue(fonts) !== null;
  const [preferences, remember] = useStoredPreferences();
  const [wantsAccount, setWantsAccount] = useState(false);

  const finishOnboarding = (choice) => {
    setWantsAccount(choice === 'account');
    remember({ isOnboarded: true });
  };

  if (OPENED_BY_MAIL && preferences?.isOnboarded === false) remember({ isOnboarded: true });

  const isReady = preferences !== null && hasFonts;
  useEffect(() => {
    if (isReady) keepOfflineCopy();
  }, [isReady]);

  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider
        initialMetrics={initialWindowMetrics}
        style={{ backgroundColor: PALETTES[scheme].surface }}
      >
        <StatusBar style="auto" />
        <CrashGuard>
          {isReady && !preferences.isOnboarded && (
            <Onboarding preferences={preferences} onChange={remember} onFinish={finishOnboarding} />
          )}
          {preferences?.isOnboarded && (
            <LazyMain
              hasFonts={hasFonts}
              serverAddress={serverAddress}
              billing={billing}
              preferences={preferences}
              wantsAccount={wantsAccount}
            />
          )}
        </CrashGuard>
        <TapShield />
      </SafeAreaProvider>
    </SchemeContext>
  );
};

export default Shell;
