import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  nameTaken: [409, "Nama ini sudah dipakai", "This name is already in use", "name"],
  hasHistory: [
    409,
    "{{name}} sudah memiliki riwayat, jadi tidak dapat dihapus. Arsipkan saja",
    "{{name}} has a history, so it cannot be deleted. Archive it instead",
  ],
  classHasPupils: [
    409,
    "Pindahkan dahulu siswa di {{name}}",
    "Move the pupils of {{name}} to another class first",
  ],
  semesterOverlaps: [
    409,
    "Tanggalnya bertumpuk dengan {{name}}",
    "These dates overlap {{name}}",
    "startsOn",
  ],
});
