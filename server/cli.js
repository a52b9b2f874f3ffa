import { readdirSync } from "node:fs";
import { program } from "commander";
import { OperatorError } from "./platform/operatorError.js";

const COMMANDS = new URL("commands/", import.meta.url);

program
  .name("school-portal")
  .showHelpAfterError()
  .addHelpText(
    "after",
    `
Settings, as environment variables:
  PORT          port to listen on (8080)
  HOST          address to listen on (127.0.0.1; use 0.0.0.0 for the school's network)
  DATA_DIR      folder for the database and media (./data, or ./data-demo for the demo)
  DATABASE_URL  a PostgreSQL address, to use in place of SQLite
  PUBLIC_URL    the address that people open, such as https://portal.sekolah.sch.id
  BACKUP_DIR    folder for the daily backups (DATA_DIR/backups)
  BACKUP_DAYS   how many days of backups to keep (7)
  APPLE_TEAM_ID, ANDROID_CERT_SHA256
                who signs the phone apps, for passkeys in them
  SENTRY_DSN    where the app sends crash reports (none are sent without it)`,
  );

for (const file of readdirSync(COMMANDS)) (await import(new URL(file, COMMANDS))).register(program);

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a missing file or a refused connection, already names its cause.
  console.error(error instanceof OperatorError || error.syscall ? error.message : error);
  process.exit(1);
}
