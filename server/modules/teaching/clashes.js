import { TEACHING_ROLES } from "../../../rules/roles.js";
import { WEEKDAY_NAMES } from "../../../rules/timetable.js";
import { settleSetting } from "../../platform/settings.js";
import { withNames } from "./names.js";
import { refuse } from "./refusals.js";

const LOCK = "timetableLock";

/** An overlap cannot be a unique key, so whoever books a class or a teacher takes this lock first. */
export async function lockTimetable(trx) {
  await settleSetting(trx, LOCK, true);
  await trx.selectFrom("settings").select("id").where("id", "=", LOCK).forUpdate().execute();
}

export const activeTeachers = (query) =>
  query.where("role", "in", TEACHING_ROLES).where("active", "=", true);

/** The refusal for one of `findClashes`'s results, whose `other` has its class, subject and teacher names. */
export const clashRefusal = ({ index, kind, other }) =>
  refuse[`${kind}Clash`]({ ...other, day: WEEKDAY_NAMES[other.weekday], details: { index } });

export async function requireNoClash(db, [clash]) {
  if (clash) throw clashRefusal({ ...clash, other: (await withNames(db, [clash.other]))[0] });
}
