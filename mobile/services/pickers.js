import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { IMAGE_LONG_SIDE } from "../../rules/media.js";

/** Returns the uri of a copy that is at most 1,600 px on its long side. */
export async function compressImage({ uri, width, height, mimeType }) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > IMAGE_LONG_SIDE)
    image.resize(width > height ? { width: IMAGE_LONG_SIDE } : { height: IMAGE_LONG_SIDE });
  // As a JPEG, a diagram's transparent ground would turn black.
  const format = ["image/png", "image/gif", "image/webp"].includes(mimeType)
    ? SaveFormat.PNG
    : SaveFormat.JPEG;
  return (await (await image.renderAsync()).saveAsync({ format, compress: 0.8 })).uri;
}

/** The uris of up to `limit` compressed images; none if the person cancels. */
export async function pickImages(limit = 1) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return Promise.all((assets ?? []).slice(0, limit).map(compressImage));
}

/** `{ uri, name, mimeType, size }`, or undefined if the person cancels. */
export const pickFile = async () => (await getDocumentAsync({ base64: false })).assets?.[0];
