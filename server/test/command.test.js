import { expect, onTestFinished, test } from "vitest";
import { emptyStore } from "./support/database.js";
import { COMMAND, startProcess } from "./support/serverProcess.js";

async function emptyEnv() {
  const { env, remove } = await emptyStore();
  onTestFinished(remove);
  return env;
}

const complaintOf = (env, ...args) =>
  startProcess(env, [process.execPath, COMMAND, ...args]).catch((error) => error.message);

test("an empty school prints its address and a set-up link, and stops cleanly", async () => {
  const server = await startProcess(await emptyEnv());
  await expect.poll(() => server.output).toMatch(/\/setup\?code=[\w-]{24}\n/);
  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);

  const second = await complaintOf({ ...(await emptyEnv()), PORT: String(server.port) }, "serve");
  expect(second).toBe(`Port ${server.port} is already in use. Set PORT to another one.\n`);
  expect(await server.stop()).toBe(0);
});

test.each([
  ["PORT", "delapan"],
  ["PUBLIC_URL", "portal.sekolah"],
  ["DATABASE_URL", "mysql://localhost/school"],
])("a bad %s gets a one-line cause", async (name, value) => {
  expect(await complaintOf({ [name]: value }, "serve")).toMatch(
    new RegExp(`^${name} must be .*\n$`),
  );
});

test("--help names the commands and the settings", async () => {
  expect(await complaintOf({}, "--help")).toMatch(/serve[^]*demo[^]*DATA_DIR/);
});
