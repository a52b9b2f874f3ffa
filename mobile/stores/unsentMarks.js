import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { examEssays, saveMark } from "../services/api/grading";
import { queryClient, refreshReads } from "../services/queryCache";
import { useSession } from "./session";

const RETRY_MS = 4000;

/**
 * Marks that the server has not stored yet, kept through a reload or a sign-out. Each is
 * `{ ownerId, examId, attemptId, questionId, points, comment, isDelayed?, refusal? }`.
 */
export const useUnsentMarks = create(
  persist(() => ({}), { name: "unsentMarks", storage: createJSONStorage(() => AsyncStorage) }),
);

export const markKey = ({ ownerId, attemptId, questionId }) =>
  [ownerId, attemptId, questionId].join(":");

const ownerId = () => useSession.getState().profile?.id;
const keep = (mark) => useUnsentMarks.setState({ [markKey(mark)]: mark });
const isNewest = (mark) => useUnsentMarks.getState()[markKey(mark)] === mark;

export function dropMark(mark) {
  const others = { ...useUnsentMarks.getState() };
  delete others[markKey(mark)];
  useUnsentMarks.setState(others, true);
}

/** A read that began before the save would bring the old mark back, so it is cancelled. */
async function showAsStored({ examId, attemptId, questionId }, stored) {
  const { queryKey } = examEssays(examId);
  if (!queryClient.getQueryData(queryKey)) return refreshReads(`/exams/${examId}/essays`);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (essays) => {
    const withMark = (answer, index) =>
      essays.questions[index].id === questionId ? { ...answer, ...stored } : answer;
    const attempts = essays.attempts.map((attempt) =>
      attempt.id === attemptId ? { ...attempt, answers: attempt.answers.map(withMark) } : attempt,
    );
    return { ...essays, attempts };
  });
}

const nextToSend = () =>
  Object.values(useUnsentMarks.getState()).find(
    (mark) => mark.ownerId === ownerId() && !mark.refusal,
  );

let isSending = false;
let retry;

/** Sends one mark at a time, so that an older one never lands on top of a newer. */
export async function sendMarks() {
  if (isSending) return;
  isSending = true;
  clearTimeout(retry);
  const examIds = new Set();
  for (let mark = nextToSend(); mark; mark = nextToSend()) {
    try {
      await showAsStored(mark, await saveMark(mark));
      examIds.add(mark.examId);
      if (isNewest(mark)) dropMark(mark);
    } catch (error) {
      const mayWorkLater =
        error.isTemporary || error.code === "too_many_requests" || mark.ownerId !== ownerId();
      const why = mayWorkLater ? { isDelayed: true } : { refusal: error.message };
      if (isNewest(mark)) keep({ ...mark, ...why });
      if (!mayWorkLater) continue;
      retry = setTimeout(sendMarks, RETRY_MS);
      break;
    }
  }
  isSending = false;
  for (const examId of examIds) refreshReads(`/exams/${examId}/gradebook`);
}

export function queueMark(mark) {
  keep({ ...mark, ownerId: ownerId(), isDelayed: false, refusal: null });
  sendMarks();
}
