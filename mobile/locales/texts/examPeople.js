export default {
  title: ["Peserta dan pengawas", "Students and proctors"],
  proctors: ["Pengawas", "Proctors"],
  proctorsHint: [
    "Pengawas melihat token dan pantauan, dan dapat menolong siswa. Kunci, jawaban dan nilai tidak terlihat oleh mereka.",
    "Proctors see the token and the monitor, and can help students. They see no keys, answers or scores.",
  ],
  addProctor: ["Tambah pengawas…", "Add a proctor…"],
  students: ["Siswa", "Students"],
  noCandidates: ["Tidak ada siswa yang dapat dipilih", "There is no student to choose"],
  more: [
    "{{number}} siswa lainnya: cari nama atau kelasnya",
    "{{number}} more: search by name or class",
  ],
  tickAll: ["Pilih semua ({{number}})", "Choose all ({{number}})"],
  takenBack: ["Dibatalkan oleh penyusun ujian", "Taken back by the exam's author"],
  makeUp: {
    title: ["Ujian susulan", "Make-ups"],
    hint: [
      "Jadwal tersendiri bagi siswa yang belum mengerjakan, dengan soal, durasi dan token yang sama.",
      "A window of their own for students who have not started, with the same questions, duration and token.",
    ],
    open: ["Jadwalkan susulan", "Schedule a make-up"],
    reason: ["Tidak hadir saat ujian", "Absent on the day"],
    takeBack: ["Batalkan susulan {{name}}", "Cancel the make-up of {{name}}"],
    opens: ["Dibuka", "Opens"],
    closes: ["Ditutup", "Closes"],
  },
  added: {
    title: ["Peserta tambahan", "Added by name"],
    hint: [
      "Mereka mengikuti ujian ini, apa pun kelasnya.",
      "They sit this exam whatever their class.",
    ],
    open: ["Tambah siswa", "Add students"],
    reason: ["Ikut ujian bersama kelas ini", "Sits the exam with this class"],
    takeBack: ["Hapus {{name}}", "Remove {{name}}"],
  },
  leftOut: {
    title: ["Tidak diikutkan", "Left out"],
    hint: [
      "Ujian ini tidak tampil bagi mereka, dan mereka tidak dihitung absen.",
      "They do not see this exam, and do not count as absent.",
    ],
    open: ["Kecualikan siswa", "Leave students out"],
    reason: ["Tidak wajib mengikuti ujian ini", "Not required to sit this exam"],
    takeBack: ["Ikutkan lagi {{name}}", "Put {{name}} back"],
  },
};
