import { useMutation } from "@tanstack/react-query";
import { tellDone, tellFailure } from "../services/feedback";
import { refreshReads } from "../services/queryCache";

/**
 * A mutation that shows the server's refusal, and on success says `done` and reads again.
 * `refreshes` narrows that to some paths; `false` skips it.
 */
export function useWrite(mutationFn, { done, refreshes = [], onSuccess, ...options } = {}) {
  return useMutation({
    mutationFn: (input) => mutationFn(input),
    onError: tellFailure,
    ...options,
    onSuccess(...outcome) {
      if (done) tellDone(done);
      if (refreshes) refreshReads(...refreshes);
      return onSuccess?.(...outcome);
    },
  });
}
