import { exchange } from "./api/transport";

async function loadReporter() {
  const { dsn } = (await exchange({ url: "/crash-reporting" })).data;
  return dsn ? (await import("./sentry")).startSentry(dsn) : undefined;
}

let reporter;

/** Loads Sentry, if the server names a DSN. With no connection, the next call tries again. */
export const startCrashReports = () =>
  (reporter ??= loadReporter().catch(() => (reporter = undefined)));

export const reportCrash = async (error) => (await startCrashReports())?.(error);
