const { createServer } = require("node:net");

/** The app reads its server's address as it loads, so a free port is chosen before any import. */
module.exports = async function chooseServerAddress() {
  const probe = createServer();
  await new Promise((resolve) => probe.listen(0, "127.0.0.1", resolve));
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${probe.address().port}`;
  await new Promise((resolve) => probe.close(resolve));
};
