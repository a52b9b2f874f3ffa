import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  wrongCredentials: [
    401,
    "Email, nomor siswa atau kode sandi salah",
    "Wrong email, student number or passcode",
  ],
  notRegistered: [403, "Akun tidak terdaftar di sekolah", "Account not registered by school"],
  deactivated: [
    403,
    "Akun ini dinonaktifkan. Hubungi operator sekolah",
    "This account is deactivated. Ask the school's operator",
  ],
  signInThrottled: [
    429,
    "Terlalu banyak percobaan. Tunggu 15 menit atau hubungi operator sekolah",
    "Too many wrong tries. Wait 15 minutes or ask the school's operator",
  ],
  wrongPasscode: [
    403,
    "Kode sandi saat ini salah",
    "The current passcode is wrong",
    "currentPasscode",
  ],
  samePasscode: [400, "Pilih kode sandi yang berbeda", "Choose a different passcode", "passcode"],
  emailTaken: [409, "Email ini sudah dipakai", "This email address is already in use", "email"],
  studentNumberTaken: [
    409,
    "Nomor siswa ini sudah dipakai",
    "This student number is already in use",
    "studentNumber",
  ],
  setupLinkSpent: [403, "Tautan ini tidak berlaku lagi", "This link is no longer valid"],
});
