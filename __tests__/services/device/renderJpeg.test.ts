import { renderJpeg } from '../../../src/services/device/renderJpeg';
import { files } from '../../support/expoFileSystemDouble';
import { imageSizes } from '../../support/expoImageManipulatorDouble';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemDouble'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../support/expoImageManipulatorDouble'),
);

async function getRenderedSize(width, height, options) {
  files.set('file:///source.jpg', Uint8Array.of(1));
  imageSizes.source = { width, height };
  await renderJpeg('file:///source.jpg', options);
  return [imageSizes.saved.width, imageSizes.saved.height];
}

describe('renderJpeg', () => {
  it('scales the longer side down to maxSize', async () => {
    expect(await getRenderedSize(3000, 4000, { maxSize: 1000 })).toEqual([750, 1000]);
  });

  it('does not enlarge a small image', async () => {
    expect(await getRenderedSize(96, 96, { maxSize: 1000 })).toEqual([96, 96]);
  });

  it('measures maxSize against the cropped square', async () => {
    const options = { maxSize: 720, cropsToSquare: true };
    expect(await getRenderedSize(2000, 500, options)).toEqual([500, 500]);
  });
});
