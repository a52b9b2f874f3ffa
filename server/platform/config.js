import path from "node:path";
import { z } from "zod";
import { OperatorError } from "./operatorError.js";

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  SENTRY_DSN: z.url({ protocol: /^https?$/ }).optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_DAYS: z.coerce.number().int().min(1).max(3650).default(7),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)))
    .default([]),
});

const EXPECTED = {
  PORT: "a number from 0 to 65535",
  DATABASE_URL: "an address such as postgres://user:password@localhost/school",
  PUBLIC_URL: "an address such as https://portal.sekolah.sch.id",
  SENTRY_DSN: "the DSN shown in the Sentry project's settings",
  BACKUP_DAYS: "a number from 1 to 3650",
  APPLE_TEAM_ID: "the ten characters of the Apple developer team's ID",
  ANDROID_CERT_SHA256: "SHA-256 fingerprints such as 14:6D:…:E5, separated by commas",
};

/** `mode` is "school" or "demo". An empty setting counts as unset. */
export function readConfig(mode, env = process.env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) {
    const [name] = error.issues[0].path;
    throw new OperatorError(`${name} must be ${EXPECTED[name]}.`);
  }
  return {
    mode,
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR ?? (mode === "demo" ? "data-demo" : "data")),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    sentryDsn: data.SENTRY_DSN,
    backupDir: data.BACKUP_DIR && path.resolve(data.BACKUP_DIR),
    backupDays: data.BACKUP_DAYS,
    appleTeamId: data.APPLE_TEAM_ID,
    androidCertificates: data.ANDROID_CERT_SHA256,
  };
}
