import { coastTime } from '@grassline/rules/time';

/** Marks a shown time as Eastern when the phone's own clock would read otherwise at that moment. */
export const withZone = (text, atMs) =>
  coastTime(atMs).offset === -new Date(atMs).getTimezoneOffset() ? text : `${text} ET`;
