import Launch from './launch.jsx';
import SpotDetail from './spot-detail.jsx';
import TideStation from './tide-station.jsx';

export const PLACE_SCREENS = [
  { name: 'SpotDetail', path: 'spot/:spotId', title: 'Spot', component: SpotDetail },
  { name: 'TideStation', path: 'tide/:stationId', title: 'Tide station', component: TideStation },
  { name: 'Launch', path: 'launch/:launchId', title: 'Launch', component: Launch },
];
