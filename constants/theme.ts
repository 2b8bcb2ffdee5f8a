export type Status = 'green' | 'amber' | 'red' | 'orange' | 'grey';
export type Accent = Status | 'brand';
export type Tone = Accent | 'plain' | 'muted' | 'title' | 'onFill';
export type Fill = 'brand' | 'green' | 'amber' | 'red';

interface Colors {
  page: string;
  chrome: string;
  card: string;
  outline: string;
  divider: string;
  scrim: string;
  text: Record<Tone, string>;
  tint: Record<Accent, string>;
  /** Each goes under white. */
  fill: Record<Fill, string>;
  dot: Record<Status, string>;
  bubble: Record<'own' | 'other' | 'time' | 'readMark' | 'failedMark', string>;
}

const statusFills = { green: '#00875D', amber: '#A76900', red: '#DF3337' };

const light: Colors = {
  page: '#FFFFFF',
  chrome: '#F4F6FB',
  card: '#F8F9FA',
  outline: '#8C8E92',
  divider: '#E8EAED',
  scrim: 'rgba(21, 27, 46, 0.6)',
  text: {
    plain: '#1E2538',
    muted: '#595D62',
    title: '#00338D',
    onFill: '#FFFFFF',
    brand: '#00338D',
    green: '#007E56',
    amber: '#9E6300',
    red: '#D1212B',
    orange: '#B54F00',
    grey: '#656C7A',
  },
  tint: {
    brand: '#DFE5F1',
    green: '#E1F6EF',
    amber: '#FEF3E0',
    red: '#FDE8E8',
    orange: '#FEEDE2',
    grey: '#ECEDEF',
  },
  fill: { brand: '#00338D', ...statusFills },
  dot: { green: '#01A270', amber: '#C77F04', red: '#EF4444', orange: '#E96700', grey: '#6B7280' },
  bubble: { own: '#CED5E3', other: '#F5F7FB', time: '#595D62', readMark: '#00338D', failedMark: '#BC001B' },
};

const dark: Colors = {
  page: '#1E2538',
  chrome: '#151B2E',
  card: '#3E455D',
  outline: '#8792A5',
  divider: '#2A3142',
  scrim: 'rgba(5, 8, 16, 0.7)',
  text: {
    plain: '#FFFFFF',
    muted: '#ABB3CC',
    title: '#FFFFFF',
    onFill: '#FFFFFF',
    brand: '#7BB6FE',
    green: '#33CA90',
    amber: '#F7A011',
    red: '#FF968E',
    orange: '#FF9964',
    grey: '#ACB3C2',
  },
  tint: {
    brand: '#1A3151',
    green: '#1C3841',
    amber: '#393432',
    red: '#38293A',
    orange: '#392F34',
    grey: '#282F41',
  },
  fill: { brand: '#0075E0', ...statusFills },
  dot: { green: '#10B981', amber: '#F59E0B', red: '#FF5652', orange: '#F97316', grey: '#8A92A0' },
  bubble: { own: '#2A3B56', other: '#535C70', time: '#CBD4EE', readMark: '#4DD4FF', failedMark: '#FF968E' },
};

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const scales = {
  type: {
    display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
    headline: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
    pageTitle: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 32 },
    title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 28 },
    subheading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
    button: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
    label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
    small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
    tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  },
  space: { xs: 4, sm: 8, row: 12, md: 16, fields: 20, lg: 24, xl: 32, xxl: 48 },
  radius: { xs: 4, sm: 8, md: 12, lg: 16, pill: 999 },
  motion: { fast: 150, normal: 300, slow: 500 },
  size: { touch: 44, column: 600, panel: 480, listPane: 380 },
} as const;

export type TypeVariant = keyof typeof scales.type;
export type Theme = typeof scales & { mode: 'light' | 'dark'; colors: Colors };

export const THEMES: Record<Theme['mode'], Theme> = {
  light: { ...scales, mode: 'light', colors: light },
  dark: { ...scales, mode: 'dark', colors: dark },
};
