export default {
  none: ["Belum ada ujian untukmu", "No exams assigned"],
  upcoming: ["Ujian mendatang", "Upcoming exams"],
  noneUpcoming: ["Tidak ada ujian dalam waktu dekat", "No exams coming up"],
  seeAll: ["Lihat semua ujian", "See all exams"],
  earlier: ["Sudah lewat", "Earlier"],
  states: {
    upcoming: ["Akan datang", "Upcoming"],
    open: ["Dibuka", "Open"],
    started: ["Sedang dikerjakan", "In progress"],
    missed: ["Terlewat", "Missed"],
    submitted: ["Dikumpulkan", "Submitted"],
    graded: ["Dinilai", "Graded"],
  },
  window: ["Waktu", "When"],
  duration: ["Durasi", "Duration"],
  questions: ["Jumlah soal", "Questions"],
  notOpen: ["Ujian ini dibuka {{at}}", "This exam opens on {{at}}"],
  missed: [
    "Ujian ini sudah ditutup. Tanyakan ujian susulan kepada gurumu",
    "This exam has closed. Ask your teacher about a make-up",
  ],
  lateStart_one: [
    "Ujian ditutup pukul {{at}}, jadi waktumu tinggal {{count}} menit",
    "The exam closes at {{at}}, so you will only have {{count}} minute",
  ],
  lateStart_other: [
    "Ujian ditutup pukul {{at}}, jadi waktumu tinggal {{count}} menit",
    "The exam closes at {{at}}, so you will only have {{count}} minutes",
  ],
  lastMinute: ["Ujian ditutup kurang dari satu menit lagi", "The exam closes in under a minute"],
  rules: ["Aturan", "Rules"],
  rule: {
    once: [
      "Kamu hanya punya satu kesempatan, di satu perangkat. Waktu terus berjalan setelah dimulai.",
      "You have one attempt, on one device. Once started, the clock keeps running.",
    ],
    stay: [
      "Tetap di layar ujian. Keluar, membuka notifikasi, membagi layar, dan tangkapan layar dicatat sebagai pelanggaran.",
      "Stay on the exam screen. Leaving, opening notifications, split screen and screenshots are recorded as violations.",
    ],
    lock_one: [
      "Setelah {{count}} pelanggaran, ujian terkunci sampai gurumu membukanya.",
      "After {{count}} violation the exam locks until your teacher unlocks it.",
    ],
    lock_other: [
      "Setelah {{count}} pelanggaran, ujian terkunci sampai gurumu membukanya.",
      "After {{count}} violations the exam locks until your teacher unlocks it.",
    ],
    saved: [
      "Jawaban tersimpan otomatis. Jika Wi-Fi putus, teruskan saja mengerjakan.",
      "Answers save by themselves. If the Wi-Fi drops, just carry on.",
    ],
  },
  token: ["Token ujian", "Exam token"],
  tokenHint: ["Enam karakter dari gurumu", "Six characters from your teacher"],
  start: ["Mulai", "Start"],
  resume: ["Lanjutkan ujian", "Continue the exam"],
  seeResult: ["Lihat hasil", "See the result"],
  result: {
    title: ["Hasil", "Result"],
    endedBy: {
      student: ["Jawabanmu sudah dikumpulkan", "Your answers are submitted"],
      deadline: [
        "Waktu habis. Jawabanmu sudah dikumpulkan",
        "Time ran out. Your answers are submitted",
      ],
      teacher: ["Gurumu sudah mengumpulkan jawabanmu", "Your teacher submitted your answers"],
    },
    grade: ["Nilai", "Grade"],
    provisional: ["Nilai sementara", "Provisional score"],
    awaitsMarking: [
      "Nilai muncul setelah gurumu memeriksa jawaban uraian",
      "Your score will show once your teacher has marked the essays",
    ],
    awaitsPublishing: [
      "Nilai muncul setelah gurumu menerbitkannya",
      "Your grade will show once your teacher publishes it",
    ],
    submittedAt: ["Dikumpulkan", "Submitted"],
    answered: ["Terjawab", "Answered"],
    answeredOf: ["{{answered}} dari {{total}}", "{{answered}} of {{total}}"],
    violations: ["Pelanggaran", "Violations"],
    keptAside_one: [
      "{{count}} jawaban tiba terlambat dan belum dihitung. Jawaban itu disimpan, dan gurumu dapat menerimanya",
      "{{count}} answer arrived too late to count. It is kept, and your teacher can accept it",
    ],
    keptAside_other: [
      "{{count}} jawaban tiba terlambat dan belum dihitung. Jawaban itu disimpan, dan gurumu dapat menerimanya",
      "{{count}} answers arrived too late to count. They are kept, and your teacher can accept them",
    ],
    running: ["Ujian ini belum dikumpulkan", "This exam has not been submitted"],
  },
  backToList: ["Ke daftar ujian", "Back to exams"],
};
