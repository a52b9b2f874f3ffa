import { useLive } from "./useLive";
import { refreshReads } from "../services/queryCache";

/** Reads `paths` again whenever attendance changes: one's own or, with `everyone`, anybody's. */
export function useLiveAttendance(paths, { everyone } = {}) {
  const refetch = () => refreshReads(...paths.map((path) => `/attendance/${path}`));
  return useLive({
    room: everyone ? "attendance" : undefined,
    events: { "attendance.updated": refetch },
    refetch,
  });
}
