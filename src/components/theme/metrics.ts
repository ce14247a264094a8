import type { TextStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 16;
export const TOUCH_TARGET_SIZE = 44;
export const ROW_HEIGHT = 64;
export const DISABLED_OPACITY = 0.4;

/** Embedded at build time. Chinese characters fall back to the system font. */
export const FONT_FAMILY = 'Inter';

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '500' },
  tabTitle: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  row: { fontSize: 17, lineHeight: 24, fontWeight: '500', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
