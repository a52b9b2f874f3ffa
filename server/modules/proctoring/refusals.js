import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  attemptEnded: [409, "Ujian siswa ini sudah berakhir", "This student's exam has already ended"],
  gradePublished: [
    409,
    "Nilai siswa ini sudah diterbitkan. Tarik nilainya di buku nilai sebelum membuka ulang ujiannya",
    "This student's grade is published. Withdraw it in the gradebook before reopening their exam",
  ],
  authorMustAccept: [
    403,
    "Nilai siswa ini sudah diterbitkan, jadi hanya penyusun ujian yang dapat menerima jawabannya",
    "This student's grade is published, so only the exam's author can accept their answers",
  ],
  lateAnswersChanged: [
    409,
    "Jawaban yang terlambat baru saja berubah. Periksa lagi",
    "The late answers have just changed. Check them again",
    "answers",
  ],
  alreadyStarted: [
    409,
    "{{name}} sudah mulai mengerjakan ujian ini",
    "{{name}} has already started this exam",
    "studentIds",
  ],
  makeUpInPast: [
    400,
    "closesAt: Waktu ini sudah lewat",
    "closesAt: This time has passed",
    "closesAt",
  ],
  tooMuchTime: [
    400,
    "minutes: Tambahan waktu paling banyak {{limit}} menit",
    "minutes: Extra time is at most {{limit}} minutes in all",
    "minutes",
  ],
});
