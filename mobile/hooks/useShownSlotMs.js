import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectChosenSlotMs } from '../store/forecast/index.js';

const neverChanged = () => true;

/** The chosen hour. A screen that is not in front keeps its last one, and so sits out a scrub. */
export const useShownSlotMs = () =>
  useSelector(selectChosenSlotMs, useIsFocused() ? Object.is : neverChanged);
