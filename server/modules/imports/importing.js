// A kind of import has a `name`, a `template`, and three steps: `read(bytes)` gives the file's rows,
// `plan(db, rows, options)` what each would do, and `store(trx, request, plan)` does it and returns
// the ids of the people it changed.
import { createHash } from "node:crypto";
import { audit } from "../../platform/audit.js";
import { changeRegister } from "../school/index.js";
import { inLanguage, refuse } from "./problems.js";

export const STATUSES = ["added", "changed", "unchanged", "removed", "refused"];

const statusOf = (row) => (row.problem ? "refused" : row.status);

const countsOf = ({ rows }) =>
  Object.fromEntries(
    STATUSES.map((status) => [status, rows.filter((row) => statusOf(row) === status).length]),
  );

/** Stands for all that a preview showed, so that nothing else can be stored under its name. */
const fingerprintOf = ({ rows }) =>
  createHash("sha256")
    .update(
      JSON.stringify(
        rows.map((row) => [
          statusOf(row),
          row.before?.id,
          row.label,
          row.detail,
          row.role,
          row.weekday,
          row.changes,
          row.person,
          row.lesson,
        ]),
      ),
    )
    .digest("base64url");

export const describePlan = (plan, language) => ({
  fingerprint: fingerprintOf(plan),
  counts: countsOf(plan),
  newNames: plan.newNames,
  rows: plan.rows.map((row) => ({
    ...row,
    status: statusOf(row),
    changes: row.changes ?? [],
    messages: (row.problem ? [row.problem] : (row.notes ?? [])).map((said) =>
      inLanguage(said, language),
    ),
  })),
});

/** Stores every row that is not refused, or none. With a `fingerprint`, only if the preview still holds. */
export const storeImport = (db, request, kind, rows, { fingerprint, ...options }) =>
  changeRegister(db, async (trx) => {
    const plan = await kind.plan(trx, rows, options);
    if (fingerprint && fingerprint !== fingerprintOf(plan)) throw refuse.previewOutdated();
    const changedIds = await kind.store(trx, request, plan);
    await audit(trx, request, { action: `import.${kind.name}`, details: countsOf(plan) });
    return { plan, changedIds };
  });
