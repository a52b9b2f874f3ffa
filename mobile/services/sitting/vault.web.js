import { delMany, get, keys, set } from "idb-keyval";

/** IndexedDB, which unlike the Cache API also exists on plain HTTP. */
export const vault = {
  readText: async (name) => get(name),
  readBytes: async (name) => get(name),
  write: async (name, content) => set(name, content),
  remove: async (prefix) => delMany((await keys()).filter((name) => name.startsWith(prefix))),
};
