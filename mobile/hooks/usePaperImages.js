import { useEffect, useState } from "react";
import { SECOND } from "../../rules/schoolTime.js";
import { imageUrlsOf, keepImage } from "../services/sitting/papers";

const AT_ONCE = 3;
const RETRY_MS = 5 * SECOND;

/** Brings every image of the paper onto the device, in the questions' order. Gives how many are still to come. */
export function usePaperImages(attemptId, questions) {
  const [missing, setMissing] = useState(0);
  useEffect(() => {
    const wanted = new Set(imageUrlsOf(questions));
    let isStopped = false;
    let timer;

    async function fetchRest() {
      const line = [...wanted];
      async function work() {
        while (line.length && !isStopped) {
          const url = line.shift();
          await keepImage(attemptId, url).then(
            () => wanted.delete(url),
            (error) => error.status === 404 && wanted.delete(url),
          );
          if (!isStopped) setMissing(wanted.size);
        }
      }
      await Promise.all(Array.from({ length: AT_ONCE }, work));
      if (wanted.size && !isStopped) timer = setTimeout(fetchRest, RETRY_MS);
    }

    fetchRest();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [attemptId, questions]);
  return missing;
}
