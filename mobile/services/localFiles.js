import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = () => new Directory(Paths.cache, "fetched");

/** Puts fetched bytes where an <Image> or another app can read them. */
export function localUriOf(bytes, name) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name.replace(/[^\w.-]+/g, "_"));
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Phones are shared, so what one person fetched goes when they sign out. */
export function forgetLocalFiles() {
  if (folder().exists) folder().delete();
}

export const formPartOf = async ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType ?? "application/octet-stream",
});

export const saveFile = (bytes, name) => shareAsync(localUriOf(bytes, name));
