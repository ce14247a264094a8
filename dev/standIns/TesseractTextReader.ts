import type { Line, Page, PSM, Rectangle, Worker, WorkerOptions } from 'tesseract.js';

import { containsHan } from '../../src/services/cardScan/cardText';
import type { TextLine, TextReader } from '../../src/services/platform/textReader';
import { findTextRows } from '../cardScan/findTextRows';

const BOTH_LANGUAGES = 'eng+chi_sim';
/** Below this confidence, out of 100, a line is usually a logo or the edge of the card. */
const MIN_LINE_CONFIDENCE = 30;
const SPARSE_TEXT_MODE = '11' as PSM;
const SINGLE_LINE_MODE = '7' as PSM;
const RAW_LINE_MODE = '13' as PSM;

/** Each pass reads the rows again, and a row keeps its most confident reading. */
const ROW_PASSES = [
  { languages: BOTH_LANGUAGES, mode: SINGLE_LINE_MODE, isForHanOnly: false },
  { languages: 'chi_sim', mode: SINGLE_LINE_MODE, isForHanOnly: false },
  { languages: 'chi_sim', mode: RAW_LINE_MODE, isForHanOnly: true },
];

/** The Chinese data sets parameters that this build lacks, and each would be logged as an error. */
const ENGINE_CONFIG = 'debug_file /dev/null';

type AssetPaths = Pick<Partial<WorkerOptions>, 'workerPath' | 'corePath'> & { langPath: string };

function getLines(page: Page): Line[] {
  return (page.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
}

async function configureWorker(worker: Worker, languages: string, mode: PSM): Promise<void> {
  await worker.reinitialize(languages);
  await worker.setParameters({ tessedit_pageseg_mode: mode, user_defined_dpi: '300' });
}

async function readRows(worker: Worker, image: string, rows: Rectangle[]): Promise<Line[]> {
  const bestLines: (Line | undefined)[] = rows.map(() => undefined);
  for (const { languages, mode, isForHanOnly } of ROW_PASSES) {
    await configureWorker(worker, languages, mode);
    for (const [index, rectangle] of rows.entries()) {
      const bestLine = bestLines[index];
      if (isForHanOnly && !containsHan(bestLine?.text ?? '')) continue;
      const { data } = await worker.recognize(image, { rectangle }, { blocks: true });
      const [line] = getLines(data);
      if (line && line.confidence > (bestLine?.confidence ?? 0)) bestLines[index] = line;
    }
  }
  return bestLines.filter((line) => line !== undefined);
}

/** Real recognition for the preview and the accuracy benchmark. The engine loads on first use. */
export class TesseractTextReader implements TextReader {
  private worker: Worker | null = null;

  /** Tesseract requests any asset whose path is missing from a CDN, so a browser passes all three. */
  constructor(private readonly assetPaths: AssetPaths) {}

  /**
   * Finds the rows of text, then reads each row alone: Tesseract's page analysis breaks up large
   * Chinese characters. Calls must not overlap, because they share one engine.
   */
  async readLines(imageUri: string): Promise<TextLine[]> {
    this.worker ??= await this.startWorker();
    await configureWorker(this.worker, BOTH_LANGUAGES, SPARSE_TEXT_MODE);
    const { data: page } = await this.worker.recognize(
      imageUri,
      { rotateAuto: true },
      { blocks: true, imageGrey: true },
    );
    const rows = findTextRows(getLines(page).map((line) => line.bbox));
    const lines = await readRows(this.worker, page.imageGrey ?? imageUri, rows);
    return lines
      .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
      .map((line) => ({ text: line.text.trim(), height: line.bbox.y1 - line.bbox.y0 }));
  }

  async terminate(): Promise<void> {
    await this.worker?.terminate();
    this.worker = null;
  }

  private async startWorker(): Promise<Worker> {
    const { createWorker, OEM } = (await import('tesseract.js')).default;
    return createWorker(
      BOTH_LANGUAGES,
      OEM.LSTM_ONLY,
      {
        ...this.assetPaths,
        cacheMethod: 'none',
        // The job's promise rejects too. Without a handler, the error is also thrown uncaught.
        errorHandler: () => undefined,
      },
      ENGINE_CONFIG,
    );
  }
}
