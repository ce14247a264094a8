import type { BackgroundColorName } from '../../services/settings/settings';

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  key: string;
  text: string;
  secondaryText: string;
  divider: string;
  accent: string;
  onAccent: string;
  accentContainer: string;
  call: string;
  onCall: string;
  destructive: string;
  destructiveContainer: string;
  warning: string;
  warningContainer: string;
  /** Laid over a control while it is pressed. */
  pressed: string;
  /** Dims the screen behind a sheet. */
  backdrop: string;
  inverseSurface: string;
  onInverseSurface: string;
  inverseAccent: string;
}

export type ColorName = Exclude<keyof Palette, 'isDark'>;

const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F5F6F8',
  surface: '#FFFFFF',
  key: '#EEF0F4',
  text: '#14171F',
  secondaryText: '#5B6272',
  divider: '#E2E5EB',
  accent: '#2150D9',
  onAccent: '#FFFFFF',
  accentContainer: '#E4EBFF',
  call: '#12803F',
  onCall: '#FFFFFF',
  destructive: '#C2271D',
  destructiveContainer: '#FDEAE8',
  warning: '#7A4B00',
  warningContainer: '#FFF1D6',
  pressed: 'rgba(20, 23, 31, 0.08)',
  backdrop: 'rgba(13, 15, 20, 0.45)',
  inverseSurface: '#252933',
  onInverseSurface: '#F1F3F7',
  inverseAccent: '#93B0FF',
};

const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0D0F14',
  surface: '#181B22',
  key: '#252933',
  text: '#F1F3F7',
  secondaryText: '#A0A7B6',
  divider: '#2A2E38',
  accent: '#93B0FF',
  onAccent: '#0D1633',
  accentContainer: '#202C52',
  call: '#12803F',
  onCall: '#FFFFFF',
  destructive: '#FF9B91',
  destructiveContainer: '#43201D',
  warning: '#F5C46B',
  warningContainer: '#382B12',
  pressed: 'rgba(241, 243, 247, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  inverseSurface: '#F1F3F7',
  onInverseSurface: '#14171F',
  inverseAccent: '#2150D9',
};

export const BACKGROUND_COLORS = {
  standard: { light: LIGHT_PALETTE.background, dark: DARK_PALETTE.background },
  sky: { light: '#E8F1FC', dark: '#0B1A33' },
  mint: { light: '#E8F5EE', dark: '#0A1F17' },
  sand: { light: '#F8F1E5', dark: '#211808' },
  rose: { light: '#FBEDF0', dark: '#260E16' },
} as const;

/** How much of the background colour covers a background image. */
export const IMAGE_SCRIM_OPACITY = 0.75;

/** Stronger text colours, which keep a 4.5:1 contrast over any image under the scrim. */
const OVER_IMAGE_COLORS = {
  light: { secondaryText: '#3A404D', accent: '#17389E', destructive: '#86160F' },
  dark: { secondaryText: '#C3C8D4', accent: '#B4C8FF', destructive: '#FFB4AC' },
} as const;

export type ColorScheme = 'light' | 'dark';

export function createPalette(
  colorScheme: ColorScheme,
  background: BackgroundColorName | 'image',
): Palette {
  const basePalette = colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return background === 'image'
    ? { ...basePalette, ...OVER_IMAGE_COLORS[colorScheme] }
    : { ...basePalette, background: BACKGROUND_COLORS[background][colorScheme] };
}
