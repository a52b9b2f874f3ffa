export default {
  timeLeft: ["Sisa waktu", "Time left"],
  position: ["Soal {{number}} dari {{total}}", "Question {{number}} of {{total}}"],
  saved: ["Tersimpan", "Saved"],
  saving: ["Menyimpan…", "Saving…"],
  offline: ["Luring – jawaban tersimpan di perangkat", "Offline – answers saved on device"],
  storageFull: [
    "Luring, dan penyimpanan perangkat penuh. Jangan tutup aplikasi",
    "Offline, and this device is full. Do not close the app",
  ],
  unsent: ["{{number}} belum terkirim", "{{number}} unsent"],
  imagesLeft: ["Mengunduh gambar: {{number}} lagi", "Downloading images: {{number}} to go"],
  violationsLeft_one: [
    "{{count}} pelanggaran lagi, ujian terkunci",
    "{{count}} more violation locks the exam",
  ],
  violationsLeft_other: [
    "{{count}} pelanggaran lagi, ujian terkunci",
    "{{count}} more violations lock the exam",
  ],
  unsure: ["Ragu-ragu", "Unsure"],
  answered: ["Terjawab", "Answered"],
  unanswered: ["Belum dijawab", "Unanswered"],
  clear: ["Hapus pilihan", "Clear my choice"],
  navigator: ["Daftar soal", "All questions"],
  keys: [
    "Papan ketik: A–E memilih, ← → pindah soal, R ragu-ragu",
    "Keyboard: A–E choose, ← → move, R marks unsure",
  ],
  zoomIn: ["Perbesar", "Zoom in"],
  zoomOut: ["Perkecil", "Zoom out"],
  finish: ["Selesai", "Finish"],
  finishAndSubmit: ["Selesai dan kumpulkan", "Finish and submit"],
  submit: ["Kumpulkan", "Submit"],
  keepWorking: ["Periksa lagi", "Keep working"],
  confirm: ["Kumpulkan jawaban?", "Submit your answers?"],
  final: ["Setelah dikumpulkan, jawaban tidak dapat diubah.", "You cannot change them afterwards."],
  allAnswered: ["Semua soal sudah dijawab", "Every question is answered"],
  blanks_one: ["{{count}} soal belum dijawab", "{{count}} question is unanswered"],
  blanks_other: ["{{count}} soal belum dijawab", "{{count}} questions are unanswered"],
  doubts_one: ["{{count}} soal ditandai ragu-ragu", "{{count}} question is marked unsure"],
  doubts_other: ["{{count}} soal ditandai ragu-ragu", "{{count}} questions are marked unsure"],
  cannotLeave: ["Kumpulkan jawabanmu dulu untuk keluar", "Submit your answers to leave the exam"],
  comeBack: ["Kembali ke ujian", "Return to the exam"],
  away: {
    title: ["Soal disembunyikan", "Questions hidden"],
    other: [
      "Segera kembali ke layar ujian. Lebih dari 3 detik dihitung sebagai pelanggaran.",
      "Come back to the exam now. More than 3 seconds counts as a violation.",
    ],
    split_screen: [
      "Tutup layar terbagi atau jendela mengambang, supaya ujian memenuhi layar.",
      "Close the split screen or floating window, so that the exam fills the screen.",
    ],
  },
  locked: {
    title: ["Ujian terkunci", "Exam locked"],
    message: [
      "Angkat tangan dan minta gurumu membukanya. Jawabanmu aman, tetapi waktu tetap berjalan.",
      "Raise your hand and ask your teacher to unlock it. Your answers are safe, but the clock keeps running.",
    ],
  },
  timeUp: {
    title: ["Waktu habis", "Time is up"],
    message: [
      "Menunggu kabar dari server sekolah. Jawaban yang belum terkirim akan dikirim begitu tersambung.",
      "Waiting to hear from the school's server. Any unsent answers will be sent once you are connected.",
    ],
  },
  submitting: {
    title: ["Sedang mengumpulkan", "Submitting"],
    message: [
      "Jawabanmu dikumpulkan begitu tersambung ke server sekolah. Biarkan aplikasi tetap terbuka.",
      "Your answers will be submitted as soon as the school's server is reached. Keep the app open.",
    ],
  },
  blocked: ["Ujian tidak dapat dibuka di sini", "The exam cannot open here"],
  unreachable: ["Menunggu sambungan", "Waiting for a connection"],
  otherTab: {
    title: ["Dibuka di tab lain", "Open in another tab"],
    message: [
      "Lanjutkan ujian di tab itu, dan tutup tab ini.",
      "Carry on in that tab, and close this one.",
    ],
    action: ["Lanjutkan di sini", "Continue here"],
  },
  seconds: ["{{number}} detik", "{{number}} s"],
};
