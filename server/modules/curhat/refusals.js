import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  ownPasscodeRequired: [
    403,
    "Pilih kode sandi sendiri sebelum membuka Curhat",
    "Choose your own passcode before opening Curhat",
  ],
  threadClosed: [409, "Konsultasi ini sudah ditutup", "This consultation is closed"],
  studentPasscodeIssued: [
    409,
    "Siswa ini harus memilih kode sandinya sendiri dahulu",
    "This student must first choose their own passcode",
  ],
});
