import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import launches from '@grassline/chart/snapshot/launches.json' with { type: 'json' };
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { SCREENS } from '../app/navigation.jsx';
import { TAB_PATHS } from '../app/tabs/index.jsx';
import * as tidePlot from '../components/tides/tidePlot.js';
import '../index.js';
import Shell from '../Shell.jsx';
import { expectShown, nativeViews, openApp, setUpApp } from './support/app.jsx';
import { pickedPhoto } from './support/fileSystem.js';

// Loading the app is most of the cost, and is paid for each file on each platform: hence one file.
const api = setUpApp();

const CRASHED = 'This screen hit a snag';
const FOR_MEMBERS = ['Sign in first'];
const TODAY_FOR_PRO = ['Morning report', 'Best spots', 'What to throw', /^Predicted tide\. /];
const both = (...phrases) => ({ guest: phrases, pro: phrases });

/** What each route has to show. A route that is missing here fails. */
const CONTENT = {
  Today: {
    guest: ['Across all of Tampa Bay · Sample', 'The full morning report'],
    pro: TODAY_FOR_PRO,
  },
  Chart: {
    guest: [/^Chart of Tampa Bay with \d{3}/, /^Last updated/, 'Unlock every hour with Pro'],
    pro: [/^Chart of Tampa Bay with \d{3}/, /^Last updated/, 'Hour'],
  },
  Log: { guest: ['No catches yet'], pro: ['4 catches', 'Synced'] },
  Settings: { guest: ['Browsing as a guest'], pro: ['Pro plan', 'Export data'] },
  SpotDetail: {
    guest: [/^Score \d+$/, 'Usually biting now', 'Unlock with Pro'],
    pro: [/^Tide: .* of 30 points$/, 'Your catches here', /^Yesterday, /],
  },
  TideStation: both('St. Petersburg', /^High at \d/),
  Launch: both(launches[0].name, 'Best spots nearby', /^Last updated/),
  CatchEditor: { guest: FOR_MEMBERS, pro: ['New catch', 'From GPS'] },
  CatchDetail: { guest: FOR_MEMBERS, pro: ['At that moment', /^Air \d+°F$/] },
  TripEditor: { guest: FOR_MEMBERS, pro: ['New trip', 'Still fishing'] },
  TripDetail: { guest: FOR_MEMBERS, pro: ['4 h', 'The water you fished'] },
  BoatEditor: { guest: FOR_MEMBERS, pro: ['Length in feet'] },
  GearEditor: { guest: FOR_MEMBERS, pro: ['New gear', 'Lure'] },
  CreateAccount: { guest: ['7 days of Pro, free'], pro: TODAY_FOR_PRO },
  LogIn: { guest: ['Welcome back'], pro: TODAY_FOR_PRO },
  MailCode: both('8-digit code'),
  MailLink: both('Part of this link is missing.'),
  Paywall: { guest: ['Subscriptions are not available in this build.'], pro: [/^You’re on Pro/] },
  StoredData: both('On our server'),
  Credits: both('Coastline'),
  NewPassword: { guest: FOR_MEMBERS, pro: ['Current password'] },
  DeleteAccount: { guest: FOR_MEMBERS, pro: ['4 catches', 'Type DELETE to confirm'] },
};

const ROUTES = [...Object.entries(TAB_PATHS), ...SCREENS.map(({ name, path }) => [name, path])];

const withIds = (path) => {
  const [fish] = api.log.catches;
  const ids = {
    catchId: fish.id,
    tripId: fish.trip_id,
    spotId: fish.spot_id,
    stationId: '8726520',
    launchId: launches[0].id,
  };
  return path.replace(/:(\w+)/, (_, param) => ids[param]);
};

const openAsPro = (path) => openApp(api, path, { member: api.member });
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** A browser forgives both of these: a phone drops the text, and Android throws on the path. */
const expectFitForNativeViews = () => {
  const holdsText = ({ children }) => children.some((child) => typeof child === 'string');
  expect(nativeViews((view) => view.type !== 'Text' && holdsText(view))).toHaveLength(0);
  const paths = nativeViews(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);
  expect(paths.filter((d) => !/^(\s*m[\d\s.,eachlmqstvz+-]+)?$/i.test(d))).toEqual([]);
  expect(screen.queryByText(CRASHED, { includeHiddenElements: true })).toBeNull();
};

beforeEach(() => {
  const allowed = { granted: true, canAskAgain: true };
  Location.getForegroundPermissionsAsync.mockResolvedValue(allowed);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(allowed);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 27.6985, longitude: -82.645, accuracy: 8 },
  });
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(allowed);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(allowed);
});

describe.each(['guest', 'pro'])('as %s', (plan) => {
  test.each(ROUTES)('%s opens from its link', async (name, path) => {
    await openApp(api, withIds(path), { member: plan === 'pro' && api.member });
    await expectShown(...CONTENT[name][plan]);
    expectFitForNativeViews();
  });
});

test('a first launch leads through onboarding to a coloured chart', async () => {
  render(<Shell serverAddress={api.address} />);
  await expectShown(/^Know where the bite is/);
  const [pager] = nativeViews(({ props }) => props.pagingEnabled);
  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 2 * 480 } } });
  await press('Browse as guest');
  await expectShown(...CONTENT.Chart.guest);
  expect(screen.getAllByTestId('score-pin', { includeHiddenElements: true })).not.toHaveLength(0);
});

test('each section of the Log shows the angler’s own records', async () => {
  await openAsPro('log');
  for (const [section, phrase] of [
    ['Trips', 'Yesterday'],
    ['Gear', 'Skinny Dipper'],
    ['Badges', /^First catch: /],
    ['Patterns', 'By tide'],
  ]) {
    await press(section, 'tab');
    await expectShown(phrase);
    expectFitForNativeViews();
  }
});

test('a screen reader can step the tide curve', async () => {
  await openApp(api, 'tide/8726520');
  const slider = await screen.findByLabelText('Predicted tide');
  expect(slider.props).toMatchObject({ accessibilityRole: 'adjustable' });
  expect(slider.props.role).toBeUndefined();
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await expectShown(/^Wed, 10:\d\d AM/);
});

test('a closed water’s rule takes the place of the list that it was opened from', async () => {
  await openApp(api, 'chart');
  await press('Best spots');
  await press(/^Stations, launches/);
  await press('Closed water', 'radio');
  fireEvent.press((await screen.findAllByText(/^No entry/))[0]);
  await expectShown('The rule');
  expect(nativeViews(({ type }) => type === 'Modal')).toHaveLength(1);
  await press('Close');
  await expectShown('Around Tampa Bay');
});

test('a crash in one screen leaves the log usable, and the screen can be tried again', async () => {
  const plot = jest.spyOn(tidePlot, 'plotTide').mockImplementation(() => {
    throw new Error('A fault in the tide curve');
  });
  await openAsPro('today');
  await expectShown(CRASHED);
  plot.mockRestore();
  console.error.mockClear();

  await press('Log', 'tab');
  await expectShown('4 catches');
  await press('Today', 'tab');
  await press('Try again');
  await expectShown(...TODAY_FOR_PRO);
});

test('a build that was given no server says so', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await expectShown(/EXPO_PUBLIC_SERVER_ADDRESS/);
});

test('signing in puts the tokens in the keychain and nowhere else', async () => {
  await openApp(api, 'sign-in');
  fireEvent.changeText(await screen.findByLabelText('Email'), api.member.email);
  fireEvent.changeText(screen.getByLabelText('Password'), api.member.password);
  await press('Sign in');
  await press('Settings', 'tab');

  const { access, refresh } = JSON.parse(await SecureStore.getItemAsync('v1.tokens'));
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain(api.member.email);
  expect([access, refresh].filter((token) => stored.includes(token))).toEqual([]);

  await press('Sign out');
  fireEvent.press(await screen.findByLabelText('Sign out'));
  await expectShown('Browsing as a guest');
  expect(await SecureStore.getItemAsync('v1.tokens')).toBeNull();
});

test('the export reaches the share sheet as a zip', async () => {
  await openAsPro('settings');
  await press(/Export data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  const zip = await JSZip.loadAsync(readFileSync(fileURLToPath(uri), 'base64'), { base64: true });
  expect(mimeType).toBe('application/zip');
  expect(JSON.parse(await zip.file('grassline.json').async('string')).catches).toHaveLength(4);
});

describe('the catch form', () => {
  test('offers only the library once the camera is denied', async () => {
    const mayAsk = { granted: false, status: 'denied', canAskAgain: true };
    ImagePicker.getCameraPermissionsAsync.mockResolvedValue(mayAsk);
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openAsPro('catch-editor');
    await expectShown('From GPS');
    await press('Take photo');
    await expectShown(/^The camera is off/, 'Choose photo');
    expect(screen.queryByText('Take photo')).toBeNull();
  });

  test('asks for a pin when location is denied, and reads out why it cannot save', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await openAsPro('catch-editor');
    await expectShown(/^Location is off/);
    fireEvent.changeText(screen.getByLabelText('Length in inches'), '95');
    await press('Save catch');
    await expectShown(/1–80 inches/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('1–80 inches'),
    );
    await press('Place: No pin yet');
    await expectShown('Chart. Tap to place the pin.');
    expectFitForNativeViews();
  });

  test('asks for a pin when the phone gives only an approximate location', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 27.7, longitude: -82.6, accuracy: 3000 },
    });
    await openAsPro('catch-editor');
    await expectShown(/only an approximate location/, 'No pin yet');
  });

  test('holds the species sheet back until the sheet in use has closed', async () => {
    let takePhoto;
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise((resolve) => (takePhoto = resolve)));
    await openAsPro('catch-editor');
    await press('Take photo');
    await press(/^Time: /);
    takePhoto(pickedPhoto());
    await screen.findByText('No suggestions', { includeHiddenElements: true });
    expect(nativeViews(({ type }) => type === 'Modal')).toHaveLength(1);
    await press('Done');
    await expectShown('Choose the species');
    expectFitForNativeViews();
  });

  test('asks before a swipe back or the back button loses what was typed', async () => {
    await openAsPro('catch-editor');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'On the last cast');
    if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else {
      const [held] = nativeViews(({ props }) => props.preventNativeDismiss);
      act(() => held.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
    }
    await press('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('On the last cast');
  });

  if (Platform.OS === 'android') {
    test('recovers the photo when the app was closed behind the camera', async () => {
      ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
      await openAsPro('catch-editor');
      await press('Take photo');
      const draftKey = `v1/log/${api.member.user.id}/draft`;
      await waitFor(async () => expect(await AsyncStorage.getItem(draftKey)).toContain('camera'));
      screen.unmount();

      ImagePicker.getPendingResultAsync.mockResolvedValueOnce(pickedPhoto());
      await openApp(api, 'log');
      await press(/Unfinished catch/);
      await expectShown('Remove photo');
    });
  }
});
