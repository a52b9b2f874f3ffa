const step = (title, hint) => ({ title, hint });

export default {
  title: ["Konsol admin", "Admin console"],
  open: ["Buka", "Open"],
  none: ["Belum ada", "None"],
  pupils_one: ["{{count}} siswa", "{{count}} pupil"],
  pupils_other: ["{{count}} siswa", "{{count}} pupils"],
  archivedOn: ["Diarsipkan {{date}}", "Archived {{date}}"],
  hub: {
    people: ["Warga sekolah", "Members"],
    year: ["Tahun ajaran", "The school year"],
    daily: ["Sehari-hari", "Day to day"],
    records: ["Pengaturan dan catatan", "Settings and records"],
    locations: ["Lokasi presensi dan QR", "Attendance locations and QR"],
    reviews: ["Tinjau presensi", "Review queue"],
  },
  checklist: {
    title: ["Siapkan sekolah ({{done}}/{{total}})", "Set up the school ({{done}}/{{total}})"],
    done: ["Selesai", "Done"],
    hide: ["Sembunyikan daftar ini", "Hide this list"],
    show: ["Tampilkan langkah persiapan di Beranda", "Show the set-up steps on Home"],
    steps: {
      logo: step(
        ["Pasang logo", "Add the logo"],
        ["Tampil di halaman masuk dan Beranda", "It shows on the sign-in page and Home"],
      ),
      pupils: step(
        ["Impor siswa", "Import the pupils"],
        [
          "Dari unduhan Dapodik. Kelas ikut dibuat",
          "From the Dapodik export. Classes are made too",
        ],
      ),
      staff: step(
        ["Impor guru dan staf", "Import teachers and staff"],
        ["Cukup nama, dan email atau NIP", "A name, and an email address or NIP, will do"],
      ),
      cards: step(
        ["Cetak kartu masuk", "Print login cards"],
        ["Per kelas, untuk dibagikan wali kelas", "By class, for homeroom teachers to hand out"],
      ),
      subjects: step(
        ["Isi mata pelajaran", "Add the subjects"],
        ["Atau biarkan dibuat oleh impor jadwal", "Or let the timetable's import make them"],
      ),
      semester: step(
        ["Tetapkan semester", "Set the semester"],
        ["Nilai direkap per semester", "Grades are summed up by semester"],
      ),
      timetable: step(
        ["Impor jadwal", "Import the timetable"],
        ["Satu pelajaran per baris", "One lesson a row"],
      ),
      location: step(
        ["Buat lokasi presensi", "Add an attendance location"],
        ["Tempat guru dan staf memindai QR", "Where teachers and staff scan the QR code"],
      ),
    },
  },
  school: {
    title: ["Profil sekolah", "School settings"],
    identity: ["Identitas", "Identity"],
    zoneHint: [
      "Semua jam ujian dan presensi mengikuti zona ini",
      "Every exam and attendance time follows this zone",
    ],
    logo: ["Logo", "Logo"],
    logoHint: ["Terlihat oleh siapa pun di halaman masuk", "Anyone can see it on the sign-in page"],
  },
  entries: {
    current: ["Aktif", "Current"],
    archived: ["Arsip", "Archived"],
    empty: ["Daftar ini masih kosong", "This list is still empty"],
    noneArchived: ["Belum ada yang diarsipkan", "Nothing is archived"],
    edit: ["Ubah {{name}}", "Edit {{name}}"],
    archive: ["Arsipkan {{name}}", "Archive {{name}}"],
    archiveHint: [
      "Tidak bisa dipilih lagi, tetapi tetap tampil di nilai dan riwayat lama.",
      "It can no longer be chosen, but stays in past grades and history.",
    ],
    archiveAction: ["Arsipkan", "Archive"],
    restore: ["Pulihkan {{name}}", "Restore {{name}}"],
    restoreHint: ["Akan bisa dipilih lagi.", "It can be chosen again."],
    restoreAction: ["Pulihkan", "Restore"],
    delete: ["Hapus {{name}}", "Delete {{name}}"],
    deleteHint: [
      "Nilai dan riwayat tidak pernah ikut terhapus.",
      "Grades and history are never deleted with it.",
    ],
    deleteAction: ["Hapus", "Delete"],
  },
  classes: {
    title: ["Kelas", "Classes"],
    add: ["Tambah kelas", "Add a class"],
    hint: ["Impor siswa juga membuat kelasnya", "Importing pupils also makes their classes"],
    year: ["Tingkat", "Grade"],
    homeroom: ["Wali kelas", "Homeroom teacher"],
  },
  subjects: {
    title: ["Mata pelajaran", "Subjects"],
    add: ["Tambah mata pelajaran", "Add a subject"],
    hint: ["Guru memerlukannya untuk membuat ujian", "Teachers need one to set an exam"],
  },
  semesters: {
    title: ["Semester", "Semesters"],
    add: ["Tambah semester", "Add a semester"],
    hint: ["Nilai direkap menurut tanggal semester", "Grades are summed up by a semester's dates"],
    startsOn: ["Hari pertama", "First day"],
    endsOn: ["Hari terakhir", "Last day"],
    current: ["Sedang berjalan", "Under way"],
  },
  promotion: {
    title: ["Kenaikan kelas", "Promotion"],
    about: [
      "Lakukan sekali di akhir tahun ajaran, sebelum mengimpor siswa baru. Periksa tujuan tiap kelas, lalu tandai siswa yang tidak ikut kelasnya.",
      "Do this once, at the end of the school year and before importing new pupils. Check where each class goes, then mark the pupils who do not go with it.",
    ],
    nextYearOf: ["{{name}} tahun depan", "{{name}} next year"],
    exceptions: ["Atur siswa {{name}}", "Pupils of {{name}}"],
    fold: ["Tutup daftar {{name}}", "Fold {{name}}"],
    choices: {
      to: ["Ke {{name}}", "To {{name}}"],
      graduates: ["Lulus", "Graduates"],
      withClass: ["Ikut kelasnya", "Goes with the class"],
      repeats: ["Tinggal kelas", "Repeats the year"],
      leaves: ["Pindah sekolah", "Leaves the school"],
    },
    preview: ["Lihat pratinjau", "Preview"],
    nextYear: ["Tahun ajaran baru", "The new school year"],
    from: ["{{number}} dari {{name}}", "{{number}} from {{name}}"],
    empty: ["Kosong, siap diisi", "Empty, ready to fill"],
    openExams: [
      "Ujian ini belum ditutup, dan tidak bisa lagi dimulai oleh kelasnya: {{titles}}",
      "These exams have not closed, and their classes could no longer start them: {{titles}}",
    ],
    warning: [
      "Ini tidak bisa dibatalkan. Akun siswa yang lulus atau pindah dinonaktifkan, dan jadwal dikosongkan. Nilai dan presensi lama tetap dengan kelas lamanya.",
      "This cannot be undone. Graduates and leavers are deactivated, and the timetable starts empty. Past grades and roll calls keep their old classes.",
    ],
    confirm: ["Naikkan kelas", "Promote"],
    done: ["Tahun ajaran baru dimulai", "The new school year has begun"],
  },
  backups: {
    title: ["Cadangan", "Backups"],
    states: {
      fresh: ["Cadangan terakhir berhasil {{at}}", "The last backup succeeded {{at}}"],
      overdue: ["Belum ada cadangan sejak {{at}}", "There has been no backup since {{at}}"],
      failed: ["Pencadangan gagal {{at}}", "The backup failed {{at}}"],
      none: ["Cadangan pertama akan dibuat {{at}}", "The first backup will be made {{at}}"],
    },
    cause: ["Penyebab", "Cause"],
    last: ["Terakhir berhasil", "Last success"],
    next: ["Berikutnya", "Next"],
    kept: ["Disimpan", "Kept"],
    days_one: ["{{count}} hari terakhir", "The last {{count}} day"],
    days_other: ["{{count}} hari terakhir", "The last {{count}} days"],
    folder: ["Folder di server", "Folder on the server"],
    missing_one: [
      "{{count}} gambar tidak ditemukan di server",
      "{{count}} image was missing from the server",
    ],
    missing_other: [
      "{{count}} gambar tidak ditemukan di server",
      "{{count}} images were missing from the server",
    ],
    now: ["Cadangkan sekarang", "Back up now"],
    about: [
      "Cadangan memuat seluruh data, termasuk Curhat, jadi tidak bisa diunduh dari sini. Salin folder ini ke disk lain secara berkala, dan simpan di tempat terkunci.",
      "A backup holds everything, Curhat included, so it cannot be downloaded here. Copy this folder to another disk regularly, and keep that locked away.",
    ],
  },
};
