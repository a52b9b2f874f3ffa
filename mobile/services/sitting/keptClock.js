import { SECOND } from "../../../rules/schoolTime.js";
import { clockCheckpoint, restoreClock } from "../serverClock";
import { noteAt } from "./notes";

const SAVE_MS = 2 * SECOND;

const lastClock = noteAt("clock");

/** Saves the time every few seconds, for a launch with no connection. Returns a function that stops. */
export function keepClock() {
  const save = () => lastClock.write(clockCheckpoint());
  save();
  const timer = setInterval(save, SAVE_MS);
  return () => clearInterval(timer);
}

export async function recallClock() {
  const checkpoint = await lastClock.read();
  if (checkpoint) restoreClock(checkpoint, SAVE_MS);
}
