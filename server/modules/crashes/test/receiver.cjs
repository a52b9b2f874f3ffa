const { once } = require("node:events");
const { createServer } = require("node:http");
const { text } = require("node:stream/consumers");

/** A stand-in for Sentry on loopback. `requests` holds all that arrived as text, and `events` each report. */
exports.startReceiver = async function startReceiver() {
  const requests = [];
  const events = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push([request.url, ...request.rawHeaders, body].join("\n"));
    // An envelope is lines of JSON: its header, and then a header and a payload for each item.
    const [, ...lines] = body.split("\n");
    events.push(...lines.filter((_, index) => index % 2).map((line) => JSON.parse(line)));
    response.writeHead(200, { "access-control-allow-origin": "*", connection: "close" }).end("{}");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    requests,
    events,
    dsn: `http://public@localhost:${server.address().port}/1`,
    close: () => server.close(),
  };
};
