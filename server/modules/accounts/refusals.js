import { NO_SIGN_IN_NAME } from "../../../rules/inputs/accounts.js";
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
  employeeNumberTaken: [
    409,
    "Nomor pegawai ini sudah dipakai",
    "This employee number is already in use",
    "employeeNumber",
  ],
  noSignInName: [400, ...NO_SIGN_IN_NAME, "email"],
  lastAdmin: [
    409,
    "Ini admin terakhir. Angkat admin lain yang dapat masuk dahulu",
    "This is the last admin. First appoint another who can sign in",
  ],
  auditNeedsAdmin: [
    400,
    "Hak audit hanya untuk admin",
    "Only an admin can have audit rights",
    "canAudit",
  ],
  erased: [409, "Data orang ini sudah dihapus", "This person's data has been erased"],
  ownCard: [
    409,
    "Ganti kode sandi Anda sendiri di halaman Saya",
    "Change your own passcode in Me",
    "profileIds",
  ],
  passkeysUnavailable: [
    409,
    "Passkey memerlukan alamat HTTPS sekolah (PUBLIC_URL). Pakai kode sandi",
    "Passkeys need the school's HTTPS address (PUBLIC_URL). Use your passcode",
  ],
  passkeyRejected: [
    403,
    "Passkey ini tidak dikenal atau waktunya habis. Coba lagi, atau pakai kode sandi",
    "This passkey is not known, or it took too long. Try again, or use your passcode",
  ],
  tooManyPasskeys: [
    409,
    "Maksimal {{limit}} passkey. Hapus salah satu dahulu",
    "At most {{limit}} passkeys. Remove one first",
  ],
  setupLinkSpent: [403, "Tautan ini tidak berlaku lagi", "This link is no longer valid"],
});
