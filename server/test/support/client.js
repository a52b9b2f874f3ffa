import sharp from "sharp";

/** A plain picture of any size. */
export const plainImage = (width = 40, height = 30, background = "teal") =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function formWith(fields, bytes, fileName = "picture.jpg") {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([bytes]), fileName);
  return form;
}

/**
 * Calls the API over HTTP in English, as `session` (a sign-in reply) or as nobody.
 * `send` gives `{ status, body, headers }`. The verbs give the body, and throw unless the call worked.
 */
export function clientOf(server, session = {}) {
  async function send(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        "accept-language": "en",
        ...(isJson && { "content-type": "application/json" }),
        ...((await client.token()) && { authorization: `Bearer ${await client.token()}` }),
        ...headers,
      },
    });
    const isJsonReply = response.headers.get("content-type")?.includes("application/json");
    const reply = isJsonReply ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: reply, headers: response.headers };
  }

  const verb = (method) => async (path, body) => {
    const reply = await send(method, path, body);
    if (reply.status !== 200)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };

  const client = {
    ...session.profile,
    ...session,
    token: () => session.accessToken,
    send,
    get: verb("GET"),
    post: verb("POST"),
    put: verb("PUT"),
    patch: verb("PATCH"),
    delete: verb("DELETE"),
    upload: async (purpose, bytes) =>
      client.post("/media", formWith({ purpose }, bytes ?? (await plainImage()))),
  };
  return client;
}
