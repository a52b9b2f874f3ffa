import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createQueue } from "../../../../mobile/services/sitting/queue.js";
import { createSitting } from "../../../../mobile/services/sitting/sitting.js";
import { HOUR } from "../../../../rules/schoolTime.js";
import { CAPITAL, CHOICE, ESSAY, publishExam, startExam } from "../../../test/support/exams.js";
import { openSchool } from "../../../test/support/school.js";

// The app's own queue, against the real server. Only the device's storage and the network are made up.
let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

function memoryStorage() {
  const values = new Map();
  const storage = {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async setItem(key, value) {
      if (storage.isFull) throw new Error("Quota exceeded");
      values.set(key, value);
    },
  };
  return storage;
}

const lost = () => Object.assign(new Error("No reply"), { isTemporary: true });

async function call({ method, path, body }) {
  const reply = await school.student.send(method, path, body).catch(() => Promise.reject(lost()));
  if (reply.status === 200) return reply.body;
  throw Object.assign(new Error(reply.body.message), { status: reply.status });
}

/** Each request meets the next of `fates`. A delayed one arrives after whatever was sent since. */
function unreliableNetwork(fates) {
  const delayed = [];
  return {
    deliverDelayed: async () => {
      while (delayed.length) await call(delayed.pop()).catch(() => false);
    },
    async send(request) {
      const fate = fates.shift() ?? "arrives";
      if (fate === "delayed" || fate === "repeated") delayed.push(request);
      if (fate === "replyLost") await call(request);
      if (fate === "arrives" || fate === "repeated") return call(request);
      throw lost();
    },
  };
}

/** A launch of the app. After `kill`, nothing of it reaches the storage again. */
async function launch(attemptId, storage, send, makeRoom = async () => {}) {
  let isAlive = true;
  const note = (key) => ({
    read: async () => JSON.parse(storage.values.get(key) ?? "null"),
    write: (value) => isAlive && storage.values.set(key, JSON.stringify(value)),
    remove: () => isAlive && storage.values.delete(key),
  });
  const onSettled = (...outcome) => sitting.hear(...outcome);
  const queue = createQueue({ ownerId: school.student.id, storage, send, makeRoom, onSettled });
  const sitting = createSitting({
    attemptId,
    queue,
    notes: note("state"),
    papers: note("paper"),
    fetchAttempt: () => send({ method: "GET", path: `/attempts/${attemptId}` }),
    now: school.clock.now,
  });
  await sitting.restore();
  return Object.assign(sitting, {
    kill() {
      isAlive = false;
      queue.stop();
    },
    async drain() {
      while (queue.itemsOf(attemptId).length) await queue.flush();
    },
  });
}

async function begin(send = call, makeRoom) {
  const exam = await publishExam(school, {
    questions: [CHOICE, CAPITAL, ESSAY],
    shuffleOptions: true,
    maxViolations: 100,
  });
  const attempt = await startExam(school.student, exam);
  const storage = memoryStorage();
  const sitting = await launch(attempt.id, storage, send, makeRoom && (() => makeRoom(storage)));
  sitting.adopt(attempt);
  const read = () => school.student.get(`/attempts/${attempt.id}`);
  return { attempt, ids: attempt.questionOrder, storage, sitting, read };
}

const valuesOf = (answers) =>
  Object.fromEntries(
    answers.map(({ questionId, choiceIndex, text }) => [questionId, choiceIndex ?? text ?? null]),
  );

const step = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.record({ question: fc.nat(2), value: fc.option(fc.nat(1), { freq: 6 }) }),
  },
  { weight: 10, arbitrary: fc.constantFrom("flush", "flush", "read", "deliver", "leave", "kill") },
  { weight: 1, arbitrary: fc.constant("restart") },
);
const fate = fc.constantFrom("arrives", "dropped", "replyLost", "delayed", "repeated");
const upTo30 = (item) => fc.array(item, { minLength: 8, maxLength: 30 });

test("whatever is dropped, repeated, reordered, killed or restarted, the last answers chosen are stored", async () => {
  const property = fc.asyncProperty(upTo30(step), upTo30(fate), async (steps, fates) => {
    const network = unreliableNetwork([...fates]);
    const { attempt, ids, storage, read, ...begun } = await begin(network.send);
    let { sitting } = begun;
    const chosen = {};
    let violations = 0;
    const actions = {
      flush: () => sitting.queue.flush(),
      read: () => sitting.refresh(),
      deliver: network.deliverDelayed,
      restart: school.restart,
      leave() {
        violations += 1;
        return sitting.report({ id: randomUUID(), kind: "left_app", at: school.clock.now() });
      },
      async kill() {
        sitting.kill();
        sitting = await launch(attempt.id, storage, network.send);
        expect(valuesOf(Object.values(sitting.store.getState().answers))).toEqual(chosen);
      },
    };
    function choose({ question, value }) {
      const text = value === null ? null : `Jawaban ${value}`;
      chosen[ids[question]] = question === 2 ? text : value;
      return sitting.answer(ids[question], question === 2 ? { text } : { choiceIndex: value });
    }
    for (const next of steps) await (typeof next === "string" ? actions[next]() : choose(next));
    await sitting.submit();
    await sitting.drain();
    sitting.kill();
    await network.deliverDelayed();
    const stored = await read();
    expect(valuesOf(stored.answers)).toEqual(chosen);
    expect(stored).toMatchObject({ state: "submitted", violations, keptAside: 0 });
  });
  await fc.assert(property, { numRuns: 20 });
});

test("answers left unsent are kept aside when they arrive after the deadline", async () => {
  const { attempt, ids, storage, sitting, read } = await begin(() => Promise.reject(lost()));
  await sitting.answer(ids[0], { choiceIndex: 1 });
  sitting.kill();
  school.clock.advance(HOUR);
  const next = await launch(attempt.id, storage, call);
  await next.drain();
  next.kill();
  expect(await read()).toMatchObject({ state: "submitted", answers: [], keptAside: 1 });
});

test("an answer kept aside during a lock is sent again after the unlock", async () => {
  const { attempt, ids, sitting, read } = await begin();
  const setState = (state) =>
    school.db.updateTable("attempts").set({ state }).where("id", "=", attempt.id).execute();
  await setState("locked");
  await sitting.answer(ids[0], { choiceIndex: 1 });
  await sitting.drain();
  expect(await read()).toMatchObject({ answers: [], keptAside: 1 });
  await setState("in_progress");
  await sitting.refresh();
  await sitting.drain();
  sitting.kill();
  expect(await read()).toMatchObject({ answers: [{ choiceIndex: 1 }], keptAside: 0 });
});

test("a full device makes room for an answer, or says that it cannot and still sends it", async () => {
  let isOnline = false;
  let canMakeRoom = true;
  const { ids, storage, sitting, read } = await begin(
    (request) => (isOnline ? call(request) : Promise.reject(lost())),
    async (device) => void (device.isFull = !canMakeRoom),
  );
  storage.isFull = true;
  await sitting.answer(ids[0], { choiceIndex: 0 });
  expect(sitting.queue.store.getState().isStorageFull).toBe(false);
  [storage.isFull, canMakeRoom] = [true, false];
  await sitting.answer(ids[2], { text: "Daun\0 hijau" });
  expect(sitting.queue.store.getState().isStorageFull).toBe(true);
  isOnline = true;
  await sitting.drain();
  sitting.kill();
  expect(valuesOf((await read()).answers)).toEqual({ [ids[0]]: 0, [ids[2]]: "Daun hijau" });
});
