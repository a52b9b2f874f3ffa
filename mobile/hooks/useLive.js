import { useEffect } from "react";
import { socket, useConnection, watchRoom } from "../services/socket";
import { useLatest } from "./useLatest";

const POLL_MS = 15_000;

/**
 * Keeps a screen current. `events` maps socket events to handlers, and `room` is watched if given.
 * `refetch` runs whenever events may have been missed: on joining the room or reconnecting, and
 * every 15 seconds while the socket is down. Returns whether the socket is up.
 */
export function useLive({ room, events, refetch }) {
  const isLive = useConnection((connection) => connection.isLive);
  const hear = useLatest((name, payload) => events[name]?.(payload));
  const catchUp = useLatest(() => refetch());

  useEffect(() => {
    socket.onAny(hear);
    return () => void socket.offAny(hear);
  }, [hear]);

  useEffect(() => {
    if (room) return watchRoom(room, catchUp);
    socket.on("connect", catchUp);
    return () => void socket.off("connect", catchUp);
  }, [room, catchUp]);

  useEffect(() => {
    if (isLive) return undefined;
    const timer = setInterval(catchUp, POLL_MS);
    return () => clearInterval(timer);
  }, [isLive, catchUp]);

  return isLive;
}
