import type { Line, Page, PSM, Rectangle, Worker, WorkerOptions } from 'tesseract.js';

import type { TextLine, TextReader } from '../../src/services/platform/textReader';
import { findTextRows } from '../cardScan/findTextRows';

const BOTH_LANGUAGES = 'eng+chi_sim';
/** Each row is read once with each of these, and the most confident reading is kept. */
const ROW_LANGUAGES = [BOTH_LANGUAGES, 'chi_sim'];
/** Below this confidence, out of 100, a line is usually a logo or the edge of the card. */
const MIN_LINE_CONFIDENCE = 30;
const SPARSE_TEXT_MODE = '11' as PSM;
const SINGLE_LINE_MODE = '7' as PSM;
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
  const readingsByRow: Line[][] = rows.map(() => []);
  for (const languages of ROW_LANGUAGES) {
    await configureWorker(worker, languages, SINGLE_LINE_MODE);
    for (const [index, rectangle] of rows.entries()) {
      const { data } = await worker.recognize(image, { rectangle }, { blocks: true });
      readingsByRow[index]?.push(...getLines(data));
    }
  }
  return readingsByRow.flatMap((readings) =>
    readings.toSorted((left, right) => right.confidence - left.confidence).slice(0, 1),
  );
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
