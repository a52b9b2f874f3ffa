import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  examNotOpen: [403, "Ujian ini belum dibuka", "This exam is not open yet"],
  examClosed: [403, "Ujian ini sudah ditutup", "This exam has closed"],
  wrongToken: [
    403,
    "Token salah. Tanyakan kepada gurumu",
    "Wrong token. Ask your teacher",
    "accessToken",
  ],
  tokenThrottled: [
    429,
    "Terlalu banyak token salah. Tunggu satu menit",
    "Too many wrong tokens. Wait one minute",
    "accessToken",
  ],
  otherDevice: [
    409,
    "Ujian ini sedang dibuka di perangkat lain. Minta gurumu memindahkannya",
    "This exam is open on another device. Ask your teacher to move it",
  ],
  attemptMoved: [
    409,
    "Gurumu memindahkan ujian ini. Lanjutkan di perangkat yang baru",
    "Your teacher moved this exam. Carry on with it on the new device",
  ],
  attemptLocked: [
    409,
    "Ujianmu terkunci. Minta gurumu membukanya",
    "Your exam is locked. Ask your teacher to unlock it",
  ],
  notInPaper: [
    400,
    "{{field}}: tidak cocok dengan soal ujian ini",
    "{{field}}: does not fit this exam's questions",
  ],
  questionsFrozen: [
    409,
    "Siswa sudah mulai mengerjakan, jadi hanya kata-kata soal yang boleh diubah",
    "Students have started, so only the wording of questions can change",
    "questions",
  ],
  examHasAttempts: [
    409,
    "Siswa sudah mulai mengerjakan ujian ini",
    "Students have already started this exam",
  ],
  examChanged: [
    409,
    "Ujian ini baru saja diubah di tempat lain",
    "This exam was just changed somewhere else",
    "revision",
  ],
  examIsDraft: [409, "Ujian ini masih draf", "This exam is still a draft"],
});
