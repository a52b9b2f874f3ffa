import { randomUUID } from "node:crypto";
import { RUNNING_STATES } from "../../../rules/examAccess.js";
import { DAY, HOUR, SECOND } from "../../../rules/schoolTime.js";
import { groupedBy, insertAll } from "../../platform/database/queries.js";
import { monitorRoom } from "../exams/index.js";
import { presenceChange } from "./replies.js";

const SWEEP_MS = 4 * SECOND;
const LEASE_MS = 20 * SECOND;
const KEEP_MS = 7 * DAY;

const seatOf = (studentId, deviceId) => `${studentId}:${deviceId}`;

/** A Map from attempt id to `{ connected, seenAt }`, over every server. */
export async function readPresence(db, examId, now) {
  const rows = await db
    .selectFrom("attempts")
    .innerJoin("presences", "attemptId", "attempts.id")
    .innerJoin("presenceLeases", "presenceLeases.id", "leaseId")
    .select(["attemptId", "leftAt", "renewedAt"])
    .where("examId", "=", examId)
    .execute();
  const summaries = [...groupedBy(rows, "attemptId")].map(([attemptId, servers]) => [
    attemptId,
    {
      connected: servers.some((row) => row.leftAt === null && now - row.renewedAt < LEASE_MS),
      seenAt: Math.max(...servers.map((row) => row.leftAt ?? row.renewedAt)),
    },
  ]);
  return new Map(summaries);
}

/** Running attempts whose own device is connected here, as a Map from id to `{ examId, socket }`. */
async function connectedAttempts(db, io) {
  const sockets = new Map();
  for (const socket of io.of("/").sockets.values()) {
    const { id, role, deviceId } = socket.data.caller;
    if (role === "student") sockets.set(seatOf(id, deviceId), socket);
  }
  const connected = new Map();
  if (!sockets.size) return connected;
  const running = await db
    .selectFrom("attempts")
    .select(["id", "examId", "studentId", "deviceId"])
    .where("state", "in", RUNNING_STATES)
    .execute();
  for (const { id, examId, studentId, deviceId } of running) {
    const socket = sockets.get(seatOf(studentId, deviceId));
    if (socket) connected.set(id, { examId, socket });
  }
  return connected;
}

function storeChanges(db, leaseId, changes, now) {
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto("presenceLeases")
      .values({ id: leaseId, renewedAt: now })
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ renewedAt: now }))
      .execute();
    // In the order that saves lock attempts, since the foreign key briefly locks them too.
    const rows = changes
      .map(({ attemptId, leftAt }) => ({ attemptId, leaseId, leftAt }))
      .sort((a, b) => (a.attemptId < b.attemptId ? -1 : 1));
    await insertAll(trx, "presences", rows, (insert) =>
      insert.onConflict((conflict) =>
        conflict
          .columns(["attemptId", "leaseId"])
          .doUpdateSet((eb) => ({ leftAt: eb.ref("excluded.leftAt") })),
      ),
    );
  });
}

/** Writes down who comes and goes on this server's sockets. Saving an answer plays no part in it. */
export function trackPresence({ db, clock, realtime, scheduler }) {
  const { io } = realtime;
  const leaseId = randomUUID();
  let known = new Map();

  io.on("connection", (socket) =>
    socket.on("disconnect", (reason) => {
      // A dead link is noticed only when a ping goes unanswered, well after it was last heard.
      const { pingInterval, pingTimeout } = io.engine.opts;
      const silentMs = reason === "ping timeout" ? pingInterval + pingTimeout : 0;
      socket.data.leftAt = clock.now() - silentMs;
    }),
  );

  async function tellMonitors(changes, now) {
    for (const [examId, changed] of groupedBy(changes, "examId")) {
      const presence = await readPresence(db, examId, now);
      const attempts = changed.map(({ attemptId }) => {
        const { connected, seenAt } = presence.get(attemptId);
        return { id: attemptId, connected, lastSeenAt: seenAt };
      });
      const event = presenceChange.encode({ examId, attempts });
      realtime.emit(monitorRoom(examId), "presence.changed", event);
    }
  }

  scheduler.every(SWEEP_MS, "Presence sweep", async (now) => {
    const connected = await connectedAttempts(db, io);
    if (!connected.size && !known.size) return;
    const changes = [];
    for (const [attemptId, { examId }] of connected) {
      if (!known.has(attemptId)) changes.push({ attemptId, examId, leftAt: null });
    }
    for (const [attemptId, { examId, socket }] of known) {
      if (!connected.has(attemptId))
        changes.push({ attemptId, examId, leftAt: socket.data.leftAt ?? now });
    }
    await storeChanges(db, leaseId, changes, now);
    known = connected;
    await tellMonitors(changes, now);
  });

  scheduler.every(HOUR, "Presence clean-up", async (now) => {
    await db
      .deleteFrom("presenceLeases")
      .where("renewedAt", "<", now - KEEP_MS)
      .execute();
    await db
      .deleteFrom("presences")
      .where("leftAt", "<", now - KEEP_MS)
      .execute();
  });
}
