import { fireEvent, render, screen } from '@testing-library/react-native';
import '../app/main.jsx';
import { phoneStorage } from '../services/device/phoneStorage.js';
import { writePreferences } from '../services/preferences.js';
import Shell from '../Shell.jsx';

test('a returning guest opens on the Chart and can change tabs', async () => {
  await writePreferences(phoneStorage, { isOnboarded: true });
  render(<Shell />);

  expect(await screen.findByRole('tab', { name: 'Chart' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});
