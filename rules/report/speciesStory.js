import { isBiting, isPeaking } from '../species/index.js';
import { fishWords, listed, paragraph } from './phrases.js';

const NAMED_AT_MOST = 3;

export const speciesStory = ({ species, month }) => {
  const [lastMonth, nextMonth] = [((month + 10) % 12) + 1, (month % 12) + 1];
  const standingOf = (code) => {
    if (isPeaking(code, month)) return 'peak';
    if (!isBiting(code, lastMonth)) return 'arriving';
    return isBiting(code, nextMonth) ? 'steady' : 'leaving';
  };
  const tell = (standing, sentenceFor) => {
    const codes = species.filter((code) => standingOf(code) === standing).slice(0, NAMED_AT_MOST);
    return codes.length > 0 && sentenceFor(listed(codes.map(fishWords)));
  };
  return paragraph(
    tell('peak', (fish) => `This is prime time for ${fish}.`),
    tell('steady', (fish) => `${fish} are usually steady.`),
    tell('arriving', (fish) => `Look for ${fish} to pick up this month.`),
    tell('leaving', (fish) => `${fish} tend to taper off by the end of the month.`),
  );
};
