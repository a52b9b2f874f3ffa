export const isUniqueViolation = (error) =>
  ["SQLITE_CONSTRAINT_UNIQUE", "SQLITE_CONSTRAINT_PRIMARYKEY", "23505"].includes(error.code);

export const isForeignKeyViolation = (error) =>
  ["SQLITE_CONSTRAINT_FOREIGNKEY", "23503"].includes(error.code);

/** PostgreSQL's class 22: a value that its column cannot hold. */
export const isDataViolation = (error) => /^22[0-9A-Z]{3}$/.test(error.code);

const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOSPC|DQUOT|FBIG)$|(08|40|53|57|58)[0-9A-Z]{3}$)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Storage is full, busy or out of reach: the same request may work later. */
export const isOutage = (error) =>
  OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
