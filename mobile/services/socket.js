import { io } from "socket.io-client";
import { create } from "zustand";
import { SERVER_URL } from "../config";
import { useSession } from "../stores/session";
import { renewAccessToken } from "./api/auth";

const MAX_RETRY_MS = 15_000;

export const socket = io(SERVER_URL || undefined, {
  path: "/api/socket",
  transports: ["websocket"],
  autoConnect: false,
  reconnectionDelayMax: MAX_RETRY_MS,
  auth: (give) => give({ token: useSession.getState().accessToken }),
});

export const useConnection = create(() => ({ isLive: false }));

const watchers = new Set();
let retries = 0;
let retryTimer;

const join = ({ room, onJoined }) => socket.emit("watch", room, onJoined);

/** Socket.IO retries a broken link by itself, but not a refusal, such as an expired token. */
function rejoin(needsToken) {
  clearTimeout(retryTimer);
  const delay = Math.min(250 * 2 ** retries++, MAX_RETRY_MS) * (0.5 + Math.random());
  retryTimer = setTimeout(() => {
    if (!useSession.getState().profile) return;
    (needsToken ? renewAccessToken() : Promise.resolve()).then(openSocket, () =>
      rejoin(needsToken),
    );
  }, delay);
}

socket.on("connect", () => {
  retries = 0;
  watchers.forEach(join);
  useConnection.setState({ isLive: true });
});
socket.on("disconnect", (reason) => {
  useConnection.setState({ isLive: false });
  if (reason === "io server disconnect") rejoin(true);
});
socket.on("connect_error", (error) => {
  if (!socket.active) rejoin(error.message === "sign_in_required");
});

export function openSocket() {
  const { profile, accessToken } = useSession.getState();
  if (!profile) return;
  if (accessToken) socket.connect();
  else rejoin(true);
}

export function closeSocket() {
  clearTimeout(retryTimer);
  socket.disconnect();
}

/** Stays in a room, across reconnects, until the returned function is called. */
export function watchRoom(room, onJoined) {
  const watcher = { room, onJoined };
  watchers.add(watcher);
  if (socket.connected) join(watcher);
  return () => {
    watchers.delete(watcher);
    const isStillWanted = [...watchers].some((other) => other.room === room);
    if (socket.connected && !isStillWanted) socket.emit("unwatch", room);
  };
}
