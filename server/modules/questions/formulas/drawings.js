import { LRUCache } from "lru-cache";
import { z } from "zod";
import { formulasIn, textsOf } from "../../../../rules/richText.js";
import { workerLane } from "../../../platform/files/workerLane.js";
import { common } from "../../../platform/refusals.js";

const TYPESETTER = new URL("typeset.js", import.meta.url);

// Apart, so that no amount of previewing delays the start of an exam.
const paperLane = workerLane({ seconds: 15, overLimit: common.tooLarge });
const previewLane = workerLane({ seconds: 30, overLimit: common.tooLarge });

const remembered = new LRUCache({
  maxSize: 8_000_000,
  sizeCalculation: (drawing, tex) => JSON.stringify(drawing).length + tex.length,
});
const papers = new LRUCache({ max: 30 });

const number = z.number();
const piece = z.object({
  width: number,
  above: number,
  below: number,
  // Checking every number again for every student would cost more than the rest of the reply.
  shapes: z.unknown(),
});

/** A shape is `[index in outlines, scaleX, scaleY, x, y]`, so a paper holds each glyph once. */
export const formulaSheet = z.object({
  outlines: z.array(z.string()),
  drawings: z.array(
    z.object({ tex: z.string(), pieces: z.array(piece), problem: z.string().optional() }),
  ),
});

async function drawingsOf(formulas, lane) {
  const drawings = new Map(formulas.map((tex) => [tex, remembered.get(tex)]));
  const missing = [...drawings.keys()].filter((tex) => !drawings.get(tex));
  const made = missing.length ? await lane(TYPESETTER, "typeset", missing) : [];
  missing.forEach((tex, index) => {
    drawings.set(tex, made[index]);
    remembered.set(tex, made[index]);
  });
  return drawings;
}

/** Typesets formulas into a `formulaSheet`. */
export async function sheetOf(formulas, lane = previewLane) {
  const indexes = new Map();
  function indexed([outline, ...place]) {
    if (!indexes.has(outline)) indexes.set(outline, indexes.size);
    return [indexes.get(outline), ...place];
  }
  const drawings = [...(await drawingsOf(formulas, lane))].map(([tex, drawing]) => ({
    tex,
    problem: drawing.problem,
    pieces: (drawing.pieces ?? []).map((part) => ({ ...part, shapes: part.shapes.map(indexed) })),
  }));
  return { outlines: [...indexes.keys()], drawings };
}

/**
 * The sheet that travels with an attempt, or undefined for a paper without formulas. It is made once
 * for all who start together. If that fails the exam still starts, and the app asks for each formula.
 */
export function sheetOfPaper(examId, revision, questions) {
  const key = `${examId}:${revision}`;
  if (!papers.has(key)) {
    const formulas = formulasIn(questions.flatMap(textsOf));
    const sheet = formulas.length ? sheetOf(formulas, paperLane) : Promise.resolve();
    papers.set(
      key,
      sheet.catch(() => undefined),
    );
  }
  return papers.get(key);
}
