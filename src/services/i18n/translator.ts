import { I18n } from 'i18n-js';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { en, type TranslationKey } from './en';
import { zh } from './zh';

export type Language = 'en' | 'zh';

/** Numbers get thousands separators, and `count` also selects the plural form. */
export type TranslationParameters = Record<string, string | number>;

export type Translate = (key: TranslationKey, parameters?: TranslationParameters) => string;

export interface Translator extends DateFormatter {
  language: Language;
  t: Translate;
  formatCount(count: number): string;
  /** Localizes a standard row label. Custom text is returned unchanged. */
  formatLabel(label: string): string;
}

const RAW_IOS_LABEL = /^_\$!<(.*)>!\$_$/;

export function createTranslator(language: Language, uses24HourClock = true): Translator {
  const i18n = new I18n({ en, zh }, { locale: language });
  i18n.pluralization.register('zh', () => ['other']);
  // One pass, so a name that looks like a placeholder is not interpolated again.
  i18n.interpolate = (_i18n, message, parameters) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value: unknown = parameters[name];
      return typeof value === 'number' ? formatCount(value) : String(value);
    });

  const t: Translate = (key, parameters) => i18n.t(key, parameters);
  const labelsByKey = new Map(
    Object.entries({ en, zh }[language].labels).map(([key, text]) => [key.toLowerCase(), text]),
  );

  function formatLabel(label: string): string {
    const plainLabel = label.replace(RAW_IOS_LABEL, '$1');
    return labelsByKey.get((plainLabel || 'other').toLowerCase()) ?? plainLabel;
  }

  return {
    ...createDateFormatter(language, uses24HourClock, t),
    language,
    t,
    formatCount,
    formatLabel,
  };
}

function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}
