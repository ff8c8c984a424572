import * as ImagePicker from "expo-image-picker";

import { encodePhoto } from "./photo-encoding";
import type { PhotoPicker, PhotoSource, PickedFile } from "./types";

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, selectionLimit) {
    if (await isAccessDenied(source)) return { status: "denied" };

    try {
      const result = await launchPicker(source, selectionLimit);
      if (result.canceled) return { status: "cancelled" };
      return { status: "picked", photos: await encodePhotos(result.assets) };
    } catch (error) {
      // Up to Android 9, launching the camera also requests the storage permission.
      if (isPermissionError(error)) return { status: "denied" };
      throw error;
    }
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (!result || "code" in result || result.canceled) return [];
    return encodePhotos(result.assets);
  },
};

async function isAccessDenied(source: PhotoSource): Promise<boolean> {
  if (source === "camera") return !(await ImagePicker.requestCameraPermissionsAsync()).granted;

  // The system photo picker needs no permission, so the status is read but never requested.
  const { status } = await ImagePicker.getMediaLibraryPermissionsAsync();
  return status === ImagePicker.PermissionStatus.DENIED;
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}

function launchPicker(
  source: PhotoSource,
  selectionLimit: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === "camera") return ImagePicker.launchCameraAsync({ mediaTypes: ["images"] });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  });
}

// Sequential, because ten decoded camera photos at once can exhaust a phone's memory.
async function encodePhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const asset of assets) photos.push(await encodePhoto(asset));
  return photos;
}
