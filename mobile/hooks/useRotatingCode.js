import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { timeslotOf } from "../../rules/attendance/codes.js";
import { SECOND } from "../../rules/schoolTime.js";
import { exchange } from "../services/api/transport";
import { serverNow } from "../services/serverClock";

const RENEW_MS = 30 * SECOND;

/** The code of the minute for a display link. The server sends an hour's ahead, so a drop changes nothing. */
export function useRotatingCode(key) {
  const [, tick] = useState();
  const feed = useQuery({
    queryKey: ["display", key],
    // Never as whoever is signed in on this device.
    queryFn: async () =>
      (await exchange({ url: `/attendance/display/${encodeURIComponent(key)}` })).data,
    refetchInterval: RENEW_MS,
    refetchIntervalInBackground: true,
    meta: { secret: true },
  });
  useEffect(() => {
    const timer = setInterval(() => tick(serverNow()), SECOND);
    return () => clearInterval(timer);
  }, []);

  const now = serverNow();
  const isRevoked = Boolean(feed.error) && !feed.error.isTemporary;
  const code = feed.data?.codes[Math.max(0, timeslotOf(now) - feed.data.firstSlot)];
  return {
    now,
    name: feed.data?.name,
    code: isRevoked ? undefined : code,
    isRevoked,
    isOffline: Boolean(feed.error) && !isRevoked,
  };
}
