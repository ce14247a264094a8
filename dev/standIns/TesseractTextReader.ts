import type { Block, Line, Page, PSM, Worker } from 'tesseract.js';

import { containsHan } from '../../src/services/cardScan/cardText';
import type { TextLine, TextReader } from '../../src/services/platform/textReader';
import { cropRow, getBounds, type CroppedRow } from '../cardScan/cropRow';
import { drawRowImage } from '../cardScan/drawRowImage';
import { findTextRows } from '../cardScan/findTextRows';

const BOTH_LANGUAGES = 'eng+chi_sim';
const CHINESE = 'chi_sim';
/** Below this confidence, out of 100, a line is usually a logo or the edge of the card. */
const MIN_LINE_CONFIDENCE = 30;
const SPARSE_TEXT_MODE = '11' as PSM;
const SINGLE_LINE_MODE = '7' as PSM;
const RAW_LINE_MODE = '13' as PSM;

/**
 * Each pass reads every row, and a row keeps its most confident reading. `isAsPrinted` keeps the
 * sizes and spacing within a row; otherwise each phrase is scaled to `textHeight` pixels.
 */
const ROW_PASSES = [
  { languages: BOTH_LANGUAGES, mode: SINGLE_LINE_MODE, textHeight: 32, isAsPrinted: true },
  { languages: BOTH_LANGUAGES, mode: SINGLE_LINE_MODE, textHeight: 30, isAsPrinted: false },
  { languages: CHINESE, mode: RAW_LINE_MODE, textHeight: 30, isAsPrinted: false },
  { languages: CHINESE, mode: RAW_LINE_MODE, textHeight: 34, isAsPrinted: false },
];

const ENGINE_CONFIG = [
  // The Chinese data sets parameters that this build lacks, and each would be logged as an error.
  'debug_file /dev/null',
  // Names and email addresses are not dictionary words, and must not be corrected towards them.
  'load_system_dawg 0',
  'load_freq_dawg 0',
].join('\n');

/** The package's types omit the output that `layoutBlocks: true` requests. */
type LayoutPage = Page & { layoutBlocks: Block[] | null };

function getLines(blocks: Block[] | null): Line[] {
  return (blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
}

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM } = (await import('tesseract.js')).default;
  // See tesseractAssets.js. Tesseract would request any asset whose path is missing from a CDN.
  const assetUrl = `${window.location.origin}/tesseract`;
  return createWorker(
    BOTH_LANGUAGES,
    OEM.LSTM_ONLY,
    {
      workerPath: `${assetUrl}/worker.min.js`,
      corePath: assetUrl,
      langPath: assetUrl,
      cacheMethod: 'none',
      // The job's promise rejects too. Without a handler, the error is also thrown uncaught.
      errorHandler: () => undefined,
    },
    ENGINE_CONFIG,
  );
}

async function configureWorker(worker: Worker, languages: string, mode: PSM): Promise<void> {
  await worker.reinitialize(languages);
  await worker.setParameters({ tessedit_pageseg_mode: mode, user_defined_dpi: '300' });
}

/** Straightens the image and returns its rows of text, from top to bottom. */
async function findRows(worker: Worker, imageUri: string): Promise<CroppedRow[]> {
  await configureWorker(worker, BOTH_LANGUAGES, SPARSE_TEXT_MODE);
  const { data } = await worker.recognize(
    imageUri,
    { rotateAuto: true },
    { text: false, layoutBlocks: true, imageGrey: true },
  );
  const page = data as LayoutPage;
  const response = await fetch(page.imageGrey ?? imageUri);
  const greyPage = await createImageBitmap(await response.blob());
  return findTextRows(getLines(page.layoutBlocks).map((line) => line.bbox))
    .map((rectangle) => cropRow(greyPage, rectangle))
    .filter((row) => row.phrases.length > 0);
}

/** The English model reads Latin text better, except for pinyin's q with no u, which it reads as g. */
function suitsChineseModel(text: string): boolean {
  return containsHan(text) || /q(?!u)/.test(text);
}

async function readRows(worker: Worker, rows: CroppedRow[]): Promise<TextLine[]> {
  const readings = rows.map((row) => ({ row, text: '', confidence: MIN_LINE_CONFIDENCE }));
  for (const { languages, mode, textHeight, isAsPrinted } of ROW_PASSES) {
    await configureWorker(worker, languages, mode);
    for (const reading of readings) {
      const { ink, phrases } = reading.row;
      const image = drawRowImage(ink, isAsPrinted ? [getBounds(phrases)] : phrases, textHeight);
      const { data } = await worker.recognize(image, {}, { blocks: true });
      const [line] = getLines(data.blocks);
      if (!line || line.confidence <= reading.confidence) continue;
      if (languages === CHINESE && !suitsChineseModel(line.text)) continue;
      reading.text = line.text.trim();
      reading.confidence = line.confidence;
    }
  }
  return readings
    .filter(({ text }) => text !== '')
    .map(({ row, text }) => ({ text, height: getBounds(row.phrases).height }));
}

/** Real recognition in a browser, for the preview and the accuracy benchmark. */
export class TesseractTextReader implements TextReader {
  private worker: Worker | null = null;

  /**
   * Finds the rows of text, then reads each row alone: Tesseract's page analysis breaks up large
   * Chinese characters. The engine loads on first use, and calls must not overlap.
   */
  async readLines(imageUri: string): Promise<TextLine[]> {
    this.worker ??= await startWorker();
    return readRows(this.worker, await findRows(this.worker, imageUri));
  }
}
