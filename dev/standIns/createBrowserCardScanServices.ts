import type { Services } from '../../src/services/platform/services';

type CardScanServices = Pick<Services, 'camera' | 'textReader'>;

export function createBrowserCardScanServices(simulated: CardScanServices): CardScanServices {
  return { camera: simulated.camera, textReader: simulated.textReader };
}
