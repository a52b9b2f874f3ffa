import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  classClash: [
    409,
    "Bentrok: kelas {{className}} sudah ada {{subjectName}} pada hari {{day}} pukul {{start}}–{{end}}",
    "Clash: class {{className}} already has {{subjectName}} on {{day}} at {{start}}–{{end}}",
  ],
  teacherClash: [
    409,
    "Bentrok: {{teacherName}} sudah mengajar {{subjectName}} di kelas {{className}} pada hari {{day}} pukul {{start}}–{{end}}",
    "Clash: {{teacherName}} already teaches {{subjectName}} to {{className}} on {{day}} at {{start}}–{{end}}",
  ],
  rollAlreadyCalled: [
    409,
    "Pelajaran ini sudah diabsen, jadi tidak dapat diubah lagi",
    "This lesson has a roll call, so it can no longer be changed",
  ],
  lessonCancelled: [409, "Pelajaran ini ditiadakan", "This lesson is cancelled"],
  lessonNotYet: [
    409,
    "Absensi baru dapat diisi pada hari pelajarannya",
    "The roll can be called from the day of the lesson",
  ],
  movedToPast: [
    400,
    "Pilih hari ini atau sesudahnya",
    "Choose today or a later date",
    "movedTo.date",
  ],
  ownSubstitute: [400, "Pilih guru lain", "Choose another teacher", "substituteId"],
  notOnRoll: [
    400,
    "Ada siswa yang bukan anggota kelas ini. Muat ulang daftarnya",
    "A student is not in this class. Load the list again",
    "marks",
  ],
});
