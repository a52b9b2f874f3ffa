import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { readCode } from "../../rules/attendance/codes.js";
import { SECOND } from "../../rules/schoolTime.js";
import { sendScan } from "../services/api/attendance";
import { seekPosition } from "../services/attendance/position";
import { prepareQrReader } from "../services/attendance/qrReader";
import { feelTap, feelWarning } from "../services/feedback";
import { useLatest } from "./useLatest";

const ON_DEVICE = { gcTime: 0, retry: false, meta: { secret: true } };
const POSITION = {
  ...ON_DEVICE,
  queryKey: ["position"],
  queryFn: seekPosition,
  staleTime: 20 * SECOND,
};
const READER = {
  ...ON_DEVICE,
  queryKey: ["qrReader"],
  queryFn: prepareQrReader,
  staleTime: "static",
};

/** Seeks the position while the camera looks for a code, then trades both for a ticket. */
export function useScanner(direction, onTicket) {
  const queries = useQueryClient();
  const position = useQuery(POSITION);
  const reader = useQuery(READER);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  // A camera reports one code many times before the screen can redraw.
  const isTaken = useRef(false);
  const scan = useMutation({
    async mutationFn(code) {
      const reading = await queries.fetchQuery(POSITION);
      return { ...(await sendScan({ direction, code, ...reading })), reading };
    },
    onSuccess: onTicket,
    onError: feelWarning,
  });

  const onScanned = useLatest(({ data }) => {
    if (isTaken.current) return;
    isTaken.current = Boolean(readCode(data));
    setSawOtherCode(!isTaken.current);
    if (!isTaken.current) return;
    feelTap();
    scan.mutate(data);
  });

  function scanAgain() {
    queries.resetQueries({ queryKey: POSITION.queryKey });
    scan.reset();
    isTaken.current = false;
  }

  return { position, reader, scan, sawOtherCode, onScanned, scanAgain };
}
