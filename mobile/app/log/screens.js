export const LOG_SCREENS = [];
