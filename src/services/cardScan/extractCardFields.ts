import type { TextLine } from '../platform/textReader';
import type { CardFields } from './cardFields';
import type { CardLayout } from './cardLayout';
import { normalizeCardText } from './cardText';
import { chooseCompany } from './chooseCompany';
import { chooseNames } from './chooseNames';
import { extractPhones } from './extractPhones';
import { capitalizeName } from './findLatinNames';
import { extractInternetAddresses } from './internetAddresses';
import { joinStackedName } from './joinStackedName';

/** A card has far less text. The limits bound the work for a photo of a page of print. */
const MAX_LINE_COUNT = 100;
const MAX_LINE_LENGTH = 200;

/** Finds the name, phones, emails and company in the recognized lines of one business card. */
export function extractCardFields(lines: readonly TextLine[]): CardFields {
  const normalizedLines = lines
    .filter((line) => line.text.trim() !== '')
    .slice(0, MAX_LINE_COUNT)
    .map(({ text, height }) => ({
      text: normalizeCardText(text.slice(0, MAX_LINE_LENGTH)),
      height,
    }));
  const parsedLines = joinStackedName(normalizedLines).map(({ text, height }) => ({
    height,
    ...extractInternetAddresses(text),
  }));
  const emails = [...new Set(parsedLines.flatMap((line) => line.emails))];
  const maxHeight = Math.max(...parsedLines.map((line) => line.height));

  const layout: CardLayout = {
    lines: parsedLines.map(({ remainingText, height }) => ({
      text: remainingText,
      relativeHeight: maxHeight > 0 ? height / maxHeight : 1,
    })),
    mailboxNames: emails.map((email) => email.replace(/@.*|[^a-z]/g, '')),
    domainLabels: parsedLines.flatMap((line) => line.domainLabels),
  };
  const names = chooseNames(layout);

  return {
    name: capitalizeName(names[0]?.text ?? ''),
    phones: extractPhones(layout.lines.map((line) => line.text)),
    emails,
    company: chooseCompany(layout, names),
  };
}
