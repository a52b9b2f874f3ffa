import {
  listingInput,
  makeUpInput,
  proctorsInput,
  studentsInput,
} from "../../../rules/inputs/proctoring.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { rooms } from "../../platform/realtime.js";
import { announceExam, AUTHORS, examForStaff, monitorRoom } from "../exams/index.js";
import { intervene } from "./intervention.js";
import { cancelMakeUp, nameProctors, openMakeUp, setListing } from "./people.js";
import { changedReply } from "./replies.js";

export function peopleRoutes(route, platform) {
  const { db, realtime } = platform;
  const declared = (summary, body) => ({
    summary,
    allow: TEACHING_ROLES,
    body,
    reply: changedReply,
  });

  /** With `invites`, the students get the notice that they would have had when it was published. */
  async function changeStudents(request, action, change, { invites = false } = {}) {
    let exam;
    const deed = { action, examId: request.params.id, duties: AUTHORS };
    const touched = await intervene(platform, request, deed, (trx, locked) => {
      exam = locked;
      return change(trx, exam, request);
    });
    if (invites && exam.status !== "draft")
      announceExam(realtime, { ...exam, classIds: [], addedStudentIds: request.body.studentIds });
    return { changed: touched.length };
  }

  route(
    "POST /exams/:id/make-ups",
    declared("Give students who have not started a window of their own", makeUpInput),
    (request) => changeStudents(request, "make_up_set", openMakeUp, { invites: true }),
  );

  route(
    "POST /exams/:id/make-ups/cancel",
    declared("Take back make-up windows that are still unused", studentsInput),
    (request) => changeStudents(request, "make_up_cancelled", cancelMakeUp),
  );

  route(
    "PUT /exams/:id/listing",
    declared("Add students by name, leave them out, or leave it to their class", listingInput),
    (request) => {
      const { listing } = request.body;
      const action = `student_${listing ?? "reset"}`;
      return changeStudents(request, action, setListing, { invites: listing === "added" });
    },
  );

  route(
    "PUT /exams/:id/proctors",
    {
      ...declared("Replace the proctors, as an author or an admin", proctorsInput),
      allow: [...TEACHING_ROLES, "admin"],
    },
    async (request) => {
      const { caller, params } = request;
      const { exam, named, removed } = await db.transaction().execute(async (trx) => {
        const duties = [...AUTHORS, "admin"];
        const exam = await examForStaff(trx, caller, params.id, duties, { lock: true });
        return { exam, ...(await nameProctors(trx, exam, request)) };
      });
      const room = monitorRoom(exam.id);
      // Before the eviction, so that a removed proctor's screen reads again and is refused.
      realtime.emit(room, "monitor.changed", { examId: exam.id });
      realtime.evict(removed, room);
      realtime.notify(named.map(rooms.person), {
        kind: "exam",
        title: exam.title,
        href: `/portal/exams/${exam.id}/monitor`,
      });
      return { changed: named.length + removed.length };
    },
  );
}
