import * as device from "react-native-passkeys";
import { translator } from "../../locales";
import { signInThrough } from "./auth";
import { post, read, remove } from "./client";

/** False on old phones, and in a browser at an address without HTTPS. */
export const supportsPasskeys = () => device.isSupported();

/** Devices word their failures for programmers, and do not tell a cancellation from having no passkey. */
async function answerOf(asking) {
  let fault;
  const credential = await asking.catch((error) => void (fault = error));
  if (credential) return credential;
  const isDuplicate = fault?.name === "InvalidStateError";
  throw new Error(
    translator.t(isDuplicate ? "accounts.passkeys.duplicate" : "accounts.passkeys.notUsed"),
  );
}

export const ownPasskeys = () => read("/me/passkeys");
export const removePasskey = (id) => remove(`/me/passkeys/${id}`);

export async function addPasskey({ name, currentPasscode }) {
  const options = await post("/me/passkeys/options", { currentPasscode });
  return post("/me/passkeys", { name, credential: await answerOf(device.create(options)) });
}

export async function signInWithPasskey() {
  const options = await post("/auth/passkey/options");
  await signInThrough("passkey", { credential: await answerOf(device.get(options)) });
}
