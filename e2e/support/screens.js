import { readSetting } from "../../server/platform/settings.js";

/** The demo's records that pages with an id are opened on. */
export async function demoRecords({ db }) {
  const cast = await readSetting(db, "demoProfileIds");
  const find = (table, match = {}) =>
    db
      .selectFrom(table)
      .selectAll()
      .where((where) => where.and(match))
      .executeTakeFirstOrThrow();
  const marked = await find("exams", { title: "Ulangan Harian: Pola Bilangan" });
  const own = { examId: marked.id, studentId: cast.student };
  const records = {
    marked,
    unmarked: await find("exams", { title: "Ulangan Harian: Persamaan Linear" }),
    open: await find("exams", { title: "Kuis Teorema Pythagoras" }),
    running: await find("exams", { title: "Latihan Ujian Sekolah: Pythagoras" }),
    draft: await find("exams", { status: "draft" }),
    attempt: await find("attempts", own),
    grade: await find("grades", own),
    assessment: await find("assessments", { createdBy: cast.teacher }),
    lesson: await find("lessons", { teacherId: cast.teacher }),
    record: await find("attendanceRecords", { profileId: cast.staff }),
    location: await find("attendanceLocations"),
    post: await find("posts", { authorId: cast.student }),
    item: await find("infoItems"),
    thread: await find("curhatThreads"),
  };
  const ids = Object.entries(records).map(([name, { id }]) => [name, id]);
  return { ...cast, ...Object.fromEntries(ids), displayKey: records.location.displayKey };
}

/**
 * The pages that each role opens. `[name]` is one of `demoRecords`, and `[=text]` is that very text.
 * "nobody" is signed out.
 */
export const SCREENS = {
  nobody: ["/sign-in", "/setup", "/display?key=[displayKey]"],
  student: [
    "/",
    "/exams",
    "/exams/[open]",
    "/results/[attempt]",
    "/grades",
    "/grades/[grade]",
    "/timetable",
    "/social",
    "/posts/[post]",
    "/posts/[post]/edit",
    "/info",
    "/info/[item]",
    "/curhat",
    "/curhat/new",
    "/me",
    "/+not-found",
  ],
  staff: [
    "/",
    "/attendance",
    "/attendance/face",
    "/attendance/history",
    "/attendance/records/[record]",
    "/attendance/requests",
    "/attendance/requests/new",
  ],
  teacher: [
    "/",
    "/timetable",
    "/portal/exams",
    "/portal/exams/[open]",
    "/portal/exams/[draft]/edit",
    "/portal/exams/[open]/copy",
    "/portal/exams/[open]/export",
    "/portal/exams/[running]/monitor",
    "/portal/exams/[open]/people",
    "/portal/exams/[unmarked]/marking",
    "/portal/exams/[marked]/gradebook",
    "/portal/exams/[marked]/keys",
    "/portal/exams/[marked]/analysis",
    "/portal/exams/[marked]/grade-log",
    "/portal/papers/[attempt]",
    "/portal/gradebook",
    "/portal/assessments/new",
    "/portal/assessments/[assessment]",
    "/portal/assessments/[assessment]/grade-log",
    "/portal/calendar",
    "/portal/roll-calls",
    "/portal/roll-calls/[lesson]",
    "/portal/roll-calls/recap",
    "/portal/students",
    "/portal/students/[student]",
  ],
  counselor: ["/", "/curhat", "/curhat/[thread]", "/curhat/log"],
  admin: [
    "/",
    "/me",
    "/passkeys",
    "/curhat/audit",
    "/admin",
    "/admin/school",
    "/admin/[=classes]",
    "/admin/[=semesters]",
    "/admin/people",
    "/admin/people/[student]",
    "/admin/people/[student]/edit",
    "/admin/import/[=people]",
    "/admin/cards",
    "/admin/promotion",
    "/admin/log",
    "/admin/backups",
    "/admin/timetable",
    "/admin/info",
    "/admin/info/[item]",
    "/admin/moderation",
    "/admin/attendance",
    "/admin/attendance/board",
    "/admin/attendance/holidays",
    "/admin/attendance/hours",
    "/admin/attendance/locations",
    "/admin/attendance/locations/[location]",
    "/admin/attendance/locations/[location]/edit",
    "/admin/attendance/recap",
    "/admin/attendance/references",
    "/admin/attendance/requests",
    "/admin/attendance/reviews",
    "/admin/attendance/settings",
  ],
};

/** These need a running exam or a camera: see examAccess.test.js and attendance.test.js. */
export const TESTED_ELSEWHERE = ["/attempts/[id]", "/attendance/scan"];
