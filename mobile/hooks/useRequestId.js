import { useRef } from "react";
import { newId } from "../services/ids";

/** Wraps `send(body)` so that every try of one write has one `requestId`, and is stored once. */
export function useRequestId(send) {
  const requestId = useRef();
  return async (body) => {
    requestId.current ??= newId();
    const reply = await send({ ...body, requestId: requestId.current });
    requestId.current = undefined;
    return reply;
  };
}
