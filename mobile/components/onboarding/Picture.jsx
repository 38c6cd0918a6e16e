import { use } from 'react';
import { Appearance, Image, Platform } from 'react-native';
import charlotteHarborDark from '../../assets/onboarding/charlotte_harbor-dark.webp';
import charlotteHarborLight from '../../assets/onboarding/charlotte_harbor-light.webp';
import chartDark from '../../assets/onboarding/chart-dark.webp';
import chartLight from '../../assets/onboarding/chart-light.webp';
import naplesDark from '../../assets/onboarding/naples-dark.webp';
import naplesLight from '../../assets/onboarding/naples-light.webp';
import sarasotaDark from '../../assets/onboarding/sarasota-dark.webp';
import sarasotaLight from '../../assets/onboarding/sarasota-light.webp';
import tampaBayDark from '../../assets/onboarding/tampa_bay-dark.webp';
import tampaBayLight from '../../assets/onboarding/tampa_bay-light.webp';
import tideDark from '../../assets/onboarding/tide-dark.webp';
import tideLight from '../../assets/onboarding/tide-light.webp';
import { SchemeContext } from '../../hooks/useTheme.js';

const IS_BROWSER = Platform.OS === 'web';

const PICTURES = {
  chart: { light: chartLight, dark: chartDark },
  tide: { light: tideLight, dark: tideDark },
  tampa_bay: { light: tampaBayLight, dark: tampaBayDark },
  sarasota: { light: sarasotaLight, dark: sarasotaDark },
  charlotte_harbor: { light: charlotteHarborLight, dark: charlotteHarborDark },
  naples: { light: naplesLight, dark: naplesDark },
};

/** Has a browser fetch a picture ahead, so that it is drawn in the same frame as its words. */
export const preloadPicture = (name) => {
  if (IS_BROWSER) Image.prefetch(PICTURES[name][Appearance.getColorScheme()].uri).catch(() => {});
};

/**
 * One of the pictures that `npm run artwork:build` draws.
 * @param {{ name: keyof PICTURES }} props
 */
const Picture = ({ name, style }) => {
  const source = PICTURES[name][use(SchemeContext)];
  // A browser draws `source` only from the second render.
  return (
    <Image
      aria-hidden
      source={source}
      defaultSource={IS_BROWSER ? source : undefined}
      fadeDuration={0}
      style={style}
    />
  );
};

export default Picture;
