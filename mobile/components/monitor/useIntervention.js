import { useWrite } from "../../hooks/useWrite";

/** Runs `call()` from inside a dialog, which shows a refusal itself: a toast would lie behind it. */
export const useIntervention = (examId, options) =>
  useWrite((call) => call(), {
    refreshes: [`/exams/${examId}/monitor`, "/attempts"],
    onError: undefined,
    ...options,
  });
