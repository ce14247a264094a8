/**
 * Photographs the sample cards in Chromium, reads them with Tesseract and prints the accuracy of
 * each field. `npm run bench:cards` measures the held-out cards. With `-- --tuning` it measures the
 * tuning cards and prints each error with the recognized text.
 */
import type { CardFields } from '../../src/services/cardScan/cardFields';
import { extractCardFields } from '../../src/services/cardScan/extractCardFields';
import type { TextLine } from '../../src/services/platform/textReader';
import { getPrintedLines } from './drawCardPhoto';
import { HELD_OUT_CARDS } from './heldOutCards';
import { MORE_TUNING_CARDS } from './moreTuningCards';
import { recognizeCards } from './recognizeCards';
import type { SampleCard } from './sampleCard';
import { TUNING_CARDS } from './tuningCards';

/** A field is correct when its whole value is: one wrong, missing or extra phone fails the card. */
const FIELD_FORMATTERS: Record<string, (fields: CardFields) => string> = {
  name: ({ name }) => name,
  company: ({ company }) => company.normalize('NFKC').replace(/[\s.,]/g, ''),
  phones: ({ phones }) =>
    phones
      .map(({ number }) => number.replace(/\D/g, ''))
      .sort()
      .join(),
  'phones with labels': ({ phones }) =>
    phones
      .map(({ label, number }) => label + number.replace(/\D/g, ''))
      .sort()
      .join(),
  emails: ({ emails }) => [...emails].sort().join(),
};

function findWrongFields(card: SampleCard, lines: TextLine[]): string[] {
  const actual = extractCardFields(lines);
  return Object.entries(FIELD_FORMATTERS)
    .filter(([, formatField]) => formatField(actual) !== formatField(card.expected))
    .map(([fieldName]) => fieldName);
}

function measureAccuracy(cards: SampleCard[], linesByCard: TextLine[][]): Record<string, string> {
  const wrongFields = cards.flatMap((card, index) =>
    findWrongFields(card, linesByCard[index] ?? []),
  );
  const entries = Object.keys(FIELD_FORMATTERS).map((fieldName) => {
    const correctCount = cards.length - wrongFields.filter((name) => name === fieldName).length;
    const percentage = Math.round((100 * correctCount) / cards.length);
    return [fieldName, `${correctCount}/${cards.length} (${percentage}%)`];
  });
  return Object.fromEntries(entries);
}

function printErrors(cards: SampleCard[], linesByCard: TextLine[][]): void {
  cards.forEach((card, index) => {
    const lines = linesByCard[index] ?? [];
    const wrongFields = findWrongFields(card, lines);
    if (wrongFields.length === 0) return;
    console.log(`\nCard ${index} (${card.expected.name}) has wrong ${wrongFields.join(', ')}`);
    console.log(JSON.stringify(extractCardFields(lines)));
    for (const { text, height } of lines) console.log(`  ${Math.round(height)}\t${text}`);
  });
}

async function runBenchmark(): Promise<void> {
  const isTuning = process.argv.includes('--tuning');
  const cards = isTuning ? [...TUNING_CARDS, ...MORE_TUNING_CARDS] : HELD_OUT_CARDS;
  const recognizedLines = await recognizeCards(cards);
  const printedLines = cards.map(getPrintedLines);
  if (isTuning) {
    printErrors(cards, printedLines);
    printErrors(cards, recognizedLines);
  }
  console.table({
    'Tesseract and extraction': measureAccuracy(cards, recognizedLines),
    'Extraction from the printed text': measureAccuracy(cards, printedLines),
  });
}

void runBenchmark();
