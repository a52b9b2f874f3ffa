import { sql } from "kysely";
import { createBatcher } from "../../../platform/database/batcher.js";
import { prepared } from "../../../platform/database/prepared.js";
import { chunksOf } from "../../../platform/database/queries.js";
import { common, Refusal } from "../../../platform/refusals.js";
import { refuse } from "../refusals.js";
import { lockAttempts, readAnswers } from "./rows.js";

// Few enough that every size of statement stays prepared.
const ROWS_A_STATEMENT = 50;

/** Turns answers as the student saw them into rows, or gives a Refusal. An essay has no options. */
function rowsOf(attempt, answers, now) {
  const rows = [];
  for (const [index, { questionId, choiceIndex, text, unsure, seq }] of answers.entries()) {
    const optionOrder = attempt.optionOrders[attempt.questionOrder.indexOf(questionId)];
    const misfit = (field) => refuse.notInPaper({ field: `answers.${index}.${field}` });
    if (!optionOrder) return misfit("questionId");
    if (choiceIndex != null && choiceIndex >= optionOrder.length) return misfit("choiceIndex");
    if (text && optionOrder.length) return misfit("text");
    rows.push({
      attemptId: attempt.id,
      questionId,
      choiceIndex: optionOrder[choiceIndex] ?? null,
      text: text?.trim() ? text : null,
      unsure,
      seq,
      updatedAt: now,
    });
  }
  return rows;
}

function whyItCannotCount(attempt, caller, now) {
  if (attempt.deviceId !== caller.deviceId) return "other_device";
  if (attempt.submittedAt !== null || now >= attempt.deadline) return "finished";
  return attempt.state === "locked" ? "locked" : undefined;
}

/** Makes `keep(trx, rows)`, which writes so that the highest seq stands, whatever order rows arrive in. */
function newestKeeper(table, keyColumns) {
  const upsert = prepared((trx, rows) => {
    const updated = Object.keys(rows[0]).filter((column) => !keyColumns.includes(column));
    const changes = Object.fromEntries(
      updated.map((column) => [column, sql.ref(`excluded.${column}`)]),
    );
    return trx
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(keyColumns)
          .doUpdateSet(changes)
          .whereRef("excluded.seq", ">", `${table}.seq`),
      );
  });
  return async (trx, rows) => {
    const newest = new Map();
    for (const row of rows) {
      const key = keyColumns.map((column) => row[column]).join();
      if (!newest.has(key) || newest.get(key).seq < row.seq) newest.set(key, row);
    }
    for (const chunk of chunksOf([...newest.values()], ROWS_A_STATEMENT)) await upsert(trx, chunk);
  };
}

const keepCounted = newestKeeper("answers", ["attemptId", "questionId"]);
const keepAside = newestKeeper("lateAnswers", ["attemptId", "questionId", "deviceId"]);

/** Leaves out retries of answers that were stored in time, which are not late. */
async function withoutRetries(trx, attempt, rows, reason) {
  const stored = (await readAnswers(trx, [attempt.id], ["seq", "choiceIndex", "text"]))(attempt.id);
  return rows.filter((row) => {
    const counted = stored.get(row.questionId);
    if (!counted) return true;
    const isSame = counted.choiceIndex === row.choiceIndex && counted.text === row.text;
    // Another device's seq says nothing about which answer is the newer.
    return !isSame && (reason === "other_device" || row.seq > counted.seq);
  });
}

async function writeBatch(trx, saves) {
  const locked = await lockAttempts(trx, [...new Set(saves.map(({ attemptId }) => attemptId))]);
  const attempts = new Map(locked.map((attempt) => [attempt.id, attempt]));
  const counted = [];
  const aside = [];
  const results = [];
  for (const { attemptId, caller, answers, now } of saves) {
    const attempt = attempts.get(attemptId);
    const rows =
      attempt?.studentId === caller.id ? rowsOf(attempt, answers, now) : common.notFound();
    if (rows instanceof Refusal) {
      results.push(rows);
      continue;
    }
    const reason = whyItCannotCount(attempt, caller, now);
    const late = reason ? await withoutRetries(trx, attempt, rows, reason) : [];
    aside.push(...late.map((row) => ({ ...row, deviceId: caller.deviceId, reason })));
    if (!reason) counted.push(...rows);
    results.push({ attempt, reason, keptAside: late.length });
  }
  await keepCounted(trx, counted);
  await keepAside(trx, aside);
  return results;
}

/**
 * Makes `save({ attemptId, caller, answers, now })`, which resolves once they are committed. Answers
 * that cannot count are kept aside for the teacher, and the result's `reason` says why.
 */
export const createAnswerWriter = (db) =>
  createBatcher((saves) => db.transaction().execute((trx) => writeBatch(trx, saves)));
