export const SAFETY_NOTICE =
  'Grassline is a guide, not a safety or navigation device. Check official forecasts, and follow state rules.';

export const SEASON_NOTICE = 'Biting does not mean legal to keep.';

export const NOT_RECORDED = 'Not recorded';

export const STATE_RULES_URL = 'https://myfwc.com/fishing/saltwater/recreational/';
export const RED_TIDE_URL = 'https://myfwc.com/research/redtide/statewide/';
