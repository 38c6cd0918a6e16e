import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import Card from './components/ui/Card.jsx';
import EmptyState from './components/ui/EmptyState.jsx';
import Shell from './Shell.jsx';

const serverAddress = process.env.EXPO_PUBLIC_SERVER_ADDRESS;

// Left unset, the web build calls the server that it was loaded from. A phone has none to fall
// back on, and would seem for ever out of signal.
const Grassline = () =>
  serverAddress || Platform.OS === 'web' ? (
    <Shell serverAddress={serverAddress} />
  ) : (
    <Card style={{ flex: 1 }}>
      <EmptyState
        icon="construct-outline"
        title="This build has no server"
        hint="Build it again with EXPO_PUBLIC_SERVER_ADDRESS set to the API’s https address."
      />
    </Card>
  );

registerRootComponent(Grassline);
