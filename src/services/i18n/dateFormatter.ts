import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Birthday } from '../contacts/contact';
import type { Language, Translate } from './translator';

/** Timestamps are epoch milliseconds. */
export interface DateFormatter {
  formatTime(timestamp: number): string;
  /** "Today", "Yesterday" or the date. */
  formatDay(timestamp: number): string;
  formatDayAndTime(timestamp: number): string;
  formatBirthday(birthday: Birthday): string;
  /** `month` is 1-based. */
  formatMonth(month: number): string;
}

const PATTERNS = {
  en: {
    locale: enUS,
    time12: 'h:mm a',
    dayThisYear: 'EEE, MMM d',
    dayWithYear: 'MMM d, yyyy',
    birthday: 'MMMM d',
    birthdayWithYear: 'MMMM d, y',
    month: 'MMM',
    separator: ', ',
  },
  zh: {
    locale: zhCN,
    time12: 'aah:mm',
    dayThisYear: 'M月d日 EEE',
    dayWithYear: 'yyyy年M月d日',
    birthday: 'M月d日',
    birthdayWithYear: 'y年M月d日',
    month: 'M月',
    separator: ' ',
  },
};

/** A leap year, so that February 29 can be formatted without a year. */
const REFERENCE_YEAR = 2000;

export function createDateFormatter(
  language: Language,
  uses24HourClock: boolean,
  t: Translate,
): DateFormatter {
  const patterns = PATTERNS[language];

  function formatDate(date: number | Date, pattern: string): string {
    return format(date, pattern, { locale: patterns.locale });
  }

  function formatTime(timestamp: number): string {
    return formatDate(timestamp, uses24HourClock ? 'HH:mm' : patterns.time12);
  }

  function formatDay(timestamp: number): string {
    if (isToday(timestamp)) return t('common.today');
    if (isYesterday(timestamp)) return t('common.yesterday');
    return formatDate(
      timestamp,
      isThisYear(timestamp) ? patterns.dayThisYear : patterns.dayWithYear,
    );
  }

  function formatBirthday({ year, month, day }: Birthday): string {
    const date = new Date(year ?? REFERENCE_YEAR, month - 1, day);
    return formatDate(date, year === null ? patterns.birthday : patterns.birthdayWithYear);
  }

  return {
    formatTime,
    formatDay,
    formatDayAndTime: (timestamp) =>
      formatDay(timestamp) + patterns.separator + formatTime(timestamp),
    formatBirthday,
    formatMonth: (month) => formatDate(new Date(REFERENCE_YEAR, month - 1), patterns.month),
  };
}
