export default {
  title: ["Analisis butir soal", "Item analysis"],
  views: {
    overview: ["Ringkasan", "Overview"],
    flagged: ["Perlu dilihat", "Needs a look"],
    items: ["Semua soal", "All questions"],
    similarity: ["Jawaban mirip", "Similar answers"],
  },
  empty: ["Belum ada yang mengumpulkan", "Nobody has submitted yet"],
  emptyHint: ["Kembalilah setelah ujian selesai.", "Come back when the exam is over."],
  nothingFlagged: ["Tidak ada soal yang ditandai", "No question is flagged"],
  stillWorking_one: [
    "{{count}} siswa masih mengerjakan dan belum dihitung.",
    "{{count}} student is still working and is not counted.",
  ],
  stillWorking_other: [
    "{{count}} siswa masih mengerjakan dan belum dihitung.",
    "{{count}} students are still working and are not counted.",
  ],
  unmarked_one: [
    "{{count}} soal esai belum selesai dinilai. Semua angka di sini dihitung tanpanya.",
    "{{count}} essay question is not fully marked. Every figure here leaves it out.",
  ],
  unmarked_other: [
    "{{count}} soal esai belum selesai dinilai. Semua angka di sini dihitung tanpanya.",
    "{{count}} essay questions are not fully marked. Every figure here leaves them out.",
  ],
  fewPapers: [
    "Saran dan reliabilitas muncul setelah {{limit}} siswa mengumpulkan.",
    "Hints and reliability appear once {{limit}} students have submitted.",
  ],
  doubtedKeys_one: [
    "Kunci soal {{numbers}} mungkin salah.",
    "The key of question {{numbers}} may be wrong.",
  ],
  doubtedKeys_other: [
    "Kunci soal {{numbers}} mungkin salah.",
    "The keys of questions {{numbers}} may be wrong.",
  ],
  keys: ["Cek kunci", "Check keys"],
  distribution: ["Sebaran nilai", "Score distribution"],
  papers: ["Peserta", "Students"],
  mean: ["Rata-rata", "Mean"],
  median: ["Median", "Median"],
  range: ["Rentang", "Range"],
  deviation: ["Simpangan baku", "Standard deviation"],
  passed: ["Tuntas (≥ {{mark}})", "Passed (≥ {{mark}})"],
  reliability: ["Reliabilitas", "Reliability"],
  reliabilityLevels: {
    high: [
      "Tinggi. Ujian lain yang setara akan mengurutkan siswa hampir sama.",
      "High. Another exam like it would rank the students much the same.",
    ],
    fair: [
      "Cukup untuk ulangan kelas. Selisih nilai yang kecil belum berarti.",
      "Fair for a class test. Small differences between scores mean little.",
    ],
    low: [
      "Rendah, seperti lazimnya pada ujian pendek. Jangan mengambil keputusan dari nilai ini saja.",
      "Low, as is usual for a short exam. Decide nothing on this score alone.",
    ],
  },
  standardError: [
    "Karena kebetulan saja, nilai seorang siswa biasanya bergeser sekitar {{points}} poin (alfa Cronbach).",
    "Luck alone typically moves a student's score by about {{points}} points (Cronbach's alpha).",
  ],
  map: ["Peta soal", "Map of the questions"],
  mapHint: [
    "Makin ke kanan, makin banyak yang menjawab benar. Soal di bidang hijau membedakan siswa yang menguasai materi dari yang belum. Soal bernomor perlu dilihat.",
    "The further right, the more students got it right. Questions in the green tell those who know the subject from those who do not yet. The numbered ones need a look.",
  ],
  levels: { hard: ["Sukar", "Hard"], medium: ["Sedang", "Medium"], easy: ["Mudah", "Easy"] },
  question: ["Soal {{number}}", "Question {{number}}"],
  number: ["No.", "No."],
  key: ["Kunci", "Key"],
  earned: ["{{level}}: {{share}} benar", "{{level}}: {{share}} right"],
  difficulty: ["Tingkat kesukaran", "Difficulty"],
  discrimination: ["Daya pembeda", "Discrimination"],
  correlation: ["Korelasi", "Correlation"],
  spread: ["Sebaran jawaban", "Answers"],
  advice: ["Saran", "Hints"],
  blank: ["{{number}} kosong", "{{number}} blank"],
  chosenBy: [
    "{{number}} ({{share}}) · kelompok atas {{upper}}, bawah {{lower}}",
    "{{number}} ({{share}}) · top group {{upper}}, bottom {{lower}}",
  ],
  hints: {
    key: [
      "Kunci ini mungkin salah: kebanyakan siswa terbaik memilih {{options}}.",
      "This key may be wrong: most of the strongest students chose {{options}}.",
    ],
    reversed: [
      "Siswa bernilai rendah lebih berhasil daripada yang bernilai tinggi. Periksa apakah soalnya bermakna ganda.",
      "Low scorers did better here than high scorers. Check whether it can be read two ways.",
    ],
    tooHard: [
      "Hanya sedikit yang berhasil. Periksa kalimatnya, atau ajarkan lagi materinya.",
      "Few managed this. Check its wording, or teach the topic again.",
    ],
    tooEasy: [
      "Hampir semua berhasil. Baik untuk memastikan penguasaan, tetapi tidak membedakan siswa.",
      "Nearly everyone managed this. It confirms mastery, but does not tell students apart.",
    ],
    weak: [
      "Siswa bernilai tinggi dan rendah hampir sama hasilnya. Perbaiki sebelum dipakai lagi.",
      "High and low scorers did about equally well. Revise it before using it again.",
    ],
    oftenBlank: [
      "Banyak yang tidak menjawab. Mungkin waktunya kurang.",
      "Many left it blank. They may have run out of time.",
    ],
    idleOptions: [
      "Pengecoh {{options}} hampir tidak dipilih. Ganti dengan kesalahan yang sering dibuat siswa.",
      "Hardly anyone chose {{options}}. Use mistakes that students really make instead.",
    ],
  },
  similarity: {
    caution: [
      "Ini alasan untuk memeriksa, bukan bukti, dan tidak mengubah nilai. Siswa yang belajar bersama bisa salah dengan cara yang sama, dan daftar ini tidak menunjukkan siapa meniru siapa.",
      "This is a reason to look, not proof, and it changes no mark. Students who study together can make the same mistakes, and the list does not say who copied whom.",
    ],
    none: ["Tidak ada pasangan yang terlalu mirip", "No pair is unusually alike"],
    noneHint: [
      "Menyontek sedikit soal, atau dari siswa yang hampir selalu benar, tidak akan terlihat.",
      "Copying a few answers, or from someone who is nearly always right, does not show.",
    ],
    tooFew: [
      "Laporan ini memerlukan sedikitnya {{papers}} siswa dan {{questions}} soal pilihan ganda",
      "This report needs at least {{papers}} students and {{questions}} choice questions",
    ],
    tooMany: [
      "Pesertanya terlalu banyak untuk dibandingkan sekaligus. Pilih satu kelas",
      "There are too many students to compare at once. Choose one class",
    ],
    wrong: [
      "{{number}} jawaban salah yang sama persis: soal {{numbers}}",
      "{{number}} identical wrong answers: questions {{numbers}}",
    ],
    identical: [
      "{{identical}} dari {{compared}} jawaban sama; jika bekerja sendiri, kira-kira {{expected}}",
      "{{identical}} of {{compared}} answers match; working alone, about {{expected}} would",
    ],
    chance: [
      "Kurang dari 1 di antara {{odds}} kelompok jujur memiliki pasangan semirip ini",
      "Fewer than 1 in {{odds}} honest groups would hold a pair this alike",
    ],
    more: [
      "Menampilkan {{shown}} yang paling mirip dari {{total}} pasangan.",
      "Showing the {{shown}} most alike of {{total}} pairs.",
    ],
    method: [
      "{{pairs}} pasangan dibandingkan dengan uji binomial tergeneralisasi (van der Linden dan Sotaridona, 2006), dikoreksi untuk banyaknya pasangan.",
      "{{pairs}} pairs were compared by the generalized binomial test (van der Linden and Sotaridona, 2006), corrected for the number of pairs.",
    ],
  },
};
