import { useSession } from "../../stores/session";
import { tokenVault } from "../tokenVault";
import { exchange, RequestError } from "./transport";

async function callAuth(path, body) {
  const { data } = await exchange({
    method: "POST",
    url: `/auth/${path}`,
    data: { ...body, ...(await tokenVault.proof()) },
  });
  return data;
}

async function adopt({ accessToken, refreshToken, profile }) {
  await tokenVault.keep(refreshToken);
  useSession.setState({ accessToken, profile, owesSignOut: false });
}

/** Signs in through one of the /auth routes that open a session. */
export async function signInThrough(path, body) {
  await settleSignOut();
  await adopt(await callAuth(path, { ...body, deviceId: useSession.getState().deviceId }));
}

export const signIn = ({ name, passcode }) =>
  signInThrough("login", { [name.includes("@") ? "email" : "studentNumber"]: name, passcode });

export const forgetSession = () => useSession.setState({ profile: null, accessToken: null });

let settling;

/** Tells the server of a sign-out. With no connection it stays owed, and is tried again later. */
export async function settleSignOut() {
  if (!useSession.getState().owesSignOut) return;
  settling ??= callAuth("logout")
    .then(tokenVault.clear)
    .then(
      () => useSession.setState({ owesSignOut: false }),
      () => "still owed",
    )
    .finally(() => (settling = undefined));
  await settling;
}

export function signOut() {
  useSession.setState({ profile: null, accessToken: null, owesSignOut: true });
  return settleSignOut();
}

async function renew() {
  const expectedId = useSession.getState().profile?.id;
  const isStillExpected = () => useSession.getState().profile?.id === expectedId;
  try {
    const session = await callAuth("refresh");
    // Another tab may have signed someone else in on the shared cookie.
    if (session.profile.id !== expectedId || !isStillExpected())
      throw new RequestError(401, { code: "sign_in_required" });
    await adopt(session);
    return session.accessToken;
  } catch (error) {
    if (error.code === "sign_in_required" && isStillExpected()) forgetSession();
    throw error;
  }
}

let renewing;

/** One refresh at a time, shared by all who need it. Only the server's refusal signs anyone out. */
export const renewAccessToken = () => (renewing ??= renew().finally(() => (renewing = undefined)));
