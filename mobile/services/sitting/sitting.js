import { createStore } from "zustand/vanilla";
import { isRunning } from "../../../rules/examAccess.js";
import { SECOND } from "../../../rules/schoolTime.js";
import { countsAsViolation } from "../../../rules/violations.js";

const TYPING_PAUSE_MS = 2 * SECOND;
const LAST_MOMENTS_MS = 6 * SECOND;

/** One answer a question: the one with the highest seq, and of equals the later. */
function newestOf(...lists) {
  const newest = {};
  for (const answer of lists.flat()) {
    if (answer.seq >= (newest[answer.questionId]?.seq ?? 0)) newest[answer.questionId] = answer;
  }
  return newest;
}

/**
 * One attempt as this device knows it. `notes` keeps its state and `papers` its questions across
 * launches, each with `read`, `write` and `remove`. All that it tells the server goes through `queue`.
 */
export function createSitting({ attemptId, queue, notes, papers, fetchAttempt, now }) {
  const store = createStore(() => ({ answers: {}, position: 0 }));
  const { getState, setState } = store;
  let lastSeq = 0;
  let reading;
  let isOutdated = false;

  // Never below the time, so it also passes what a cleared device still had on its way.
  const nextSeq = () => (lastSeq = Math.max(lastSeq + 1, now()));

  function change(changes) {
    setState(changes);
    const { attempt, answers, position, refusal } = getState();
    if (isRunning(attempt) && !refusal) notes.write({ attempt, answers, position, lastSeq });
  }

  function forget() {
    notes.remove();
    papers.remove();
  }

  const enqueueAnswer = ({ seq, ...body }, delayMs) =>
    queue.add({ attemptId, seq, type: "answer", body }, delayMs);

  const unsentAnswers = () =>
    queue
      .itemsOf(attemptId)
      .filter(({ type }) => type === "answer")
      .map(({ body, seq }) => ({ ...body, seq }));

  /** What is on the screen must be what counts, so answers kept aside during a lock are sent again. */
  function resendUncounted(counted) {
    const onItsWay = newestOf(counted, unsentAnswers());
    for (const answer of Object.values(getState().answers)) {
      if (answer.seq > (onItsWay[answer.questionId]?.seq ?? -1)) enqueueAnswer(answer);
    }
  }

  /** Takes in the server's whole attempt. */
  function adopt({ questions, formulas, answers: counted, ...attempt }) {
    lastSeq = Math.max(lastSeq, attempt.lastSeq);
    const answers = newestOf(Object.values(getState().answers), counted);
    const paper = isRunning(attempt) ? { questions, formulas } : undefined;
    if (JSON.stringify(paper) !== JSON.stringify(getState().paper)) {
      setState({ paper });
      if (paper) papers.write(paper);
    }
    change({ attempt, answers, refusal: undefined });
    if (!paper) forget();
    if (attempt.state === "in_progress") resendUncounted(counted);
  }

  async function read() {
    try {
      const reply = await fetchAttempt(attemptId);
      if (!isOutdated) adopt(reply);
      queue.store.setState({ isOffline: false });
      queue.flush();
    } catch (error) {
      const isRefused = !error.isTemporary && error.status !== 401 && error.status !== 429;
      queue.store.setState({ isOffline: !isRefused });
      if (!isRefused) return;
      setState({ refusal: error, attempt: undefined, paper: undefined, answers: {} });
      forget();
    }
  }

  /** Reads the attempt again. A reply that newer news has overtaken is dropped, and asked for anew. */
  function refresh() {
    isOutdated = true;
    return (reading ??= (async () => {
      while (isOutdated) {
        isOutdated = false;
        await read();
      }
      reading = undefined;
    })());
  }

  return {
    attemptId,
    store,
    queue,
    adopt,
    refresh,
    isReading: () => Boolean(reading),

    /** Brings back what the device kept, which needs no connection. */
    async restore() {
      const [kept, paper] = await Promise.all([notes.read(), papers.read(), queue.load()]);
      const seqs = queue.itemsOf(attemptId).map(({ seq }) => seq);
      lastSeq = Math.max(lastSeq, kept?.lastSeq ?? 0, ...seqs);
      setState((state) => ({
        attempt: state.attempt ?? kept?.attempt,
        paper: state.paper ?? paper,
        position: kept?.position ?? state.position,
        answers: newestOf(
          Object.values(state.answers),
          Object.values(kept?.answers ?? {}),
          unsentAnswers(),
        ),
      }));
    },

    /** `changes` holds `choiceIndex`, `text` or `unsure`. Resolves once it is on the device. */
    answer(questionId, changes) {
      const { answers, attempt } = getState();
      const answer = { ...answers[questionId], ...changes, questionId, seq: nextSeq() };
      // The server cannot store a NUL, and would refuse every answer sent with it.
      answer.text &&= answer.text.replaceAll("\0", "");
      const canPause = "text" in changes && Date.parse(attempt.deadline) - now() > LAST_MOMENTS_MS;
      const stored = enqueueAnswer(answer, canPause ? TYPING_PAUSE_MS : 0);
      change({ answers: { ...answers, [questionId]: answer } });
      return stored;
    },

    goTo(position) {
      if (getState().paper.questions[position]) change({ position });
    },

    /** `isRepeat` marks one that was reported before, and now has its length. */
    report({ at, ...violation }, isRepeat = false) {
      const body = { ...violation, at: new Date(at).toISOString() };
      return queue.add({ attemptId, seq: nextSeq(), type: "violation", body, isRepeat });
    },

    submit: () => queue.add({ attemptId, seq: nextSeq(), type: "submit" }),

    /** Hears from the queue how one of this attempt's requests ended. */
    hear({ type, body, isRepeat }, { reply }) {
      const { attempt } = getState();
      if (!attempt) return;
      if (reply && type === "submit") adopt(reply);
      const isNewViolation = type === "violation" && countsAsViolation(body);
      if (reply && isNewViolation && !isRepeat) {
        const others = attempt.countedViolations.filter(({ id }) => id !== body.id);
        change({ attempt: { ...attempt, ...reply, countedViolations: [...others, body] } });
      }
      const differs = ["state", "deadline", "strikes"].some((key) => reply?.[key] !== attempt[key]);
      if (differs || isNewViolation) refresh();
    },
  };
}
