import { registerRootComponent } from 'expo';
import Shell from './Shell.jsx';

// Left unset, the web build calls the server that it was loaded from.
const Grassline = () => <Shell serverAddress={process.env.EXPO_PUBLIC_SERVER_ADDRESS} />;

registerRootComponent(Grassline);
