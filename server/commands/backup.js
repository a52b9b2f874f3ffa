import path from "node:path";
import { systemClock } from "../platform/clock.js";

const loadBackups = () => import("../modules/backups/index.js");

function report(summary, { rows, images, missingImages }) {
  console.log(`${summary}: ${rows} records and ${images} images.`);
  if (missingImages)
    console.warn(
      `${missingImages} images were missing from DATA_DIR/media when the backup was made.`,
    );
}

async function backup(name) {
  const { withSchool } = await import("../platform/storage.js");
  const { recordSuccess, writeBackup } = await loadBackups();
  const [file, now] = [path.resolve(name), systemClock.now()];
  await withSchool(async (db, config) => {
    const totals = await writeBackup(db, config, file, { now });
    report(`Backed up to ${file}`, totals);
    await recordSuccess(db, now, file, totals);
  });
}

async function restore(file, { replace }) {
  const { restoreBackup } = await loadBackups();
  const restored = await restoreBackup(file, process.env, { replace, now: systemClock.now() });
  if (restored.replacedFile)
    console.log(`The school that was here is kept in ${restored.replacedFile}`);
  report(
    `Restored the backup of ${new Date(restored.madeAt).toISOString()} to ${restored.config.dataDir}`,
    restored,
  );
}

export function register(program) {
  program
    .command("backup")
    .argument("<file>", "the file to write")
    .description("copy the database and media to one file, while the server runs")
    .action(backup);
  program
    .command("restore")
    .argument("<file>", "a file made by backup")
    .option("--replace", "replace the school that is here, after backing it up")
    .description("bring a backup back, onto SQLite or PostgreSQL")
    .action(restore);
}
