/** Every colour and measurement of the app. LOOK.md gives the reasons. */

const light = {
  page: '#F5F5F5',
  surface: '#FFFFFF',
  tile: '#F8F9FA',
  field: '#FAFAFA',
  chip: '#EDF2F7',
  tint: '#E8F5F6',
  highlight: '#C9F3F8',
  rule: '#E2E8F0',
  fieldBorder: '#718096',
  scrim: 'rgba(0, 0, 0, 0.5)',
  rim: 'transparent',

  ink: '#2D3748',
  muted: '#4A5568',
  link: '#005A8C',
  error: '#B71C1C',
  success: '#1B5E20',
  warning: '#8A3B00',

  aqua: '#44DBE9',
  onAqua: '#2D3748',
  blue: '#0077B6',
  deepBlue: '#023E66',
  onBlue: '#FFFFFF',
  plotLine: '#0077B6',
  plotFill: '#D9F6FA',

  errorGround: '#FFF1F1',
  successGround: '#E6F4E7',
  warningGround: '#FFF3E0',
  warningEdge: '#FF9800',

  water: '#C4E4F2',
  shallows: '#D6EDF7',
  land: '#EFE6CE',
  landEdge: '#8C866E',
  waterName: '#245C7A',
};

const dark = {
  ...light,
  page: '#0E161F',
  surface: '#19242F',
  tile: '#202D3A',
  field: '#121C26',
  chip: '#2A3949',
  tint: '#173A43',
  highlight: '#174955',
  rule: '#2E3E4F',
  fieldBorder: '#7F91A5',
  scrim: 'rgba(0, 0, 0, 0.65)',
  rim: '#7F91A5',

  ink: '#EDF2F7',
  muted: '#B4C1CF',
  link: '#7FD8F7',
  error: '#FFA9A3',
  success: '#8FDB9B',
  warning: '#FFD199',

  onAqua: '#101820',
  plotLine: '#5CC8F0',
  plotFill: '#173F52',

  errorGround: '#3B1C1E',
  successGround: '#173322',
  warningGround: '#3A2810',

  water: '#0F2C3D',
  shallows: '#16394D',
  land: '#33352E',
  landEdge: '#6F6C58',
  waterName: '#8FC6E3',
};

export const PALETTES = { light, dark };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 8, card: 12, pill: 25 };

/** The least side of anything that can be tapped, sized for a wet thumb. */
export const TARGET_PT = 48;

/** Lists and forms keep to this width in a wide window. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };

export const SHADOWS = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.22)' },
};

/** A control raised over the chart. A shadow cannot be seen in the dark, so there it has a rim. */
export const floatingOn = ({ surface, rim }) => ({
  backgroundColor: surface,
  boxShadow: `0 0 0 1px ${rim}, ${SHADOWS.floating.boxShadow}`,
});

export const PRESSED = { opacity: 0.6 };

export const FONTS = {
  regular: 'Barlow_400Regular',
  italic: 'Barlow_500Medium_Italic',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
};

const type = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const TYPE = {
  display: type(FONTS.bold, 28, 34),
  heading: type(FONTS.bold, 24, 29),
  title: type(FONTS.bold, 20, 25),
  cardTitle: type(FONTS.bold, 18, 23),
  strong: type(FONTS.semibold, 16, 22),
  body: type(FONTS.regular, 16, 22),
  label: type(FONTS.semibold, 14, 19),
  detail: type(FONTS.regular, 14, 19),
  caption: type(FONTS.regular, 12, 16),
  tag: type(FONTS.semibold, 12, 16),
  eyebrow: { ...type(FONTS.bold, 12, 16), letterSpacing: 1.4, textTransform: 'uppercase' },
};
