/** `Flat · Boat`, leaving out whatever is missing. */
export const joinFacts = (facts) => facts.filter(Boolean).join(' · ');

/** `2020–2024`, or `2024` when the first is the last. */
export const formatYears = (firstAndLast) => [...new Set(firstAndLast)].join('–');
