import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { dateOf, timeOf } from "../../../rules/schoolTime.js";

// Only files named like this are ever deleted. The mode keeps a demo from pruning a school's.
const namePattern = ({ mode }) =>
  new RegExp(`^${mode}-(\\d{4}-\\d\\d-\\d\\d)-\\d{4}\\.backup(\\.\\d+\\.partial)?$`);

export const backupFolderOf = (config) => config.backupDir ?? path.join(config.dataDir, "backups");

export async function newBackupFile(config, now, timeZone) {
  await mkdir(backupFolderOf(config), { recursive: true, mode: 0o700 });
  const stamp = `${dateOf(now, timeZone)}-${timeOf(now, timeZone).replace(":", "")}`;
  return path.join(backupFolderOf(config), `${config.mode}-${stamp}.backup`);
}

/** Keeps the latest days that have a backup, however long ago, and clears what a power cut left. */
export async function pruneBackups(config) {
  const folder = backupFolderOf(config);
  const files = (await readdir(folder))
    .map((name) => namePattern(config).exec(name))
    .filter(Boolean)
    .map(([name, day, partial]) => ({ name, day, partial }));
  const days = [...new Set(files.filter(({ partial }) => !partial).map(({ day }) => day))].sort();
  const keptDays = days.slice(-config.backupDays);
  for (const { name, day, partial } of files) {
    if (partial ? day < days.at(-1) : !keptDays.includes(day))
      await rm(path.join(folder, name), { force: true });
  }
}
