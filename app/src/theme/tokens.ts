export type Tone = 'accent' | 'good' | 'warning' | 'bad' | 'neutral';

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { field: 12, tile: 14, row: 16, card: 20, hero: 24, sheet: 28, pill: 999 } as const;
export const FONT_SIZES = {
  xxs: 11,
  xs: 12,
  sm: 14,
  md: 16,
  lg: 18,
  xl: 20,
  title: 24,
  display: 32,
  hero: 38,
  amount: 52,
} as const;
export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 52;
/** The width at which content stops growing on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 1.6;
/** For text in controls of a fixed size, such as keys and tabs. */
export const COMPACT_FONT_SCALE = 1.15;

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const NAVY = '#1A1A2E';

export const SWATCHES = {
  coral: '#CC4A28',
  teal: '#0B7285',
  violet: '#7048E8',
  pink: '#C2255C',
  green: '#1C7C3A',
  blue: '#2563EB',
} as const;

const LIGHT_COLORS = {
  page: '#FAFAF8',
  card: WHITE,
  raised: WHITE,
  fill: '#F1F1EE',
  hairline: '#E4E4E0',
  outline: '#B9B9B4',
  text: NAVY,
  secondary: '#666663',
  onFill: WHITE,
  accentFill: SWATCHES.coral,
  dangerFill: '#B53737',
  inverse: NAVY,
  welcome: '#FDDCCC',
  accent: '#B04E35',
  accentTint: '#FDECE7',
  good: '#377A55',
  goodTint: '#EBF7F0',
  warning: '#96611A',
  warningTint: '#FDF4DD',
  warningBar: '#E39514',
  bad: '#B53737',
  badTint: '#FDF1F1',
  neutral: '#666663',
  neutralTint: '#F1F1EE',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export const BUDGET_BAR_COLORS = {
  normal: 'good',
  warning: 'warningBar',
  exceeded: 'bad',
} as const satisfies Record<string, ColorRole>;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  shadows: { card: string; floating: string; accent: string };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 2px 10px rgba(26, 26, 46, 0.05)',
    floating: '0 4px 24px rgba(26, 26, 46, 0.13)',
    accent: '0 6px 16px rgba(204, 74, 40, 0.32)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    page: '#0F0F14',
    card: '#1C1C26',
    raised: '#2A2A3A',
    fill: '#2A2A3A',
    hairline: '#34344A',
    outline: '#5A5A74',
    text: WHITE,
    secondary: '#9E9EB8',
    inverse: '#34344A',
    welcome: '#3A1D18',
    accent: '#F38A6B',
    accentTint: '#3A2628',
    good: '#83CAA1',
    goodTint: '#1D302B',
    warning: '#F4C666',
    warningTint: '#342D20',
    bad: '#EA9999',
    badTint: '#382329',
    neutral: '#9E9EB8',
    neutralTint: '#2A2A3A',
  },
  shadows: {
    ...LIGHT_THEME.shadows,
    card: '0 2px 10px rgba(0, 0, 0, 0.2)',
    floating: '0 4px 24px rgba(0, 0, 0, 0.5)',
  },
};
