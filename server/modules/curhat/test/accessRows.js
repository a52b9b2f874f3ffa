import { STUDENTS } from "../../../test/support/actors.js";
import { grantAudit, THREAD, withOwnPasscodes } from "./support.js";

const PARTIES = [...STUDENTS, "counselor"];
const ITS_PARTIES = ["student", "counselor"];

const trusting = (body) => async (school) => {
  await withOwnPasscodes(school, ...PARTIES.map((name) => school[name]));
  return { body };
};

const studentsThread = (body) => async (school) => ({
  ...(await trusting(body)(school)),
  params: await school.student.post("/curhat/threads", THREAD),
});

export const rows = {
  "GET /curhat/status": { may: PARTIES },
  "GET /curhat/threads": { may: PARTIES, prepare: trusting() },
  "POST /curhat/threads": { may: STUDENTS, prepare: trusting(THREAD) },
  "GET /curhat/threads/:id": { may: ITS_PARTIES, prepare: studentsThread() },
  "GET /curhat/threads/:id/messages": { may: ITS_PARTIES, prepare: studentsThread() },
  "POST /curhat/threads/:id/messages": {
    may: ITS_PARTIES,
    prepare: studentsThread({ text: "Halo" }),
  },
  "POST /curhat/threads/:id/read": { may: ITS_PARTIES, prepare: studentsThread() },
  "POST /curhat/threads/:id/close": { may: ["counselor"], prepare: studentsThread() },
  "POST /curhat/threads/:id/unseal": { may: ["counselor"], prepare: studentsThread() },
  "GET /curhat/log": { may: ["counselor"], prepare: trusting() },
  // Last, because the rows above try the admin without audit rights.
  "POST /curhat/audits": {
    may: ["admin"],
    async prepare(school) {
      await grantAudit(school, school.admin);
      return { body: { studentId: school.student.id, reason: "Permintaan kepala sekolah" } };
    },
  },
};
