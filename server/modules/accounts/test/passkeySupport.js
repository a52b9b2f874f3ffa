import { PASSCODE } from "../../../test/support/school.js";
import { softAuthenticator } from "./authenticator.js";

export async function passkeyBody(person, device, currentPasscode = PASSCODE) {
  const options = await person.post("/me/passkeys/options", { currentPasscode });
  return { name: "HP saya", credential: device.create(options) };
}

/** Returns the device, with the stored passkey's `id`. */
export async function addPasskey(school, person, { origin = school.url, passcode } = {}) {
  const device = softAuthenticator(origin);
  const { id } = await person.post("/me/passkeys", await passkeyBody(person, device, passcode));
  return Object.assign(device, { id });
}

export const assertionBody = async (school, device) => ({
  credential: device.get(await school.anonymous.post("/auth/passkey/options")),
  deviceId: "phone",
});
