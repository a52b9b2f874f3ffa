import { rooms } from "../../platform/realtime.js";
import { announcerOf } from "../exams/index.js";

/** Students hear of a new or changed grade, but the notice holds no score. */
function announceGrading(platform, { title }, { attempts = [], changes }) {
  announcerOf(platform).toMonitors(attempts);
  const told = changes.filter(({ to }) => to !== null);
  platform.realtime.notify(
    told.map(({ studentId }) => rooms.person(studentId)),
    { kind: "grade", title, href: "/grades" },
  );
}

/** Runs `change(trx)`, which returns `{ work, attempts?, changes }`, and announces it after the commit. */
export async function commitGrading(platform, change) {
  const outcome = await platform.db.transaction().execute(change);
  announceGrading(platform, outcome.work, outcome);
  return outcome;
}
