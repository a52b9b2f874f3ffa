import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { cleanup, render } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { signIn, signOut } from "../../services/api/auth";
import { launch } from "../../services/launch";
import { queryClient } from "../../services/queryCache";
import { useSession } from "../../stores/session";

export const PASSCODE = "rahasia-8A";

/**
 * Runs a real server for this test file. The returned object gains the school's people and classes,
 * and the actions of server/test/support/remoteSchool.js, such as `call("teacher", "get", "/exams")`.
 */
export function withRealSchool(options = { live: true }) {
  const school = {};
  let server;
  let nextId = 0;

  const ask = (action, args) =>
    new Promise((resolve, reject) => {
      const id = (nextId += 1);
      server.on("message", function hear(reply) {
        if (reply.id !== id) return;
        server.off("message", hear);
        if (reply.error) reject(new Error(reply.error));
        else resolve(reply.result);
      });
      server.send({ id, action, args });
    });

  beforeAll(async () => {
    const port = Number(process.env.EXPO_PUBLIC_API_URL.split(":").at(-1));
    server = fork(path.join(__dirname, "../../../server/test/support/remoteSchool.js"), [
      JSON.stringify({ ...options, port }),
    ]);
    const [{ facts, actions }] = await once(server, "message");
    Object.assign(
      school,
      facts,
      Object.fromEntries(actions.map((action) => [action, (...args) => ask(action, args)])),
    );
    await launch();
    useSession.setState({ language: "en" });
  });
  afterEach(async () => {
    cleanup();
    await signOut();
  });
  afterAll(async () => {
    queryClient.clear();
    server.disconnect();
    await once(server, "exit");
  });
  return school;
}

export const signInAs = (person) => signIn({ name: person.email, passcode: PASSCODE });

/** Renders the whole app at a path. `renderRouter` would fake the timers, which a real server cannot follow. */
export function openApp(location = "/") {
  process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
  return render(
    <ExpoRoot context={getMockContext(path.join(__dirname, "../../app"))} location={location} />,
  );
}
