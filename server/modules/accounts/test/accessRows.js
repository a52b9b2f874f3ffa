import { randomUUID } from "node:crypto";
import { EVERYONE, MEMBERS, TEACHERS } from "../../../test/support/actors.js";
import { PASSCODE } from "../../../test/support/school.js";

const freshRefreshToken = async (school) => ({
  body: { refreshToken: (await school.signIn(school.staff)).refreshToken },
});

export const rows = {
  "POST /auth/login": {
    may: EVERYONE,
    prepare: ({ staff }) => ({
      body: { email: staff.email, passcode: PASSCODE, deviceId: "phone" },
    }),
  },
  "POST /auth/refresh": { may: EVERYONE, prepare: freshRefreshToken },
  "POST /auth/logout": { may: EVERYONE, prepare: freshRefreshToken },
  // The school has its admin, so the link is spent for everyone.
  "POST /auth/setup": {
    may: EVERYONE,
    success: 403,
    prepare: () => ({
      body: {
        code: "guess",
        schoolName: "X",
        timeZone: "Asia/Jakarta",
        name: "X",
        email: "x@sekolah.example",
        passcode: PASSCODE,
        deviceId: "phone",
      },
    }),
  },
  "GET /me": { may: MEMBERS },
  "PUT /me/avatar": { may: MEMBERS, prepare: () => ({ body: { avatarUrl: null } }) },
  "GET /directory": { may: [...TEACHERS, "admin"] },
  "POST /profiles": {
    may: ["admin"],
    prepare: () => ({
      body: {
        name: "Baru",
        role: "staff",
        email: `${randomUUID()}@sekolah.example`,
        passcode: PASSCODE,
      },
    }),
  },
  // Last, because it changes everyone's passcode.
  "PUT /me/passcode": {
    may: MEMBERS,
    prepare: () => ({ body: { currentPasscode: PASSCODE, passcode: "pilihan-sendiri" } }),
  },
};
