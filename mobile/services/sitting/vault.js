import { Directory, File, Paths } from "expo-file-system";

// Not the cache folder, which a phone that is short of space empties.
const folder = () => new Directory(Paths.document, "papers");

async function read(name, as) {
  const file = new File(folder(), name);
  return file.exists ? file[as]() : undefined;
}

/** Holds questions and images, which are too large to share AsyncStorage with unsent answers. */
export const vault = {
  readText: (name) => read(name, "text"),
  readBytes: (name) => read(name, "bytes"),

  async write(name, content) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(content);
  },

  async remove(prefix) {
    const files = folder().exists ? folder().list() : [];
    for (const file of files) if (file.name.startsWith(prefix)) file.delete();
  },
};
