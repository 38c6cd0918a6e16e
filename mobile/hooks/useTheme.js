import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../config/theme.js';

/** `light` or `dark`. The root follows the phone's setting, so that only it subscribes. */
export const SchemeContext = createContext('light');

export const useColors = () => PALETTES[use(SchemeContext)];

/**
 * Turns a style sheet that depends on the palette into a hook.
 * @example const useStyles = themedStyles((colors) => ({ card: { backgroundColor: colors.surface } }));
 */
export const themedStyles = (describe) => {
  const sheets = {};
  const sheetFor = (scheme) => (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
};
