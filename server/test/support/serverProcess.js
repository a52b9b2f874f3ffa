import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const COMMAND = fileURLToPath(new URL("../../../bin/school-portal.js", import.meta.url));

/** Starts a program that prints its address, by default `school-portal serve`, and waits until it has. */
export async function startProcess(env, [program, ...args] = [process.execPath, COMMAND, "serve"]) {
  const child = spawn(program, args, {
    env: { ...process.env, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "pipe", "ipc"],
  });
  const exited = once(child, "close");
  const server = {
    child,
    output: "",
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  server.port = await new Promise((resolve, reject) => {
    function hear(text) {
      server.output += text;
      const address = /http:\/\/[\w.]+:(\d+)/.exec(server.output);
      if (address) resolve(Number(address[1]));
    }
    child.stdout.on("data", hear);
    child.stderr.on("data", hear);
    exited.then(() => reject(new Error(server.output)));
  });
  server.url = `http://127.0.0.1:${server.port}`;
  return server;
}
