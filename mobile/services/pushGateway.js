import { socket } from "./socket";

const listeners = new Set();

const deliver = (notice) => listeners.forEach((listener) => listener(notice));

/**
 * How notices (`{ kind, title?, href }`) reach the app. This version takes them from the school's own
 * socket, so they come only while the app is open. Each method returns the function that undoes it.
 */
export const PushGateway = {
  /** A vendor would be given the device's token here. The socket already knows who holds it. */
  register(token) {
    if (token) socket.on("notice", deliver);
    return () => void socket.off("notice", deliver);
  },

  onNotification(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
