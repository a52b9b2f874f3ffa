// A test school in a process of its own, for the app's tests, which Jest runs as a phone.
import * as exams from "./exams.js";
import { openSchool } from "./school.js";

const school = await openSchool(JSON.parse(process.argv[2]));
const plain = (value) => JSON.parse(JSON.stringify(value ?? null));

const actions = {
  call: (actor, verb, path, body) => school[actor][verb](path, body),
  publishExam: (changes) => exams.publishExam(school, changes),
  advance: school.clock.advance,
  settle: school.settle,
  stop: school.stop,
  start: school.start,
};

process.on("message", async ({ id, action, args }) => {
  try {
    process.send({ id, result: plain(await actions[action](...args)) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on("disconnect", () => school.close().finally(() => process.exit()));

const { app, platform, db, store, ...facts } = school;
process.send({ facts: plain(facts), actions: Object.keys(actions) });
