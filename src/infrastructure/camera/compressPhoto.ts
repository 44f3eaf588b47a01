import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

/** Re-encodes the image at `sourceUri` as an upright JPEG in the cache and resolves to its URI. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let uprightImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // The long edge is known only after rendering, which applies the EXIF orientation.
    uprightImage = await context.renderAsync();
    const { width, height } = uprightImage;
    // `resize` also upscales, so smaller images skip it.
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      const size = width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
      resizedImage = await context.resize(size).renderAsync();
    }
    const image = resizedImage ?? uprightImage;
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    resizedImage?.release();
    uprightImage?.release();
    context.release();
  }
}
