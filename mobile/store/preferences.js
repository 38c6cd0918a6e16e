import { createSlice } from '@reduxjs/toolkit';
import { writePreferences } from '../services/preferences.js';
import { whenChanged } from './whenChanged.js';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    regionChosen: (state, { payload: region }) => {
      state.region = region;
    },
    accessChosen: (state, { payload: access }) => {
      state.access = access;
    },
    layersChosen: (state, { payload: layers }) => {
      state.layers = layers;
    },
  },
  selectors: {
    selectRegion: (state) => state.region,
    /** @returns {'shore' | 'boat' | 'both'} */
    selectAccess: (state) => state.access,
    /** @returns {string[]} the chart layers that are on */
    selectLayers: (state) => state.layers,
  },
});

export const { regionChosen, accessChosen, layersChosen } = preferencesSlice.actions;
export const { selectRegion, selectAccess, selectLayers } = preferencesSlice.selectors;

export const listenForPreferences = (startListening) =>
  startListening({
    predicate: whenChanged(preferencesSlice.selectSlice),
    effect: (_, { getState, extra }) => writePreferences(extra.storage, getState().preferences),
  });
