import { TEACHING_ROLES } from "../../../../rules/roles.js";
import { inWorker } from "../../../platform/files/index.js";
import { selectProfiles } from "../../accounts/index.js";
import { addToCatalogue, selectCurrent } from "../../school/index.js";
import { addSlots, readSlots, removeSlots } from "../../teaching/index.js";
import { planTimetable } from "./plan.js";

/** See ../importing.js. */
export const timetable = {
  name: "timetable",
  template: [
    ["Hari", "Mulai", "Selesai", "Kelas", "Mata Pelajaran", "Guru"],
    ["Senin", "07:00", "08:20", "7A", "Matematika", "Contoh Guru"],
  ],

  read: (bytes) => inWorker(new URL("read.js", import.meta.url), "readTimetable", bytes),

  async plan(db, rows, options) {
    const school = {
      classes: await selectCurrent(db, "classes").execute(),
      subjects: await selectCurrent(db, "subjects").execute(),
      teachers: await selectProfiles(db)
        .where("role", "in", TEACHING_ROLES)
        .where("active", "=", true)
        .execute(),
      slots: await readSlots(db),
    };
    return planTimetable(rows, school, options);
  },

  async store(trx, request, { rows, newNames }) {
    const subjectIds = await addToCatalogue(
      trx,
      "subjects",
      newNames.map((name) => ({ name })),
    );
    const withStatus = (...statuses) => rows.filter(({ status }) => statuses.includes(status));
    await removeSlots(trx, request, {
      ids: withStatus("changed", "removed").map(({ before }) => before.id),
    });
    const slots = withStatus("changed", "added").map(({ after }) => ({
      ...after,
      subjectId: subjectIds.get(after.subjectName) ?? after.subjectId,
    }));
    await addSlots(trx, request, slots);
    return [];
  },
};
