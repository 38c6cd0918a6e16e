/** `Gusts 18 mph`, or null when they are unknown or no stronger than the wind. */
export const describeGusts = ({ gust_mph: gustMph, wind_mph: windMph }) =>
  Math.round(gustMph) > Math.round(windMph) ? `Gusts ${Math.round(gustMph)} mph` : null;

/** `Rain 20%`, or null when there is no chance or no forecast. */
export const describeChance = (name, pct) => (pct >= 1 ? `${name}\u00A0${Math.round(pct)}%` : null);

/** `62°F`, or null when unknown. */
export const describeAir = ({ air_f: airF }) => (airF === null ? null : `${Math.round(airF)}°F`);
