import { existsSync, readdirSync } from "node:fs";

const MODULES = new URL("../modules/", import.meta.url);

export const moduleFolders = () => readdirSync(MODULES).map((name) => new URL(`${name}/`, MODULES));

/** Imports one file, such as "plugin.js" or "demo.js", from every module that has it. */
export function importFromModules(file) {
  const found = moduleFolders()
    .map((folder) => new URL(file, folder))
    .filter(existsSync);
  return Promise.all(found.map((url) => import(url)));
}
