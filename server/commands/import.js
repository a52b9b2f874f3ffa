import { systemClock } from "../platform/clock.js";

async function planOrStore(rows, dryRun) {
  const { people, storeImport } = await import("../modules/imports/index.js");
  const { openStorage, readStoredConfig, withExistingDatabase } =
    await import("../platform/storage.js");
  const config = await readStoredConfig();
  if (dryRun) return withExistingDatabase(config, (db) => people.plan(db, rows));
  const { db } = await openStorage(config);
  const { plan } = await storeImport(db, { now: systemClock.now() }, people, rows, {}).finally(() =>
    db.destroy(),
  );
  return plan;
}

function printJson({ rows }) {
  const people = rows
    .filter(({ status }) => status !== "refused")
    .map(({ after: { name, role, studentNumber, className } }) => ({
      name,
      role,
      studentNumber,
      className,
    }));
  const problems = rows
    .filter(({ status }) => status === "refused")
    .map(({ sheet, row, messages: [message] }) => ({
      row,
      message: sheet ? `${sheet}: ${message}` : message,
    }));
  console.log(JSON.stringify({ people, problems }, null, 2));
}

function printSummary({ rows, counts, newNames }, dryRun) {
  for (const { sheet, row, status, label, messages, changes } of rows) {
    const said = [
      ...messages,
      ...changes.map(({ field, from, to }) => `${field} ${from ?? "–"} → ${to}`),
    ];
    if (said.length)
      console.log(
        `${sheet ? `${sheet}, row` : "Row"} ${row} (${label}) ${status}: ${said.join("; ")}`,
      );
  }
  if (newNames.length) console.log(`New classes: ${newNames.join(", ")}`);
  console.log(
    `${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged, ${counts.refused} refused.`,
  );
  if (dryRun) console.log("This was a dry run: nothing was stored.");
  else if (counts.added)
    console.log("New people can sign in once an admin has made their login cards.");
}

async function importPeople(file, { dryRun, json }) {
  const { readImportFile } = await import("../platform/files/index.js");
  const { describePlan, people } = await import("../modules/imports/index.js");
  const plan = await planOrStore(await readImportFile(file, people.read), dryRun);
  (json ? printJson : printSummary)(describePlan(plan, "en"), dryRun);
}

export function register(program) {
  program
    .command("import")
    .description("import from a spreadsheet")
    .command("people")
    .argument("<file>", "an XLSX or CSV list of pupils or staff")
    .option("--dry-run", "show what would happen, and store nothing")
    .option("--json", "print the people and the problems as JSON")
    .description("add and update pupils and staff")
    .action(importPeople);
}
