import { createHash, randomUUID } from "node:crypto";
import { mkdir, open, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { isAmong } from "../database/queries.js";
import { requireRows } from "../database/references.js";
import { cleanImage } from "./images.js";

export const mediaFolderOf = (config) => path.join(config.dataDir, "media");

export const mediaFileOf = (config, key) => path.join(mediaFolderOf(config), key.slice(0, 2), key);

export async function writeDurably(file, bytes) {
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(file, bytes, { flush: true, mode: 0o600 });
  // A new file's name survives a power cut only once its folder is synced. Windows has no such call.
  if (process.platform === "win32") return;
  const folder = await open(path.dirname(file));
  await folder.sync().finally(() => folder.close());
}

/** Cleans and stores an image, and returns its key. Slow: never call it inside a request's transaction. */
export async function storeImage({ db, config }, { bytes, purpose, ownerId, now }) {
  const { data, info } = await cleanImage(bytes);
  const key = randomUUID();
  await writeDurably(mediaFileOf(config, key), data);
  await db
    .insertInto("media")
    .values({
      id: key,
      purpose,
      ownerId,
      contentType: "image/jpeg",
      sha256: createHash("sha256").update(data).digest("hex"),
      width: info.width,
      height: info.height,
      createdAt: now,
    })
    .execute();
  return key;
}

export async function deleteMedia({ db, config }, keys) {
  await db.deleteFrom("media").where(isAmong("id", keys)).execute();
  await Promise.all(keys.map((key) => rm(mediaFileOf(config, key), { force: true })));
}

/** Attaching a key shows its image to others, so it must be the caller's own upload for this purpose. */
export const requireOwnMedia = (db, { keys, purpose, ownerId, field }) =>
  requireRows(db, {
    table: "media",
    ids: keys,
    field,
    narrow: (query) => query.where("purpose", "=", purpose).where("ownerId", "=", ownerId),
  });
