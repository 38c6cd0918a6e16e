import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { watchLifecycle } from '../services/device/lifecycle.js';
import { createServices } from '../services/index.js';
import { createStore } from '../store/index.js';
import { checkClock, noteConnection, resume } from '../store/lifecycle.js';
import { restoreSession } from '../store/session/index.js';
import Navigation from './navigation.jsx';

/** Everything after onboarding: builds the store, restores the session, then shows the screens. */
const Main = ({ serverAddress, billing, preferences, wantsAccount }) => {
  const [store] = useState(() =>
    createStore({ services: createServices({ serverAddress, billing }), preferences }),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    store.dispatch(restoreSession()).then(() => setIsRestored(true));
  }, [store]);

  useEffect(() => {
    if (!isRestored) return undefined;
    store.dispatch(resume());
    return watchLifecycle({
      onTick: () => store.dispatch(checkClock()),
      onForeground: () => store.dispatch(resume()),
      onConnection: (isOnline) => store.dispatch(noteConnection(isOnline)),
    });
  }, [store, isRestored]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        {isRestored && <Navigation wantsAccount={wantsAccount} />}
      </GestureHandlerRootView>
    </Provider>
  );
};

export default Main;
