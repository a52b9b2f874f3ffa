export default {
  number: ["Soal {{number}}", "Question {{number}}"],
  kinds: { choice: ["Pilihan ganda", "Multiple choice"], essay: ["Uraian", "Essay"] },
  points_one: ["{{count}} poin", "{{count}} point"],
  points_other: ["{{count}} poin", "{{count}} points"],
  image: ["Gambar soal", "The question's image"],
  zoom: ["Perbesar gambar", "Enlarge the image"],
  yourAnswer: ["Jawabanmu", "Your answer"],
};
