import { readClassName } from "../../../../rules/classNames.js";
import { audit } from "../../../platform/audit.js";
import { inWorker } from "../../../platform/files/index.js";
import { addPeople, selectProfiles, storeChanges } from "../../accounts/index.js";
import { addToCatalogue, selectCurrent } from "../../school/index.js";
import { planPeople } from "./plan.js";

/** See ../importing.js. */
export const people = {
  name: "people",
  template: [
    ["Nama", "NISN", "Kelas", "Peran", "Email", "NIP"],
    ["Contoh Siswa", "0123456789", "7A", "siswa", "", ""],
    ["Contoh Guru", "", "", "guru", "guru@sekolah.example", "198501012010012001"],
  ],

  read: (bytes) => inWorker(new URL("read.js", import.meta.url), "readPeople", bytes),

  /** With no `db`, the plan is for a school that does not exist yet. */
  plan: async (db, rows) =>
    planPeople(rows, {
      profiles: db ? await selectProfiles(db).execute() : [],
      classes: db ? await selectCurrent(db, "classes").execute() : [],
    }),

  /** People come in with no passcode. Making their login cards gives them one. */
  async store(trx, request, { rows, newNames }) {
    const classIds = await addToCatalogue(trx, "classes", newNames.map(readClassName));
    const withStatus = (status) =>
      rows
        .filter((row) => row.status === status)
        .map(({ before, after }) => ({
          before,
          after: { ...after, classId: classIds.get(after.className) ?? after.classId },
        }));
    const changes = withStatus("changed");
    await storeChanges(trx, request, changes);
    const added = await addPeople(
      trx,
      withStatus("added").map(({ after }) => after),
      request.now,
    );
    await audit(
      trx,
      request,
      ...added.map(({ id, role }) => ({
        action: "profile.created",
        personId: id,
        details: { role },
      })),
    );
    return changes.map(({ after }) => after.id);
  },
};
