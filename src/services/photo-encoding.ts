import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

import type { PickedFile } from "./types";

// A pixel budget rather than a longest edge, which would blur a long scrolling screenshot.
// A letter-size page keeps about 250 dpi.
const MAX_PIXEL_COUNT = 6_000_000;
const JPEG_QUALITY = 0.85;

/**
 * Decodes and re-encodes a picked photo. That converts HEIC, applies the EXIF orientation and
 * drops all metadata; the picker's own `exif: false` leaves the GPS tags in the file.
 */
export async function encodePhoto(asset: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    // The picker's dimensions can be 0 or precede the rotation, so measure the decoded image.
    let image = await context.renderAsync();
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
    if (scale < 1) {
      const original = image;
      image = await context.resize({ width: Math.floor(original.width * scale) }).renderAsync();
      original.release();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri, fileName: toJpegFileName(asset.fileName) };
  } finally {
    context.release();
  }
}

function toJpegFileName(fileName: string | null | undefined): string {
  return `${fileName?.replace(/\.[^.]*$/, "") || "photo"}.jpg`;
}
