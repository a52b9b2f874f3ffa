import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  stillRunning: [409, "Siswa ini masih mengerjakan", "This student is still working"],
  notAnEssay: [400, "Soal ini bukan uraian", "This question is not an essay", "questionId"],
  noSuchOption: [
    400,
    "correctIndex: soal ini tidak punya pilihan itu",
    "correctIndex: this question has no such option",
    "correctIndex",
  ],
  lastQuestion: [
    409,
    "Setidaknya satu soal harus tetap dihitung",
    "At least one question must still count",
    "voided",
  ],
  noScoreYet: [
    409,
    "Ada siswa terpilih yang belum punya nilai",
    "A chosen student has no score yet",
    "studentIds",
  ],
  noPassMark: [409, "Tetapkan KKM dahulu", "Set a pass mark first"],
  nobodyBelow: [
    409,
    "Tidak ada siswa di bawah KKM yang masih perlu remedial",
    "Nobody below the pass mark still needs a remedial",
  ],
  alreadyRemedial: [
    409,
    "Buat remedial berikutnya dari ujian aslinya",
    "Make a further remedial from the original exam",
  ],
  closesInPast: [
    400,
    "closesAt: Waktu ini sudah lewat",
    "closesAt: This time has passed",
    "closesAt",
  ],
  remedialFirst: [
    403,
    "Pembahasan terbuka setelah kamu mengerjakan remedial",
    "The answers open once you have sat your remedial",
  ],
  reviewNotReleased: [
    403,
    "Gurumu belum membuka pembahasan ujian ini",
    "Your teacher has not released the answers to this exam",
  ],
});
