export default { listTitle: ["Ujian", "Exams"] };
