import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useEffectEvent, useState } from "react";

import { useServices, type PhotoPicker, type PhotoSource, type PickedFile } from "@/services";

const PENDING_OWNER_KEY = "pending-photo-owner";

export type PhotoPickFailure = "cameraDenied" | "libraryDenied" | "failed";

type PhotoPickerControl = {
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<void>;
  clearFailure(): void;
  isPicking: boolean;
  failure: PhotoPickFailure | null;
};

/**
 * Android may destroy the activity while the camera is open. `ownerKey` is stored beforehand, so
 * that the photo is delivered when the same owner mounts again, and to no other.
 */
export function usePhotoPicker(
  ownerKey: string,
  onPicked: (photos: PickedFile[]) => void | Promise<void>,
): PhotoPickerControl {
  const { photoPicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<PhotoPickFailure | null>(null);

  const deliverRecovered = useEffectEvent(onPicked);
  useEffect(() => {
    recoverPhotos(photoPicker, ownerKey)
      .then((photos) => (photos.length > 0 ? deliverRecovered(photos) : undefined))
      .catch(() => setFailure("failed"));
  }, [photoPicker, ownerKey]);

  async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<void> {
    setFailure(null);
    setIsPicking(true);
    try {
      await AsyncStorage.setItem(PENDING_OWNER_KEY, ownerKey);
      const result = await photoPicker.pickPhotos(source, selectionLimit);
      if (result.status === "denied") setFailure(`${source}Denied`);
      if (result.status === "picked") await onPicked(result.photos);
      await AsyncStorage.removeItem(PENDING_OWNER_KEY);
    } catch {
      setFailure("failed");
    } finally {
      setIsPicking(false);
    }
  }

  return { pickPhotos, clearFailure: () => setFailure(null), isPicking, failure };
}

async function recoverPhotos(photoPicker: PhotoPicker, ownerKey: string): Promise<PickedFile[]> {
  if ((await AsyncStorage.getItem(PENDING_OWNER_KEY)) !== ownerKey) return [];
  await AsyncStorage.removeItem(PENDING_OWNER_KEY);
  return photoPicker.recoverPendingPhotos();
}
