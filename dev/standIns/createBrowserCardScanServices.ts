import type { Services } from '../../src/services/platform/services';
import { SampleCardViewfinder } from './SampleCardViewfinder';
import { TesseractTextReader } from './TesseractTextReader';

type CardScanServices = Pick<Services, 'camera' | 'textReader'>;

export function createBrowserCardScanServices(simulated: CardScanServices): CardScanServices {
  return {
    camera: { ...simulated.camera, Viewfinder: SampleCardViewfinder },
    textReader: new TesseractTextReader(),
  };
}
