import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { InvalidImageError } from "../types/InvalidImageError";
import type { Images } from "../types/media";

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.8 },
  png: { format: SaveFormat.PNG },
};

async function decodeImage(
  context: ImageManipulatorContext,
): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new InvalidImageError("invalid_image", `Decoding failed: ${error}`);
  }
}

export const images: Images = {
  // The system picker runs outside the app, so it needs no library permission.
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri, width, height, fileSize }) => ({
      uri,
      width,
      height,
      byteCount: fileSize,
    }));
  },

  // Decoding applies the EXIF orientation, and saving writes only the pixels.
  async resizeImage(uri, { maxEdge, format }) {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      original = await decodeImage(context);
      const { width, height } = original;
      if (Math.max(width, height) > maxEdge) {
        context.resize(
          width > height ? { width: maxEdge } : { height: maxEdge },
        );
      }
      resized = await context.renderAsync();
      return (await resized.saveAsync(SAVE_OPTIONS[format])).uri;
    } finally {
      // Each holds a native bitmap of tens of megabytes until it is released.
      context.release();
      original?.release();
      resized?.release();
    }
  },
};
