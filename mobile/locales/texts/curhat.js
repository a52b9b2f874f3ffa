export default {
  title: ["Curhat", "Curhat"],
  inbox: ["Kotak masuk Curhat", "Curhat inbox"],
  empty: ["Belum ada konsultasi", "No consultations yet"],
  newThread: ["Konsultasi baru", "New consultation"],
  newMessages: ["Pesan baru di Curhat", "New messages in Curhat"],
  unreadThreads_one: ["{{count}} konsultasi", "{{count}} consultation"],
  unreadThreads_other: ["{{count}} konsultasi", "{{count}} consultations"],
  whoCanRead: [
    "Hanya kamu dan guru BK yang bisa membaca ini. Guru lain dan temanmu tidak bisa. Admin dengan hak audit hanya bisa membacanya dengan alasan yang dicatat dan dilihat guru BK.",
    "Only you and the counselors can read this. Teachers and classmates cannot. An admin with audit rights can read it only by giving a reason, which the counselors see.",
  ],
  topic: ["Topik", "Topic"],
  story: ["Apa yang ingin kamu ceritakan?", "What would you like to talk about?"],
  urgent: [
    "Balasan mungkin tidak langsung datang. Kalau kamu dalam bahaya, segera temui orang dewasa yang kamu percaya.",
    "A reply may take a while. If you are in danger, go to an adult you trust straight away.",
  ],
  write: ["Tulis pesan", "Write a message"],
  statuses: { open: ["Terbuka", "Open"], closed: ["Ditutup", "Closed"] },
  close: ["Tutup konsultasi", "Close consultation"],
  closeWarning: [
    "Siswa tetap dapat membacanya, tetapi tidak ada yang dapat menulis lagi di sini.",
    "The student can still read it, but nobody can write in it again.",
  ],
  closedNotice: [
    "Konsultasi ini sudah ditutup dan hanya dapat dibaca",
    "This consultation is closed, and can only be read",
  ],
  choosePasscode: ["Pilih kode sandi sendiri", "Choose your own passcode"],
  whyPasscode: [
    "Kode sandi dari sekolah mungkin pernah dilihat orang lain. Ganti dengan yang hanya kamu ketahui, supaya curhatmu tetap rahasia.",
    "Other people may have seen the passcode that the school gave you. Change it to one that only you know, so that Curhat stays private.",
  ],
  whyPasscodeAdult: [
    "Kode sandi dari sekolah mungkin pernah dilihat orang lain. Ganti dengan yang hanya Anda ketahui sebelum membuka konsultasi siswa.",
    "Other people may have seen the passcode that the school gave you. Change it to one that only you know before opening students' consultations.",
  ],
  sealed: ["Disegel", "Sealed"],
  sealedForStudent: [
    "Sekolah pernah mengatur ulang kode sandimu. Kalau sebelumnya kamu punya konsultasi, temui guru BK untuk membukanya lagi.",
    "The school has reset your passcode. If you had consultations before that, see a counselor to have them opened again.",
  ],
  sealedForCounselor: [
    "Admin mengatur ulang kode sandi siswa ini. Siswa tidak dapat melihat konsultasi ini, termasuk balasan baru, sampai Anda memastikan identitasnya.",
    "An admin reset this student's passcode. They cannot see this consultation, or new replies in it, until you confirm who they are.",
  ],
  confirmIdentity: ["Pastikan identitas", "Confirm identity"],
  confirmWarning: [
    "Sudahkah Anda bertemu {{name}} dan melihatnya masuk dengan kode sandi pilihannya sendiri? Semua konsultasinya akan terbuka lagi baginya.",
    "Have you met {{name}} and seen them sign in with a passcode that they chose? All their consultations will open to them again.",
  ],
  audit: {
    title: ["Audit Curhat", "Curhat audit"],
    warning: [
      "Semua guru BK akan melihat nama Anda, nama siswa dan alasan Anda, meskipun siswa ini tidak memiliki konsultasi.",
      "Every counselor will see your name, the student's and your reason, even if the student has no consultations.",
    ],
    read: ["Catat dan baca", "Log it and read"],
  },
  log: {
    title: ["Log akses", "Access log"],
    hint: [
      "Pembacaan oleh admin, pemberian hak audit, dan perubahan pada akun guru BK.",
      "Reads by admins, grants of audit rights, and changes to counselors' accounts.",
    ],
    empty: ["Belum ada catatan", "Nothing has been logged"],
    by: ["Oleh {{name}} · {{at}}", "By {{name}} · {{at}}"],
    server: ["perintah di server", "a command on the server"],
    actions: {
      curhat_audited: ["Konsultasi {{name}} dibaca", "Consultations of {{name}} read"],
      curhat_identity_confirmed: [
        "Identitas {{name}} dipastikan",
        "Identity of {{name}} confirmed",
      ],
      profile_audit_granted: [
        "Hak audit diberikan kepada {{name}}",
        "Audit rights given to {{name}}",
      ],
      profile_audit_revoked: ["Hak audit {{name}} dicabut", "Audit rights taken from {{name}}"],
      profile_created: ["Akun guru BK {{name}} dibuat", "Counselor account made for {{name}}"],
      profile_changed: ["Akun {{name}} diubah", "Account of {{name}} changed"],
      profile_passcode_issued: ["Kartu masuk {{name}} dibuat", "Login card made for {{name}}"],
      profile_passcode_reset: ["Kode sandi {{name}} diatur ulang", "Passcode of {{name}} reset"],
    },
  },
};
