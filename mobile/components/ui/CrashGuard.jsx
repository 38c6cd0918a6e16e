import { ErrorBoundary as Boundary } from 'react-error-boundary';
import EmptyState from './EmptyState.jsx';
import TapButton from './TapButton.jsx';

/**
 * Keeps a fault in one screen from blanking the app.
 * @param {{ onLeave?: () => void }} props - offers a way back as well as a retry
 */
const CrashGuard = ({ onLeave, children }) => (
  <Boundary
    fallbackRender={({ resetErrorBoundary }) => (
      <EmptyState
        icon="help-buoy-outline"
        title="This screen hit a snag"
        hint="Your catch log is untouched. Try it again."
      >
        <TapButton label="Try again" onPress={() => resetErrorBoundary()} />
        {onLeave && <TapButton variant="plain" label="Go back" onPress={() => onLeave()} />}
      </EmptyState>
    )}
  >
    {children}
  </Boundary>
);

export default CrashGuard;
