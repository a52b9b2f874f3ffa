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
  createAdmin: ["Buat akun admin", "Create the admin account"],
};
