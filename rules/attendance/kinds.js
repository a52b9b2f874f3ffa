export const DIRECTIONS = ["in", "out"];

export const LEAVE_KINDS = ["izin", "sakit", "cuti", "dinas_luar"];
export const REQUEST_KINDS = [...LEAVE_KINDS, "early_leave", "correction"];

export const isLeave = (kind) => LEAVE_KINDS.includes(kind);

/** What a person's day can be. `mark` is the letter that Indonesian attendance sheets use for it. */
export const CATEGORIES = {
  on_time: { mark: "H", name: ["Tepat waktu", "On time"] },
  late: { mark: "T", name: ["Terlambat", "Late"] },
  izin: { mark: "I", name: ["Izin", "Excused"] },
  sakit: { mark: "S", name: ["Sakit", "Sick"] },
  cuti: { mark: "C", name: ["Cuti", "Leave"] },
  dinas_luar: { mark: "DL", name: ["Dinas luar", "Duty elsewhere"] },
  absent: { mark: "A", name: ["Alpa", "Absent"] },
  holiday: { mark: "L", name: ["Hari libur", "Holiday"] },
  off: { mark: "–", name: ["Bukan hari kerja", "Day off"] },
  upcoming: { mark: "·", name: ["Belum tercatat", "Not yet"] },
};

/** The categories that a month's totals show. */
export const COUNTED_CATEGORIES = ["on_time", "late", ...LEAVE_KINDS, "absent"];

export const BOARD_STATES = ["in", "late", "not_yet", "on_leave", "out", "off"];
