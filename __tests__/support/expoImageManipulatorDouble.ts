import { File } from './expoFileSystemDouble';

export const SaveFormat = { JPEG: 'jpeg' };

/** The size of every loaded image, and of the last saved one. The bytes are copied unchanged. */
export const imageSizes = { source: { width: 100, height: 100 }, saved: null };

export const ImageManipulator = {
  manipulate(sourceUri) {
    let size = imageSizes.source;
    return {
      crop({ width, height }) {
        size = { width, height };
      },
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
      },
      async renderAsync() {
        const bytes = await new File(sourceUri).bytes();
        const renderedSize = size;
        async function saveAsync() {
          const outputFile = new File(`${sourceUri}.rendered`);
          outputFile.write(bytes);
          imageSizes.saved = renderedSize;
          return { uri: outputFile.uri };
        }
        return { ...renderedSize, saveAsync, release() {} };
      },
      release() {},
    };
  },
};
