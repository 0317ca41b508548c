import type { PhotoFile } from "@context/services";
import { MAX_PHOTO_BYTES, PHOTO_EDGES, PHOTO_TOO_LARGE } from "@domain/media/photos";
import { Refusal } from "@utils/Refusal";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

/** Opens the photo library. Cancelling picks nothing. */
export async function pickPhotos(selectionLimit: number): Promise<ImagePickerAsset[] | "denied"> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: true,
    selectionLimit,
  });
  return assets ?? [];
}

/** Scales a photo down and encodes it afresh, which turns it upright and leaves its location behind. */
export async function preparePhoto({
  uri,
  width,
  height,
  fileName,
  fileSize = 0,
}: ImagePickerAsset): Promise<PhotoFile> {
  const name = fileName ?? "That photo";
  if (fileSize > MAX_PHOTO_BYTES) throw new Refusal(`${name} ${PHOTO_TOO_LARGE}.`);

  const editing = ImageManipulator.manipulate(uri);
  try {
    const edge = PHOTO_EDGES.full;
    if (Math.max(width, height) > edge) editing.resize(width > height ? { width: edge } : { height: edge });
    const image = await editing.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 }).finally(() => image.release());
  } catch {
    throw new Refusal(`${name} is damaged or isn't a photo.`);
  } finally {
    editing.release();
  }
}
