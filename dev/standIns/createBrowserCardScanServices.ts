import type { Services } from '../../src/services/platform/services';
import { SampleCardViewfinder } from './SampleCardViewfinder';
import { TesseractTextReader } from './TesseractTextReader';

type CardScanServices = Pick<Services, 'camera' | 'textReader'>;

export function createBrowserCardScanServices(simulated: CardScanServices): CardScanServices {
  // The dev server serves these files from the installed packages; see metro.config.js.
  const assetUrl = `${window.location.origin}/tesseract`;
  return {
    camera: { ...simulated.camera, Viewfinder: SampleCardViewfinder },
    textReader: new TesseractTextReader({
      workerPath: `${assetUrl}/worker.min.js`,
      corePath: assetUrl,
      langPath: assetUrl,
    }),
  };
}
