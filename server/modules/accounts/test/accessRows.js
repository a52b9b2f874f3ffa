import { randomUUID } from "node:crypto";
import { EVERYONE, MEMBERS, TEACHERS } from "../../../test/support/actors.js";
import { PASSCODE } from "../../../test/support/school.js";
import { softAuthenticator } from "./authenticator.js";
import { addPasskey, assertionBody, passkeyBody } from "./passkeySupport.js";

const onNewcomer = (bodyFor) => ({
  may: ["admin"],
  async prepare(school) {
    const params = await school.add("staff");
    return { params, body: bodyFor?.(params) };
  },
});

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
  "GET /profiles": { may: ["admin"] },
  "GET /profiles/:id": onNewcomer(),
  "PATCH /profiles/:id": onNewcomer(() => ({ active: false })),
  "DELETE /profiles/:id/throttle": onNewcomer(),
  "POST /login-cards": onNewcomer(({ id }) => ({ profileIds: [id] })),
  "GET /me/passkeys": { may: MEMBERS },
  "POST /me/passkeys/options": {
    may: MEMBERS,
    prepare: () => ({ body: { currentPasscode: PASSCODE } }),
  },
  "POST /me/passkeys": {
    may: MEMBERS,
    prepare: async (school, actor) => ({
      body: await passkeyBody(actor, softAuthenticator(school.url)),
    }),
  },
  "DELETE /me/passkeys/:id": {
    may: ["student"],
    prepare: async (school, actor) => ({ params: await addPasskey(school, actor) }),
  },
  "POST /auth/passkey/options": { may: EVERYONE },
  "POST /auth/passkey": {
    may: EVERYONE,
    async prepare(school) {
      school.passkey ??= await addPasskey(school, school.staff);
      return { body: await assertionBody(school, school.passkey) };
    },
  },
  // Last, because it changes everyone's passcode.
  "PUT /me/passcode": {
    may: MEMBERS,
    prepare: () => ({ body: { currentPasscode: PASSCODE, passcode: "pilihan-sendiri" } }),
  },
};
