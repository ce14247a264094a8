import type { Language } from '../i18n/translator';
import type { AppIconName } from '../platform/system';

export const BACKGROUND_COLOR_NAMES = ['standard', 'sky', 'mint', 'sand', 'rose'] as const;

export type BackgroundColorName = (typeof BACKGROUND_COLOR_NAMES)[number];

export interface Settings {
  language: Language | 'system';
  theme: 'system' | 'light' | 'dark';
  backgroundColor: BackgroundColorName;
  /** A key of the `ImageStore`. When set, the image is shown instead of `backgroundColor`. */
  backgroundImageKey: string | null;
  icon: AppIconName;
  keyboard: 'full' | 'compact';
  oneHanded: 'off' | 'left' | 'right';
  candidateLabel: 'number' | 'name';
  hapticsEnabled: boolean;
  showNotes: boolean;
  ratingPromptEnabled: boolean;
  /** Epoch milliseconds. */
  lastRatingPrompt: number | null;
  /** The rule set that Batch Write last used; null before the first choice. */
  selectedRuleSetId: string | null;
  hasSeenNicknameNotice: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  backgroundColor: 'standard',
  backgroundImageKey: null,
  icon: 'classic',
  keyboard: 'full',
  oneHanded: 'off',
  candidateLabel: 'name',
  hapticsEnabled: true,
  showNotes: true,
  ratingPromptEnabled: true,
  lastRatingPrompt: null,
  selectedRuleSetId: null,
  hasSeenNicknameNotice: false,
};

const RATING_PROMPT_INTERVAL_MS = 90 * 24 * 60 * 60 * 1000;

export function isRatingPromptDue(settings: Settings, now: number): boolean {
  const { ratingPromptEnabled, lastRatingPrompt } = settings;
  if (!ratingPromptEnabled) return false;
  return lastRatingPrompt === null || now - lastRatingPrompt >= RATING_PROMPT_INTERVAL_MS;
}

export function resolveLanguage(
  setting: Settings['language'],
  systemLanguageCode: string,
): Language {
  if (setting !== 'system') return setting;
  return systemLanguageCode === 'zh' ? 'zh' : 'en';
}
