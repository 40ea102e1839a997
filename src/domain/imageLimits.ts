import { InvalidImageError } from "../types/InvalidImageError";
import type { LocalImage, ResizeOptions } from "../types/media";

const MAX_BYTE_COUNT = 15 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;

export const PHOTO_RESIZE_OPTIONS: ResizeOptions = {
  maxEdge: 2048,
  format: "jpeg",
};
export const LOGO_RESIZE_OPTIONS: ResizeOptions = {
  maxEdge: 600,
  format: "png",
};

/** Checks a picked file's metadata, before its pixels are decoded into memory. */
export function validateImageSize({
  width,
  height,
  byteCount = 0,
}: LocalImage): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new InvalidImageError(
      "image_file_too_large",
      `byteCount=${byteCount}; the limit is ${MAX_BYTE_COUNT}`,
    );
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new InvalidImageError(
      "image_resolution_too_high",
      `pixelCount=${width * height}; the limit is ${MAX_PIXEL_COUNT}`,
    );
  }
}
