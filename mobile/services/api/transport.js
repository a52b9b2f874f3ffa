import { create } from "axios";
import { SERVER_URL } from "../../config";
import { translator } from "../../locales";
import { hearServerTime } from "../serverClock";

/** `status` is undefined when no reply came. `message` is always fit to show. */
export class RequestError extends Error {
  constructor(
    status,
    { code, message = translator.t("common.noConnection"), field, details } = {},
  ) {
    super(message);
    Object.assign(this, { status, code, field, details });
    // A proxy's or a Wi-Fi login page's error has no code of ours, and is no word from the server.
    this.isOffline = !code;
    this.isTemporary = this.isOffline || status >= 500;
  }
}

export const http = create({ baseURL: `${SERVER_URL}/api`, timeout: 20_000, validateStatus: null });

const refusalIn = ({ data }) =>
  data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;

/** Makes one request, with no sign-in logic, and returns axios's response. */
export async function exchange({ token, ...request }) {
  const headers = {
    "Accept-Language": translator.language,
    ...(token && { Authorization: `Bearer ${token}` }),
    ...request.headers,
  };
  const response = await http.request({ ...request, headers }).catch(() => {
    throw new RequestError();
  });
  const serverTime = Number(response.headers["x-server-time"]);
  // Without our header, even a 200 came from something in between, and stored nothing.
  if (!serverTime) throw new RequestError(response.status);
  hearServerTime(serverTime);
  if (response.status >= 400) throw new RequestError(response.status, refusalIn(response));
  return response;
}
