// The pictures of an import stay on this device until their questions are taken.
import { mediaUrlOf } from "../../rules/media.js";
import { localImage, uploadImage } from "./api/media";
import { newId } from "./ids";
import { localUriOf } from "./localFiles";
import { queryClient } from "./queryCache";

const held = new Map();

/** Gives each JPEG, in base64, an address that a Picture shows as it would a stored one's. */
export const holdPictures = (pictures) =>
  pictures.map((base64) => {
    const key = newId();
    const url = mediaUrlOf(key);
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const uri = localUriOf(bytes, `${key}.jpg`);
    // Built with its options, which keep it off the device's store of reads.
    queryClient
      .getQueryCache()
      .build(queryClient, queryClient.defaultQueryOptions(localImage(url)))
      .setData(uri);
    held.set(url, { uri });
    return url;
  });

/** A second try, after a lost connection, sends only the pictures that did not arrive. */
export async function withPicturesUploaded(questions) {
  const urls = questions.flatMap(({ imageUrl, optionImageUrls }) => [imageUrl, ...optionImageUrls]);
  for (const picture of urls.map((url) => held.get(url)).filter(Boolean))
    picture.storedUrl ??= (await uploadImage("question", picture.uri)).url;
  const stored = (url) => held.get(url)?.storedUrl ?? url;
  return questions.map((question) => ({
    ...question,
    imageUrl: stored(question.imageUrl),
    optionImageUrls: question.optionImageUrls.map(stored),
  }));
}
