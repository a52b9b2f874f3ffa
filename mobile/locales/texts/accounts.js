export default {
  welcome: ["Selamat datang", "Welcome"],
  signInName: ["Email atau nomor siswa", "Email or student number"],
  email: ["Email", "Email"],
  passcode: ["Kode sandi", "Passcode"],
  required: ["Wajib diisi", "Required"],
  signIn: ["Masuk", "Sign in"],
  signOut: ["Keluar", "Sign out"],
  forgot: [
    "Lupa kode sandi? Minta yang baru kepada operator sekolah.",
    "Forgot your passcode? Ask the school's operator for a new one.",
  ],
  demo: [
    "Ini sekolah contoh. Masuk dengan satu ketukan sebagai:",
    "This is a demo school. Sign in with one tap as:",
  ],
  language: ["Bahasa", "Language"],
  setupTitle: ["Siapkan sekolah", "Set up the school"],
  schoolName: ["Nama sekolah", "School name"],
  timeZone: ["Zona waktu", "Time zone"],
  adminName: ["Nama Anda", "Your name"],
  passcodeHint: ["Minimal 6 karakter", "At least 6 characters"],
  passkeys: {
    use: ["Pakai passkey", "Use a passkey"],
    about: [
      "Dengan passkey, masuk cukup memakai sidik jari, wajah atau kunci layar. Tambahkan hanya di perangkat milik sendiri: siapa pun yang bisa membuka kuncinya bisa masuk ke akun ini.",
      "With a passkey, a fingerprint, face or screen lock signs you in. Add one only on a device of your own: anyone who can unlock it can open this account.",
    ],
    none: ["Belum ada passkey", "No passkeys yet"],
    new: ["Passkey baru", "New passkey"],
    name: ["Nama perangkat", "Device name"],
    nameHint: ["Misalnya HP saya", "Such as My phone"],
    add: ["Tambah passkey", "Add a passkey"],
    added: ["Ditambahkan {{date}}", "Added {{date}}"],
    lastUsed: ["Terakhir dipakai {{date}}", "Last used {{date}}"],
    remove: ["Hapus {{name}}", "Remove {{name}}"],
    removeHint: [
      "Passkey ini tidak bisa lagi dipakai untuk masuk. Kode sandi tetap berlaku.",
      "This passkey will no longer sign in. The passcode still works.",
    ],
    onIssued: [
      "Ganti dahulu kode sandi dari sekolah di halaman Saya. Passkey yang dibuat sebelum itu akan terhapus.",
      "First change the school's passcode in Me. Passkeys made before that are removed.",
    ],
    unsupported: [
      "Passkey tidak bisa dibuat di sini. Diperlukan perangkat yang lebih baru dan alamat HTTPS.",
      "A passkey cannot be made here. It needs a newer device and an HTTPS address.",
    ],
    notUsed: [
      "Passkey dibatalkan atau tidak tersedia di perangkat ini",
      "The passkey was cancelled, or is not available on this device",
    ],
    duplicate: [
      "Perangkat ini sudah punya passkey untuk akun ini",
      "This device already has a passkey for this account",
    ],
  },
  createAdmin: ["Buat akun admin", "Create the admin account"],
};
