import { FORMULAS_A_REQUEST } from "../../../rules/richText.js";
import { post } from "./client";

/** A sheet's drawings by their TeX, each with the outlines that its shapes point into. */
const drawingsIn = ({ outlines, drawings }) =>
  drawings.map((drawing) => [drawing.tex, { ...drawing, outlines }]);

let carried = new Map();
let batch;

/** Holds the drawings that came with an attempt, so that its formulas need no connection. */
export function carryFormulas(sheet) {
  carried = new Map(sheet && drawingsIn(sheet));
}

/** All the formulas that one screen asks for go in one request. */
export async function fetchDrawing(tex) {
  if (!batch || batch.formulas.length === FORMULAS_A_REQUEST) {
    const formulas = [];
    const reply = new Promise((resolve) => setTimeout(resolve)).then(async () => {
      batch = undefined;
      return new Map(drawingsIn(await post("/formulas", { formulas })));
    });
    batch = { formulas, reply };
  }
  batch.formulas.push(tex);
  return (await batch.reply).get(tex);
}

export const formulaDrawing = (tex) => ({
  queryKey: ["formula", tex],
  queryFn: () => carried.get(tex) ?? fetchDrawing(tex),
  initialData: () => carried.get(tex),
  staleTime: "static",
  meta: { secret: true },
});
