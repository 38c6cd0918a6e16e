/**
 * The signed-in user's log. Every write lands in the phone's storage first, and sync follows by
 * itself; docs/sync.md has the protocol.
 *
 * The thunks are plain, so `await dispatch(…)` gives their result. One that writes resolves only
 * once the phone has stored the change, and otherwise rejects with a `message` for the angler.
 */
import { logbookSlice } from './state.js';

/**
 * @typedef {object} LogRecord - the RECORD_FIELDS of its kind, and these. A `trip_id`, `gear_id` or
 *   `boat_id` may name a record that has been deleted or has yet to arrive.
 * @property {string} id
 * @property {'local' | 'synced'} sync_status - `local` while an edit or its photo waits
 * @property {Record<string, string> | null} problems - by field, why the server rejected it
 *
 * Catches only:
 * @property {object | null} conditions - `tide_ft`, `tide_phase` (both null away from this coast),
 *   `wind_mph`, `wind_dir_deg`, `air_f` (null where not recorded), `moon_phase`, `solunar`, `light`
 *   and `is_sample`
 * @property {'pending' | 'filled' | 'failed'} conditions_status
 * @property {string | null} photo_name - set whenever it has a photo; see `usePhotoUri`
 * @property {string | null} photo_problem - why its photo can never be uploaded
 */

export const logbookSlices = [logbookSlice];

export {
  /** `loading`, `loaded` or `failed`. After a failed read, `syncNow` is the retry. */
  selectLogStatus,
  /** Newest first. */
  selectCatches,
  /** Newest first. */
  selectTrips,
  /** By name. */
  selectBoats,
  /** By name. */
  selectGear,
  /** `(state, kind, id)` → a LogRecord, or null. */
  selectRecord,
  /** In the order that they were added. */
  selectHomeSpotIds,
  /** How many records, deletions included, hold something that the server has not got. */
  selectUnsentCount,
  /**
   * `{ status: 'idle' | 'sending' | 'offline' | 'failed', message, syncedAtMs }`. While
   * `syncedAtMs` is null this phone has never had the whole log, so an empty list proves nothing.
   */
  selectSyncState,
  /** What `saveDraft` last stored, or null. */
  selectDraft,
  /** `[{ code, earned_at }]`. Titles and progress come from `badgeProgress` in the rules. */
  selectEarnedBadges,
  /** The codes of new badges, until they are given to `markCelebrated`. */
  selectBadgesToCelebrate,
  profileChanged,
} from './state.js';

export {
  /**
   * `saveRecord({ kind, values, original? })` → the LogRecord.
   *
   * Without `original` it creates a record. To edit, pass the record as it was when the form opened:
   * only the values that differ from it are sent, so another phone's edits survive. Values that break
   * a rule reject with a RecordError.
   *
   * A catch's spot follows from its position, and a new catch with `trip_id` undefined joins the trip
   * that covers its time. Its photo is the value `photo_name`: one from `keepPhoto`, or null.
   */
  saveRecord,
  /** `deleteRecord({ kind, id })`. Catches outlive their trip and gear, and trips their boat. */
  deleteRecord,
  /** `setHomeWater(spotId, isHome)` */
  setHomeWater,
  /** `retryConditions(catchId)`, for a catch whose conditions have failed. */
  retryConditions,
} from './records.js';

export {
  /** `saveDraft(anyJson)` keeps a half-written catch, and any photo it names. Null clears it. */
  saveDraft,
  /** `markCelebrated(codes)` */
  markCelebrated,
} from './notes.js';

export {
  /** `keepPhoto(uris)` copies what `pickPhoto` gave into the app's storage → its `photo_name`. */
  keepPhoto,
  /** `uploadPhoto(photoName, { signal })` → its `photo_key`. The catch reuses the upload. */
  uploadPhoto,
  /** `openPhoto(owner, { size, signal })` → `{ uri, close }` or null. Screens use `usePhotoUri`. */
  openPhoto,
} from './photos.js';

export {
  /**
   * `logExportFiles(serverExport)` → `[{ name, data }]`: JSON, CSV, GPX and photos, unsent work
   * included. With null for the reply of `GET /export`, it exports what this phone holds.
   */
  logExportFiles,
} from './exportFiles.js';

export {
  /** Resolves once all that can be done now is done, and never rejects: see `selectSyncState`. */
  syncNow,
  /** `eraseLocalLog(userId)` removes that user's records, draft and photos from this phone. */
  eraseLocalLog,
  listenForLogbook,
} from './activeLog.js';
