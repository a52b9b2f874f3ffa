import { Server } from "socket.io";
import { id } from "../../rules/inputs/fields.js";
import { describeError } from "./log.js";
import { Refusal } from "./refusals.js";

const MAX_ROOMS = 30;

/** Rooms that a socket is put in because of who holds it. */
export const rooms = {
  everyone: "everyone",
  person: (profileId) => `person:${profileId}`,
  session: (sessionId) => `session:${sessionId}`,
  role: (role) => `role:${role}`,
  classGroup: (classId) => `class:${classId}`,
};

/** The one socket. Clients only listen, and ask to `watch` a room, which is checked like a read. */
export async function createRealtime({ httpServer, pool, callers, clock, log }) {
  const io = new Server(httpServer, {
    path: "/api/socket",
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });
  if (pool) io.adapter(await (await import("./database/relay.js")).relayBetweenServers(pool, log));
  const watchChecks = new Map();

  async function mayWatch(caller, room) {
    const [kind, key, ...rest] = typeof room === "string" ? room.split(":") : [];
    if (!watchChecks.has(kind) || rest.length || (key !== undefined && !id.safeParse(key).success))
      return false;
    try {
      return Boolean(await watchChecks.get(kind)(caller, key));
    } catch (error) {
      if (!(error instanceof Refusal)) log.error(describeError(error), "Room check failed");
      return false;
    }
  }

  io.use((socket, next) => {
    callers.identify(socket.handshake.auth.token, clock.now()).then(
      (caller) => {
        socket.data.caller = caller;
        next();
      },
      (error) => next(new Error(error instanceof Refusal ? error.code : "unavailable")),
    );
  });

  io.on("connection", (socket) => {
    const { caller } = socket.data;
    socket.join([
      rooms.everyone,
      rooms.person(caller.id),
      rooms.session(caller.sessionId),
      rooms.role(caller.role),
    ]);
    if (caller.classId) socket.join(rooms.classGroup(caller.classId));
    socket.on("watch", async (room, acknowledge) => {
      const isAllowed = (await mayWatch(caller, room)) && socket.rooms.size < MAX_ROOMS;
      if (isAllowed && socket.connected) socket.join(room);
      if (typeof acknowledge === "function") acknowledge(isAllowed);
    });
    socket.on("unwatch", (room) => {
      if (typeof room === "string" && watchChecks.has(room.split(":")[0])) socket.leave(room);
    });
  });

  function dropLocally(profileIds, sessionId) {
    callers.forget(profileIds);
    io.local
      .in(sessionId ? rooms.session(sessionId) : profileIds.map(rooms.person))
      .disconnectSockets(true);
  }
  io.on("callers.changed", dropLocally);

  // To Socket.IO, an empty list of rooms means everybody.
  const isNobody = (to) => Array.isArray(to) && !to.length;

  const realtime = {
    io,

    /** Opens rooms named "kind" or "kind:<uuid>" to callers for whom `check(caller, uuid)` holds. */
    allowWatching: (kind, check) => watchChecks.set(kind, check),

    /** Call after the commit. `to` is a room or a list of rooms. */
    emit(to, event, payload) {
      if (!isNobody(to)) io.to(to).emit(event, payload);
    },

    /** An in-app notice: `{ kind, title?, href }`. The app words it from `kind`. */
    notify: (to, notice) => realtime.emit(to, "notice", notice),

    /** Takes people out of a room that they may no longer watch. */
    evict(profileIds, room) {
      if (!isNobody(profileIds)) io.in(profileIds.map(rooms.person)).socketsLeave(room);
    },

    /**
     * Call after committing any change to people's profiles or sessions. Every server forgets what
     * it knew of them and drops their sockets (or one session's), which must then prove themselves again.
     */
    recheck(profileIds, sessionId) {
      if (isNobody(profileIds)) return;
      dropLocally(profileIds, sessionId);
      if (pool) io.serverSideEmit("callers.changed", profileIds, sessionId);
    },

    async close() {
      io.engine.close();
      await io.of("/").adapter.close();
    },
  };
  return realtime;
}
