import type { JobControl } from '../scheduling/jobControl';
import { assertByteCountWithinLimit, assertCardCountWithinLimit } from './limits';
import type { ParsedVCardFile } from './parsedCard';
import { createCardSplitter } from './parsing/cardSplitter';
import { createFileDecoder } from './parsing/fileDecoder';
import { createLineReader } from './parsing/lineReader';
import { parseCard } from './parsing/parseCard';
import { createPropertyParser } from './parsing/propertyParser';

const CHUNK_BYTE_COUNT = 8 * 1024;

/** Both counts are 0 until the number of cards is known. */
interface ParseProgress {
  completedCount: number;
  totalCount: number;
}

/**
 * Reads vCard 2.1, 3.0 and 4.0. Malformed cards are returned in `skippedCards`.
 *
 * @throws VCardLimitError when the file is past a limit. No other content throws.
 */
export function parseVCardFile(bytes: Uint8Array): ParsedVCardFile {
  const steps = parseInSteps(bytes);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** `parseVCardFile` without blocking the UI. Resolves to null when the job is cancelled. */
export async function parseVCardFileInSlices(
  bytes: Uint8Array,
  jobControl: JobControl,
): Promise<ParsedVCardFile | null> {
  const steps = parseInSteps(bytes);
  let step = steps.next();
  while (!step.done) {
    await jobControl.reportProgress(step.value.completedCount, step.value.totalCount);
    if (jobControl.isCancelled()) return null;
    step = steps.next();
  }
  return step.value;
}

/**
 * Yields its progress after each short step. It splits the whole file before it parses any card,
 * so that a file with too many cards is refused early.
 */
function* parseInSteps(bytes: Uint8Array): Generator<ParseProgress, ParsedVCardFile> {
  assertByteCountWithinLimit(bytes.length);
  const decoder = createFileDecoder(bytes);
  const cardSplitter = createCardSplitter();
  const lineReader = createLineReader(cardSplitter.addLine);
  const { rawCards } = cardSplitter;

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    lineReader.write(decoder.decodeChunk(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
    assertCardCountWithinLimit(rawCards.length);
    yield { completedCount: 0, totalCount: 0 };
  }
  lineReader.end();
  assertCardCountWithinLimit(rawCards.length);

  const parseProperties = createPropertyParser();
  const result: ParsedVCardFile = { cards: [], skippedCards: [] };
  let position = 0;
  for (const { lines, defect } of rawCards) {
    position += 1;
    const card = parseCard({ position, defect, properties: parseProperties(lines) }, decoder);
    if ('reason' in card) result.skippedCards.push(card);
    else result.cards.push(card);
    yield { completedCount: position, totalCount: rawCards.length };
  }
  return result;
}
