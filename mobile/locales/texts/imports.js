export default {
  people: {
    title: ["Impor siswa dan guru", "Import pupils and staff"],
    fileName: ["contoh-pengguna", "people-template"],
    about: [
      "Pilih unduhan Daftar Peserta Didik atau Daftar Guru dari Dapodik apa adanya, atau daftar buatan sendiri. Anda melihat pratinjau sebelum ada yang disimpan.",
      "Choose Dapodik's export of pupils or teachers as it is, or a list of your own. You see a preview before anything is stored.",
    ],
    columns: [
      "Kolom yang dibaca: Nama, NISN atau NIS, Kelas, Peran, Email, dan NIP atau NUPTK. Kolom lain, seperti NIK dan penghasilan, tidak disimpan.",
      "Columns read: Name, NISN or NIS, Class, Role, Email, and NIP or NUPTK. Others, such as NIK and income, are not stored.",
    ],
    newNames: ["Kelas baru: {{names}}", "New classes: {{names}}"],
    next: ["Buat kartu masuk", "Make login cards"],
  },
  timetable: {
    title: ["Impor jadwal", "Import the timetable"],
    fileName: ["contoh-jadwal", "timetable-template"],
    about: [
      "Tulis satu pelajaran per baris. Kelas dan guru harus sudah terdaftar; mata pelajaran baru ikut dibuat.",
      "Give one lesson a row. Classes and teachers must be registered already; new subjects are made.",
    ],
    columns: [
      "Kolom yang dibaca: Hari, Mulai dan Selesai (atau Waktu), Kelas, Mata Pelajaran, dan Guru (nama, email atau NIP).",
      "Columns read: Day, Start and End (or Time), Class, Subject, and Teacher (name, email or NIP).",
    ],
    replace: [
      "Ganti seluruh jadwal kelas yang ada di berkas",
      "Replace the whole timetable of the file's classes",
    ],
    newNames: ["Mata pelajaran baru: {{names}}", "New subjects: {{names}}"],
    next: ["Lihat jadwal", "See the timetable"],
  },
  file: ["Berkas XLSX atau CSV", "XLSX or CSV file"],
  limits: [
    "Maksimal {{megabytes}} MB dan {{rows}} baris.",
    "Up to {{megabytes}} MB and {{rows}} rows.",
  ],
  tooLarge: [
    "Berkas lebih dari {{megabytes}} MB. Pecah menjadi beberapa berkas",
    "The file is over {{megabytes}} MB. Split it into several files",
  ],
  choose: ["Pilih berkas", "Choose a file"],
  template: ["Unduh contoh", "Download a template"],
  another: ["Berkas lain", "Another file"],
  steps: {
    sending: ["Mengirim berkas…", "Sending the file…"],
    checking: ["Memeriksa setiap baris…", "Checking every row…"],
    storing: ["Menyimpan…", "Storing…"],
  },
  previewOf: [
    "Pratinjau {{fileName}}. Belum ada yang disimpan.",
    "Preview of {{fileName}}. Nothing is stored yet.",
  ],
  row: ["Baris {{row}}", "Row {{row}}"],
  statuses: {
    added: ["Baru", "New"],
    changed: ["Berubah", "Changed"],
    unchanged: ["Tetap", "Unchanged"],
    removed: ["Dihapus", "Removed"],
    refused: ["Ditolak", "Refused"],
  },
  fields: {
    subjectName: ["Mata pelajaran", "Subject"],
    teacherName: ["Guru", "Teacher"],
    end: ["Selesai", "End"],
  },
  refusedHint_one: [
    "{{count}} baris akan dilewati. Perbaiki dan impor lagi kapan saja, tanpa membuat data ganda.",
    "{{count}} row will be left out. Mend it and import again at any time: nothing is doubled.",
  ],
  refusedHint_other: [
    "{{count}} baris akan dilewati. Perbaiki dan impor lagi kapan saja, tanpa membuat data ganda.",
    "{{count}} rows will be left out. Mend them and import again at any time: nothing is doubled.",
  ],
  confirm_one: ["Simpan {{count}} baris", "Store {{count}} row"],
  confirm_other: ["Simpan {{count}} baris", "Store {{count}} rows"],
  nothingNew: ["Tidak ada yang baru", "Nothing new"],
  done: [
    "Tersimpan: {{added}} baru, {{changed}} berubah. {{refused}} baris dilewati.",
    "Stored: {{added}} new, {{changed}} changed. Rows left out: {{refused}}.",
  ],
};
