import { createHttpClient } from '../../services/http/client.js';
import { saveRecord, selectCatches, syncNow } from '../../store/logbook/index.js';
import { startPhone } from './phone.js';
import { OFFLINE, ONLINE } from './signals.js';

const BY_ST_PETE_STATION = { lat: 27.7606, lon: -82.6269 };
const A_REDFISH = {
  species: 'redfish',
  caught_at: '2027-01-09T12:00:00.000Z',
  ...BY_ST_PETE_STATION,
};

/** A phone whose `signal` and clock error `skewMs` a test may change, once its first sync is over. */
export const startLogPhone = async ({ signal = ONLINE, skewMs = 0, ...options }) => {
  const { stack } = options;
  const phone = { signal, skewMs, requests: [] };
  const http = createHttpClient(stack.address);
  http.defaults.adapter = (request) => {
    phone.requests.push(request.url);
    return phone.signal(request);
  };
  const nowMs = () => stack.clock.nowMs() + phone.skewMs;
  const started = await startPhone({ ...options, services: { http, nowMs, ...options.services } });
  const { dispatch, getState } = started.store;
  await dispatch(syncNow());

  return Object.assign(phone, started, {
    dispatch,
    select: (selector, ...rest) => selector(getState(), ...rest),
    catches: () => selectCatches(getState()),
    save: (kind, values, original) => dispatch(saveRecord({ kind, values, original })),
    log: (values) => phone.save('catches', { ...A_REDFISH, ...values }),
    edit: (fish, values) => phone.save('catches', values, fish),

    /** Has this signal for one whole sync, and then none. */
    syncWith: async (duringSync = ONLINE) => {
      phone.signal = duringSync;
      await dispatch(syncNow());
      phone.signal = OFFLINE;
    },

    /** The app is closed, and opened again with no signal. */
    restart: () => {
      phone.signal = () => new Promise(() => {});
      return startLogPhone({
        ...options,
        device: started.device,
        signal: OFFLINE,
        skewMs: phone.skewMs,
      });
    },
  });
};

/** A phone that has synced once and is now out of reach. */
export const startOfflinePhone = async (options) =>
  Object.assign(await startLogPhone(options), { signal: OFFLINE });

export const onServer = (stack, member) => stack.context.services.logbook.exportOf(member.user.id);
