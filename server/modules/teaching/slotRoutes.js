import { id } from "../../../rules/inputs/fields.js";
import { slotInput } from "../../../rules/inputs/teaching.js";
import { ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { DONE } from "../../platform/http/routes.js";
import { found } from "../../platform/refusals.js";
import { announceTimetable } from "./announcing.js";
import { withNames } from "./names.js";
import { slotReply } from "./replies.js";
import { addSlots, removeSlots, replaceSlot, selectSlots } from "./slots.js";

export function slotRoutes(route, { db, realtime }) {
  const visibleTo = ({ role, classId }) =>
    role === "student" ? selectSlots(db).where("classId", "=", classId) : selectSlots(db);

  /** `write(trx, request)` returns each state of the slot, the newest last. */
  const change = (action, write) => async (request) => {
    const states = await db.transaction().execute(async (trx) => {
      const named = await withNames(trx, await write(trx, request));
      const { className, subjectName, teacherName, weekday, start, end } = found(named.at(-1));
      const details = { className, subjectName, teacherName, weekday, start, end };
      await audit(trx, request, { action, details });
      return named;
    });
    announceTimetable(realtime, states);
    return states.at(-1);
  };

  route(
    "GET /schedule-slots",
    {
      summary: "The weekly timetable. A student gets their own class's",
      allow: ROLES,
      query: pageQuery.extend({ classId: id.optional(), teacherId: id.optional() }),
      reply: listOf(slotReply),
    },
    async ({ caller, query }) => {
      let slots = visibleTo(caller);
      if (query.classId) slots = slots.where("classId", "=", query.classId);
      if (query.teacherId) slots = slots.where("teacherId", "=", query.teacherId);
      const page = await readPage(slots, query, ["weekday", "start", "scheduleSlots.id"]);
      return { ...page, items: await withNames(db, page.items) };
    },
  );

  route(
    "GET /schedule-slots/:id",
    { summary: "One slot", allow: ROLES, reply: slotReply },
    async ({ caller, params }) => {
      const rows = await visibleTo(caller).where("scheduleSlots.id", "=", params.id).execute();
      return found((await withNames(db, rows))[0]);
    },
  );

  const editing = { allow: ["admin"], body: slotInput, reply: slotReply };

  route(
    "POST /schedule-slots",
    { summary: "Add a slot, unless it double-books its class or teacher", ...editing },
    change("slot.created", (trx, request) => addSlots(trx, request, [request.body])),
  );

  route(
    "PUT /schedule-slots/:id",
    { summary: "Change a slot from now on. Its past lessons stay as they were", ...editing },
    change("slot.changed", (trx, request) =>
      replaceSlot(trx, request, request.params.id, request.body),
    ),
  );

  route(
    "DELETE /schedule-slots/:id",
    { summary: "Remove a slot. Its past lessons stay", allow: ["admin"], reply: DONE },
    change("slot.deleted", (trx, request) =>
      removeSlots(trx, request, { ids: [request.params.id] }),
    ),
  );
}
