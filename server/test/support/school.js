import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { instantOf } from "../../../rules/schoolTime.js";
import { buildApp } from "../../app.js";
import { fillDemo } from "../../demo.js";
import { issueSetupCode } from "../../modules/accounts/index.js";
import { readConfig } from "../../platform/config.js";
import { clientOf } from "./client.js";
import { emptyStore } from "./database.js";

export const PASSCODE = "rahasia-8A";

/** A clock that tests set. It stands still unless `ticks`. */
function settableClock(start, ticks) {
  const elapsed = () => (ticks ? Math.floor(performance.now()) : 0);
  let origin = start - elapsed();
  const clock = {
    now: () => origin + elapsed(),
    set: (instant) => (origin = instant - elapsed()),
    advance: (ms) => (origin += ms),
  };
  return clock;
}

/**
 * The real server on a real database and a loopback port, with nobody in it yet. Its clock starts on
 * a Monday at 08:00. Sweeps and jobs run only on `settle()`, unless `live`, which also lets the clock tick.
 */
export async function startServer({
  mode = "school",
  timeZone = "Asia/Makassar",
  live = false,
  env,
  logger,
  store,
  now,
  port = 0,
} = {}) {
  const ownStore = store ? undefined : await emptyStore();
  const sockets = [];
  const server = {
    timeZone,
    store: store ?? ownStore,
    clock: settableClock(now ?? instantOf("2031-03-03", "08:00", timeZone), live),

    async start() {
      const config = readConfig(mode, { ...server.store.env, ...env });
      Object.assign(server, await buildApp(config, { clock: server.clock, logger }));
      if (mode === "demo") await fillDemo(server.platform);
      await server.app.listen({ host: "127.0.0.1", port: server.port ?? port });
      server.port = server.app.server.address().port;
      server.url = `http://localhost:${server.port}`;
      server.db = server.platform.db;
      if (live) server.platform.scheduler.start();
    },

    stop: () => server.app.close(),

    async restart() {
      await server.stop();
      await server.start();
    },

    settle: () => server.platform.scheduler.settle(),

    /** An ISO time, some milliseconds from the server's now. */
    iso: (fromNow = 0) => new Date(server.clock.now() + fromNow).toISOString(),

    /** A client for a sign-in reply. Its token is always fresh, so tests can move the clock by days. */
    clientFor(session) {
      const client = clientOf(server, session);
      const { sid } = server.app.jwt.decode(session.accessToken);
      client.token = () => server.platform.callers.issueToken(sid, server.clock.now());
      return client;
    },

    async signIn({ email, studentNumber, passcode = PASSCODE }, deviceId = randomUUID()) {
      const name = email ? { email } : { studentNumber };
      return server.clientFor({
        ...(await server.anonymous.post("/auth/login", { ...name, passcode, deviceId })),
        deviceId,
      });
    },

    /** A connected socket. What it hears gathers in `events`, as `[name, payload]`. */
    async listen(client, { url } = {}) {
      const socket = io(url ?? server.url, {
        path: "/api/socket",
        transports: ["websocket"],
        reconnection: false,
        auth: { token: client.token() },
      });
      sockets.push(socket);
      socket.events = [];
      socket.onAny((...event) => socket.events.push(event));
      await new Promise((resolve, reject) =>
        socket.on("connect", resolve).on("connect_error", reject),
      );
      return socket;
    },

    async close() {
      for (const socket of sockets) socket.close();
      await server.stop();
      await ownStore?.remove();
    },
  };
  server.anonymous = clientOf(server);
  await server.start();
  return server;
}

/**
 * A server with a school set up through its API: `classA` (8A), `classB` (8B), `subject`, and signed-in
 * `admin`, `teacher`, `otherTeacher`, `counselor`, `staff`, `student` (8A) and `otherStudent` (8B).
 */
export async function openSchool(options) {
  const school = await startServer(options);
  const deviceId = randomUUID();
  const setup = await school.anonymous.post("/auth/setup", {
    code: await issueSetupCode(school.db),
    schoolName: "SMP Uji Coba",
    timeZone: school.timeZone,
    name: "Teguh Wibisono",
    email: "admin@sekolah.example",
    passcode: PASSCODE,
    deviceId,
  });
  const admin = (school.admin = school.clientFor({ ...setup, deviceId }));
  school.classA = await admin.post("/classes", { name: "8A", year: 8 });
  school.classB = await admin.post("/classes", { name: "8B", year: 8 });
  school.subject = await admin.post("/subjects", { name: "Matematika" });

  let count = 0;
  /** Registers and signs in one more person. A student joins 8A unless told otherwise. */
  school.add = async (role, fields) => {
    count += 1;
    const asStudent = {
      classId: school.classA.id,
      studentNumber: `01234${String(count).padStart(5, "0")}`,
    };
    const person = {
      name: `Orang ${count}`,
      role,
      email: `${role}${count}@sekolah.example`,
      passcode: PASSCODE,
      ...(role === "student" && asStudent),
      ...fields,
    };
    await admin.post("/profiles", person);
    return school.signIn(person);
  };
  school.teacher = await school.add("teacher", { name: "Ratna Kusumawati" });
  school.otherTeacher = await school.add("teacher", { name: "Hendra Gunawan" });
  school.counselor = await school.add("counselor", { name: "Wulan Anggraini" });
  school.staff = await school.add("staff", { name: "Joko Sutrisno" });
  school.student = await school.add("student", { name: "Alya Ramadhani" });
  school.otherStudent = await school.add("student", {
    name: "Bagas Pratama",
    classId: school.classB.id,
  });
  return school;
}
