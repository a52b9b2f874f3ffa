import { defineRefusals } from "../../platform/refusals.js";

export const refuse = defineRefusals({
  invalidCode: [
    400,
    "Ini bukan kode presensi sekolah yang berlaku",
    "This is not a valid attendance code of the school",
    "code",
  ],
  expiredCode: [
    400,
    "Kode ini sudah kedaluwarsa. Pindai kode yang sedang tampil",
    "This code has expired. Scan the one on the screen now",
    "code",
  ],
  outOfRange: [403, "Mendekatlah ke lokasi", "Move closer to the location"],
  alreadyCheckedIn: [409, "Sudah presensi masuk {{time}}", "Already checked in {{time}}"],
  alreadyCheckedOut: [409, "Sudah presensi pulang {{time}}", "Already checked out {{time}}"],
  notCheckedIn: [409, "Anda belum presensi masuk hari ini", "You have not checked in today"],
  tooEarly: [409, "Presensi pulang dibuka pukul {{time}}", "Check-out opens at {{time}}"],
  invalidTicket: [
    400,
    "Pindaian ini tidak berlaku lagi. Pindai ulang, atau ajukan koreksi",
    "That scan is no longer valid. Scan again, or ask for a correction",
    "ticket",
  ],
  ownRecord: [
    403,
    "Presensi Anda sendiri harus ditinjau admin lain",
    "Another admin must review your own attendance",
  ],
  locationInUse: [
    409,
    "Lokasi ini sudah dipakai untuk presensi. Nonaktifkan saja",
    "This location has attendance records. Switch it off instead",
  ],
  requestOverlaps: [
    409,
    "Sudah ada pengajuan untuk tanggal ini",
    "There is already a request for this date",
    "fromDate",
  ],
  requestDecided: [409, "Pengajuan ini sudah diputuskan", "This request has already been decided"],
  correctionInFuture: [
    400,
    "Koreksi hanya untuk waktu yang sudah lewat",
    "A correction is for a time that has passed",
    "fromDate",
  ],
  correctionNeedsCheckIn: [
    400,
    "Hari itu belum ada presensi masuk yang sah. Isi juga jam masuk",
    "That day has no valid check-in. Give the check-in time too",
    "checkInTime",
  ],
  correctionOutOfOrder: [
    400,
    "Jam pulang hari itu harus setelah jam masuk",
    "That day's check-out must come after its check-in",
    "checkOutTime",
  ],
});
