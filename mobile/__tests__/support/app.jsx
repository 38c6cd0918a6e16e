import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { startForked } from '@grassline/dev/forked.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { Linking, StyleSheet } from 'react-native';
import '../../app/main.jsx';
import { createServices } from '../../services/index.js';
import { writePreferences } from '../../services/preferences.js';
import Shell from '../../Shell.jsx';
import { createStore } from '../../store/index.js';
import { openSession } from '../../store/session/index.js';

/** A Wednesday morning. */
const NOW = '2027-01-13T09:10:00-05:00';

/** Jest has no native networking, so axios goes through Node's. */
const sendThroughNode = async (config) => {
  const { method, headers, data, validateStatus } = config;
  if (data instanceof FormData) throw new AxiosError('Network Error');
  const request = http.request(axios.getUri(config), { method, headers: headers.toJSON() });
  const [reply] = await once(request.end(data), 'response');
  const response = { status: reply.statusCode, headers: reply.headers, data: await text(reply) };
  if (validateStatus(response.status)) return response;
  throw new AxiosError('Refused', undefined, config, request, response);
};

/**
 * Gives a test file the real API as `{ address, member, log }`, and each of its tests a wiped phone
 * that may write no error or warning to the console.
 */
export const setUpApp = () => {
  const api = {};
  let server;
  let complaints;
  let signal;

  beforeAll(async () => {
    server = await startForked(require.resolve('./apiEntry.js'), { now: NOW });
    Object.assign(api, server.api);
    const realNow = Date.now;
    const aheadMs = Date.parse(NOW) - realNow();
    Date.now = () => realNow() + aheadMs;
  });

  beforeEach(async () => {
    await AsyncStorage.clear();
    Linking.getInitialURL.mockResolvedValue(null);
    // A store outlives its test, and must then hear nothing more.
    const own = { isLost: false };
    signal = own;
    axios.defaults.adapter = async (config) => {
      const reply = own.isLost || sendThroughNode(config);
      await Promise.allSettled([reply]);
      return own.isLost ? new Promise(() => {}) : reply;
    };
    complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
  });

  afterEach(() => {
    signal.isLost = true;
    const lines = complaints.flatMap(({ mock }) => mock.calls.map((call) => call.join(' ')));
    complaints.forEach((spy) => spy.mockRestore());
    // Real replies arrive when they will, not only while a test is waiting.
    expect(lines.filter((line) => !line.includes('not wrapped in act'))).toEqual([]);
  });

  afterAll(() => server.stop());

  return api;
};

/** Launches the app from a link, on a phone that has been through onboarding. */
export const openApp = async (api, path, { member } = {}) => {
  const services = createServices({ serverAddress: api.address });
  if (member) {
    services.http.defaults.adapter = () => new Promise(() => {});
    createStore({ services, preferences: {} }).dispatch(openSession(member));
  }
  await writePreferences(services.storage, { isOnboarded: true });
  Linking.getInitialURL.mockResolvedValue(`grassline://${path}`);
  render(<Shell serverAddress={api.address} />);
};

const measured = new WeakSet();

export const nativeViews = (check) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && check(node));

/** Jest lays nothing out, and charts draw only once they have a size. */
const layOut = () => {
  for (const view of nativeViews((node) => node.props.onLayout && !measured.has(node))) {
    measured.add(view);
    const { flex, height = flex ? 640 : 80 } = StyleSheet.flatten(view.props.style) ?? {};
    const layout = { x: 0, y: 0, width: 390, height };
    act(() => void view.props.onLayout({ nativeEvent: { layout }, persist: () => {} }));
  }
};

/** Waits until the screen in front shows each of these, as text or as a label. */
export const expectShown = (...phrases) =>
  waitFor(() => {
    layOut();
    const isShown = (phrase) =>
      screen.queryAllByText(phrase).length > 0 || screen.queryAllByLabelText(phrase).length > 0;
    expect(phrases.filter((phrase) => !isShown(phrase))).toEqual([]);
  });
