export default {
  title: ["Pengguna", "People"],
  details: ["Data pengguna", "Person"],
  add: ["Tambah orang", "Add a person"],
  edit: ["Ubah pengguna", "Edit a person"],
  newPerson: ["Pengguna baru", "New person"],
  import: ["Impor", "Import"],
  show: ["Tampilkan", "Show"],
  everyone: ["Semua pengguna", "Everyone"],
  inactive: ["Nonaktif", "Deactivated"],
  empty: ["Belum ada siapa pun di sini", "Nobody is here yet"],
  emptyHint: [
    "Impor daftar siswa dan guru, atau tambahkan satu per satu",
    "Import the pupils and staff, or add them one by one",
  ],
  fields: {
    name: ["Nama", "Name"],
    role: ["Peran", "Role"],
    className: ["Kelas", "Class"],
    studentNumber: ["Nomor siswa", "Student number"],
    employeeNumber: ["Nomor pegawai", "Employee number"],
    email: ["Email", "Email"],
    active: ["Aktif", "Active"],
    signIn: ["Akses masuk", "Sign-in"],
    canAudit: ["Hak audit Curhat", "Curhat audit rights"],
  },
  studentNumberHint: ["NISN atau NIS. Dipakai untuk masuk", "The NISN or NIS. It signs them in"],
  employeeNumberHint: [
    "NIP atau NUPTK. Bisa dipakai untuk masuk",
    "The NIP or NUPTK. It can sign them in",
  ],
  emailHint: [
    "Boleh kosong jika ada nomor. Tidak ada email yang dikirim",
    "Optional if there is a number. No email is ever sent",
  ],
  auditHint: [
    "Boleh membaca Curhat dengan menyebut alasan. Guru BK melihat pemberian hak ini dan setiap pembacaan",
    "May read Curhat, giving a reason. Counselors see this grant and every read",
  ],
  roleWarning: [
    "Mengubah peran mengeluarkan orang ini dari semua perangkat",
    "A new role signs this person out on every device",
  ],
  signIn: {
    no_passcode: ["Belum punya kartu", "No login card yet"],
    unused: ["Belum pernah masuk", "Has never signed in"],
    used: ["Sudah pernah masuk", "Has signed in"],
  },
  classHistory: ["Riwayat kelas", "Class history"],
  makeCard: ["Buat kartu masuk", "Make a login card"],
  resetPasscode: ["Atur ulang kode sandi", "Reset the passcode"],
  personalData: ["Data pribadi", "Personal data"],
  personalDataHint: [
    "Ekspor tidak memuat Curhat. Data baru bisa dihapus setelah akunnya dinonaktifkan.",
    "An export leaves out Curhat. Data can be erased once the account is deactivated.",
  ],
  actions: {
    deactivate: {
      label: ["Nonaktifkan", "Deactivate"],
      title: ["Nonaktifkan {{name}}?", "Deactivate {{name}}?"],
      warning: [
        "Ia langsung dikeluarkan dan tidak bisa masuk. Riwayatnya tetap ada, dan akunnya bisa diaktifkan lagi.",
        "They are signed out at once and cannot sign in. Their history stays, and they can be reactivated.",
      ],
      done: ["Akun dinonaktifkan", "The account is deactivated"],
    },
    reactivate: {
      label: ["Aktifkan lagi", "Reactivate"],
      done: ["Akun aktif lagi", "The account is active again"],
    },
    unblock: {
      label: ["Buka blokir masuk", "Unblock sign-in"],
      done: ["Kode sandi bisa dicoba lagi sekarang", "The passcode can be tried again now"],
    },
    export: {
      label: ["Ekspor data", "Export data"],
      done: ["Ekspor selesai", "The export is ready"],
    },
    erase: {
      label: ["Hapus permanen", "Erase for good"],
      title: ["Hapus data {{name}}?", "Erase the data of {{name}}?"],
      warning: [
        "Nama, nomor, akun, foto, tulisan, presensi dan Curhat-nya dihapus, dan tidak bisa dikembalikan. Nilai tetap ada tanpa nama. Ekspor dahulu jika masih diperlukan.",
        "Their name, numbers, account, photos, writing, attendance and Curhat are erased, and cannot be brought back. Scores stay, with no name. Export first if any of it is needed.",
      ],
      done: ["Data telah dihapus", "The data is erased"],
    },
  },
  cards: {
    title: ["Kartu masuk", "Login cards"],
    about: [
      "Setiap kartu memuat kode sandi baru, yang hanya ditampilkan sekali. Siapkan printer, atau simpan sebagai PDF.",
      "Each card has a new passcode, which is shown only once. Have a printer ready, or save as PDF.",
    ],
    forWhom: ["Pilih kelas", "Choose classes"],
    chooseAll: ["Pilih semua", "Choose all"],
    employees: ["Guru dan staf", "Teachers and staff"],
    classless: ["Tanpa kelas", "No class"],
    scope: ["Untuk siapa", "For whom"],
    scopes: {
      new: ["Belum punya kartu", "No card yet"],
      unused: ["Belum pernah masuk", "Never signed in"],
      all: ["Semua orang", "Everyone"],
    },
    scopeHints: {
      new: ["Kartu yang sudah dibagikan tetap berlaku", "Cards already handed out keep working"],
      unused: [
        "Untuk kartu yang hilang atau gagal dicetak",
        "For cards that were lost or never printed",
      ],
      all: [
        "Mengganti juga kode sandi pilihan mereka sendiri",
        "Also replaces the passcodes they chose themselves",
      ],
    },
    nobody: [
      "Tidak ada yang perlu kartu menurut pilihan ini",
      "By this choice, nobody needs a card",
    ],
    make_one: ["Buat {{count}} kartu", "Make {{count}} card"],
    make_other: ["Buat {{count}} kartu", "Make {{count}} cards"],
    replace_one: ["Ganti {{count}} kode sandi?", "Replace {{count}} passcode?"],
    replace_other: ["Ganti {{count}} kode sandi?", "Replace {{count}} passcodes?"],
    replaceHint: [
      "Kode sandi dan passkey lama berhenti berlaku, dan pemiliknya langsung dikeluarkan, juga di tengah ujian. Curhat lamanya terkunci sampai dibuka guru BK.",
      "Old passcodes and passkeys stop working, and their owners are signed out at once, even during an exam. Their earlier Curhat is sealed until a counselor opens it.",
    ],
    progress: ["{{made}} dari {{total}} kartu siap", "{{made}} of {{total}} cards ready"],
    shownOnce: [
      "Cetak sebelum meninggalkan halaman ini. Kode sandi tidak bisa ditampilkan lagi.",
      "Print before you leave this page. The passcodes cannot be shown again.",
    ],
    print: ["Cetak kartu", "Print the cards"],
    signInAs: ["Masuk dengan", "Sign in as"],
    keepSecret: [
      "Rahasiakan kartu ini. Setelah masuk, ganti kode sandi di halaman Saya.",
      "Keep this card secret. After signing in, change the passcode in Me.",
    ],
  },
};
