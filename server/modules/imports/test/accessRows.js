import { formWith } from "../../../test/support/client.js";
import { confirmation } from "./support.js";

const FILES = {
  people: "Nama,NISN,Kelas\nAyu Lestari,0123456701,8A",
  timetable: "Hari,Jam,Kelas,Mapel,Guru\nSenin,07.00-07.40,8A,IPA,Ratna Kusumawati",
};

const rowsOf = ([kind, file]) => ({
  [`GET /imports/${kind}/template`]: { may: ["admin"] },
  [`POST /imports/${kind}/preview`]: {
    may: ["admin"],
    prepare: () => ({ body: formWith({}, file) }),
  },
  [`POST /imports/${kind}`]: {
    may: ["admin"],
    prepare: async ({ admin }) => ({ body: await confirmation(admin, kind, file) }),
  },
});

export const rows = Object.assign({}, ...Object.entries(FILES).map(rowsOf));
