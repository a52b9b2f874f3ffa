import { EMPLOYEE_ROLES } from "../../../rules/roles.js";
import { requireRows } from "../../platform/database/references.js";
import { rooms } from "../../platform/realtime.js";
import { found } from "../../platform/refusals.js";
import { refuse } from "./refusals.js";

export const BOARD_ROOM = "attendance";

export const requireEmployee = (db, profileId) =>
  requireRows(db, {
    table: "profiles",
    ids: [profileId],
    field: "profileId",
    narrow: (query) => query.where("role", "in", EMPLOYEE_ROLES),
  });

/** Attendance is seen by its owner and by admins. To anyone else it does not exist. */
export function visibleProfileId(caller, profileId = caller.id) {
  found(profileId === caller.id || caller.role === "admin");
  return profileId;
}

export function requireSomeoneElse(caller, profileId) {
  if (caller.id === profileId) throw refuse.ownRecord();
}

/** Makes one person's attendance writes take turns, on every server. */
export const lockPerson = (trx, profileId) =>
  trx.selectFrom("profiles").select("id").where("id", "=", profileId).forUpdate().execute();

/** Call after the commit. The board and the people concerned then read again. */
export const announceChange = (realtime, ...profileIds) =>
  realtime.emit([BOARD_ROOM, ...profileIds.map(rooms.person)], "attendance.updated", {});
