import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

interface RenderOptions {
  /** The limit for the longer side, in pixels. A smaller image is not enlarged. */
  maxSize: number;
  cropsToSquare?: boolean;
}

/** Writes an upright JPEG copy of the image at `sourceUri` to the cache directory. */
export async function renderJpeg(sourceUri: string, options: RenderOptions): Promise<File> {
  const { maxSize, cropsToSquare = false } = options;
  const context = ImageManipulator.manipulate(sourceUri);
  const sourceImage = await context.renderAsync();
  let { width, height } = sourceImage;

  if (cropsToSquare) {
    const side = Math.min(width, height);
    const originX = Math.floor((width - side) / 2);
    const originY = Math.floor((height - side) / 2);
    context.crop({ originX, originY, width: side, height: side });
    width = side;
    height = side;
  }
  if (Math.max(width, height) > maxSize) {
    context.resize(width >= height ? { width: maxSize } : { height: maxSize });
  }

  const renderedImage = await context.renderAsync();
  const { uri } = await renderedImage.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  // An import renders many photos, faster than the garbage collector frees their bitmaps.
  for (const nativeObject of [context, sourceImage, renderedImage]) nativeObject.release();
  return new File(uri);
}
