import { project } from '@grassline/chart/drawing.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { boxHolds } from '../../components/chart/plan/boxes.js';
import { ROAMING_BOX } from '../../components/chart/plan/camera.js';
import { locate } from '../../services/device/location.js';

/**
 * The phone's position. It is read whenever the chart comes to the front if that is already
 * allowed; only `find` may ask for permission, and gives the position if it is on the chart.
 *
 * @returns {{
 *   position: { lat: number, lon: number } | null,
 *   state: 'searching' | 'denied' | 'unavailable' | 'off_chart' | null,
 *   find: () => Promise<object | null>,
 *   dismiss: () => void,
 * }}
 */
export const useMyLocation = () => {
  const [position, setPosition] = useState(null);
  const [state, setState] = useState(null);

  useFocusEffect(
    useCallback(() => {
      locate({ mayAsk: false }).then((fix) => setPosition(fix.position ?? null));
    }, []),
  );

  const find = async () => {
    setState('searching');
    const fix = await locate({ mayAsk: true });
    const isOnChart = !fix.problem && boxHolds(ROAMING_BOX, project(fix.position));
    setPosition(fix.position ?? null);
    setState(isOnChart ? null : (fix.problem ?? 'off_chart'));
    return isOnChart ? fix.position : null;
  };

  return { position, state, find, dismiss: () => setState(null) };
};
