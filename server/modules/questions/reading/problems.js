import { EXAM_LIMITS } from "../../../../rules/examLimits.js";
import { defineRefusals } from "../../../platform/refusals.js";

export const refuse = defineRefusals({
  tooManyQuestions: [
    413,
    `Berkas memuat lebih dari ${EXAM_LIMITS.questions} soal. Pecah menjadi beberapa berkas`,
    `The file has over ${EXAM_LIMITS.questions} questions. Split it into several files`,
    "file",
  ],
  noQuestionColumn: [
    400,
    'Tabel ini punya kolom pilihan dan kunci, tetapi tidak ada kolom berjudul "Soal"',
    'The table has columns for options and a key, but none headed "Question"',
    "file",
  ],
  noQuestions: [
    400,
    "Tidak ada soal yang ditemukan. Beri nomor pada soal (1., 2.) dan huruf pada pilihan (A., B.), atau beri tabel baris judul: Soal, A, B, C, D, Kunci",
    "No questions were found. Number the questions (1., 2.) and letter the options (A., B.), or give the table a heading row: Question, A, B, C, D, Key",
    "file",
  ],
});

/** Kinds that exams here do not have, by the words that other programs use for them. */
export const OTHER_KINDS = {
  matching: { name: ["Soal menjodohkan", "A matching question"], words: /jodoh|pasang|match/ },
  several: {
    name: ["Soal dengan beberapa jawaban benar", "A question with several correct answers"],
    words: /kompleks|pgk|checkbox|multi(ple)?(select|answer|response)/,
  },
  short: { name: ["Soal isian singkat", "A short-answer question"], words: /isian|short|fill/ },
  numerical: { name: ["Soal berjawaban angka", "A numerical question"], words: /numeri/ },
  ordering: { name: ["Soal mengurutkan", "An ordering question"], words: /urut|order/ },
  cloze: { name: ["Soal dengan beberapa rumpang", "A question with several gaps"], words: /cloze/ },
};

/** After one of these a question is not taken until the teacher has decided about it. */
export const FAULTS = {
  otherKind: [
    "{{name}} tidak didukung. Ubah menjadi pilihan ganda atau uraian",
    "{{name}} is not supported. Make it multiple choice or an essay",
  ],
  noText: ["Pertanyaannya kosong", "The question has no text"],
  noKey: ["Kunci jawaban tidak ditemukan", "No key was found"],
  keyOutside: [
    'Kunci "{{key}}" tidak ada di antara pilihan',
    'The key "{{key}}" is not among the options',
  ],
  keyAmbiguous: [
    'Kunci "{{key}}" bisa berarti urutan pilihan atau isi pilihan. Pakai huruf',
    'The key "{{key}}" could be an option\'s position or its text. Use a letter',
  ],
  keysDiffer: ["Ada dua kunci yang berbeda: {{keys}}", "There are two different keys: {{keys}}"],
  tooFewOptions: ["Pilihan jawabannya kurang dari dua", "There are fewer than two options"],
  tooManyOptions: [
    "Paling banyak lima pilihan. Ini tidak terbawa: {{rest}}",
    "Five options are the most. These were left off: {{rest}}",
  ],
  emptyOption: ["Pilihan {{letter}} kosong", "Option {{letter}} is empty"],
  repeatedOption: ["Pilihan {{letter}} muncul dua kali", "Option {{letter}} appears twice"],
  tooLong: [
    "Teks lebih dari {{limit}} karakter, dan sisanya terpotong",
    "A text is over {{limit}} characters, and the rest was cut off",
  ],
  unreadableGift: [
    "Bagian jawaban GIFT tidak dapat dibaca. Periksa kurung kurawal dan tanda = ~ #",
    "The GIFT answers cannot be read. Check the braces and the signs = ~ #",
  ],
};

/** After one of these a question can be sat, but the teacher should look at it. */
export const WARNINGS = {
  equation: [
    "Sebagian persamaan Word tidak dapat diubah menjadi rumus. Periksa dan ketik ulang",
    "Part of a Word equation could not become a formula. Check it and type it again",
  ],
  object: [
    "Objek sisipan (Equation 3.0, MathType atau lainnya) tidak terbawa. Ketik rumusnya atau tambahkan gambar",
    "An embedded object (Equation 3.0, MathType or another) was left out. Type the formula or add a picture",
  ],
  shape: [
    "Bentuk, kotak teks atau grafik tidak terbawa sebagai gambar. Tambahkan tangkapan layarnya",
    "A shape, text box or chart did not come as a picture. Add a screenshot of it",
  ],
  picture: [
    "Ada gambar yang tidak ada di berkas, atau bukan JPEG, PNG, WebP atau GIF. Tambahkan lagi",
    "A picture is not in the file, or is not JPEG, PNG, WebP or GIF. Add it again",
  ],
  table: ["Tabel diubah menjadi baris teks. Periksa", "A table became lines of text. Check it"],
  emphasis: [
    "Soal menyebut garis bawah, cetak tebal atau miring, yang tidak terbawa. Tandai katanya dengan tanda kutip",
    "It refers to underlining, bold or italics, which are not kept. Put the words in quotation marks",
  ],
  lostLetters: [
    "Ada huruf yang rusak saat berkas disimpan. Simpan sebagai UTF-8, .docx atau .xlsx",
    "Some letters were lost when the file was saved. Save it as UTF-8, .docx or .xlsx",
  ],
  formula: [
    "Rumus {{tex}} tidak dapat digambar ({{why}})",
    "The formula {{tex}} cannot be drawn ({{why}})",
  ],
  points: [
    `Poin "{{points}}" bukan bilangan bulat 1 sampai ${EXAM_LIMITS.points}, jadi diisi 1`,
    `The points "{{points}}" are not a whole number from 1 to ${EXAM_LIMITS.points}, so 1 is used`,
  ],
  missingNumber: [
    "Nomor {{number}} tidak ditemukan sebelum soal ini",
    "Number {{number}} was not found before this question",
  ],
  joinedToOption: [
    "Teks setelah pilihan terakhir digabung ke pilihan itu. Periksa",
    "Text after the last option was joined to it. Check it",
  ],
  takenAsPassage: [
    "Teks sebelum soal ini dijadikan bacaannya. Periksa",
    "The text before this question became its passage. Check it",
  ],
  takenAsEssay: [
    "Teks tanpa nomor dan pilihan ini dijadikan soal uraian. Periksa",
    "This text has no number or options, and became an essay. Check it",
  ],
  optionsInText: [
    "Tidak ada pilihan yang dikenali, jadi soal ini dijadikan uraian. Periksa",
    "No options were recognised, so this became an essay. Check it",
  ],
  excelDate: [
    "Excel menyimpan sebuah sel sebagai tanggal. Periksa apakah maksudnya pecahan",
    "Excel stored a cell as a date. Check whether a fraction was meant",
  ],
  excelError: ["Sebuah sel berisi galat Excel", "A cell holds an Excel error"],
  strayKey: [
    "Daftar kunci menyebut nomor {{number}} ({{key}}), yang tidak ada soalnya",
    "The list of keys has a number {{number}} ({{key}}), but there is no such question",
  ],
};

export const otherKind = (kind) => ({ code: "otherKind", name: OTHER_KINDS[kind].name });
