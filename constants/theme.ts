const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F5F8',
  text: '#0A0C10',
  textMuted: '#5A6270',
  outline: '#DDE1E8',
  brand: '#007AFF',
  primary: '#0066E6',
  onPrimary: '#FFFFFF',
  primaryShadow: '#002E6B',
  primaryContainer: '#E8F2FF',
  citation: '#00C7FF',
  highlight: '#C4F1FF',
  highlightSoft: '#E9FAFF',
  cloud: '#5856D6',
  cloudContainer: '#EEEDFF',
  cloudShadow: '#25236B',
  success: '#34C759',
  successText: '#157A36',
  warning: '#FF9500',
  warningText: '#8F4E00',
  warningContainer: '#FFF3E0',
  error: '#CC1F14',
  errorContainer: '#FFECEA',
  errorShadow: '#5E0D08',
  /** Text on `citation`, `success` and `warning`. */
  onBright: '#0A0C10',
  /** A document page, which is white in both themes. */
  paper: '#FFFFFF',
  scrim: 'rgba(10, 12, 16, 0.6)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C0F14',
  surface: '#161A22',
  surfaceVariant: '#1E232D',
  text: '#F4F6FA',
  textMuted: '#A3ACBA',
  outline: '#303744',
  brand: '#3395FF',
  primary: '#4DA3FF',
  onPrimary: '#0A0C10',
  primaryShadow: '#0056CC',
  primaryContainer: '#12263F',
  highlight: '#0B4658',
  highlightSoft: '#0C2733',
  cloud: '#9D9BFF',
  cloudContainer: '#221F47',
  cloudShadow: '#4A4AB8',
  successText: '#4CD972',
  warningText: '#FFB54D',
  warningContainer: '#35240A',
  error: '#FF7A70',
  errorContainer: '#3A1714',
  errorShadow: '#A8261C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 2, control: 4, card: 8 } as const;

export const BORDER_WIDTH = { regular: 2, heavy: 3 } as const;

export const SHADOW_OFFSET = 4;

export const MIN_TOUCH_SIZE = 44;

export const DURATION_MS = { press: 150, enter: 250 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;

export function formatHardShadow(color: string): string {
  return `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${color}`;
}
