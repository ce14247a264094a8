import type { ColorName } from './palette';

export type Tone = 'accent' | 'neutral' | 'warning' | 'destructive';

export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  accent: { container: 'accentContainer', content: 'accent' },
  neutral: { container: 'key', content: 'secondaryText' },
  warning: { container: 'warningContainer', content: 'warning' },
  destructive: { container: 'destructiveContainer', content: 'destructive' },
};
