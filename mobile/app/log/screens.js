import { forMembers } from '../shared/members-only.jsx';
import CatchDetail from './catches/catch-detail.jsx';
import CatchEditor from './editor/catch-editor.jsx';
import BoatEditor from './tackle/boat-editor.jsx';
import GearEditor from './tackle/gear-editor.jsx';
import TripDetail from './trips/trip-detail.jsx';
import TripEditor from './trips/trip-editor.jsx';

export const LOG_SCREENS = [
  { name: 'CatchEditor', path: 'catch-editor', title: 'Log a catch', component: CatchEditor },
  { name: 'CatchDetail', path: 'catch/:catchId', title: 'Catch', component: CatchDetail },
  { name: 'TripEditor', path: 'trip-editor', title: 'Log a trip', component: TripEditor },
  { name: 'TripDetail', path: 'trip/:tripId', title: 'Trip', component: TripDetail },
  { name: 'BoatEditor', path: 'boat-editor', title: 'Boat', component: BoatEditor },
  { name: 'GearEditor', path: 'gear-editor', title: 'Gear', component: GearEditor },
].map((screen) => forMembers({ ...screen, tab: 'Log' }));
