import { useEffect, useState } from "react";
import { SECOND } from "../../rules/schoolTime.js";
import { formatTime, schoolToday } from "../services/formats";
import { serverNow } from "../services/serverClock";

const readClock = () => `${schoolToday()} ${formatTime(serverNow())}`;

/** The school's date and time, which move on while a page stays open. */
export function useSchoolMinute() {
  const [reading, setReading] = useState(readClock);
  useEffect(() => {
    const timer = setInterval(() => setReading(readClock()), 10 * SECOND);
    return () => clearInterval(timer);
  }, []);
  const [today, time] = reading.split(" ");
  return { today, time };
}
