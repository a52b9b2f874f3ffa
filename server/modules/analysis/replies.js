import { z } from "zod";

const string = z.string();
const number = z.number();
const figure = number.nullable();

const item = z.object({
  id: string,
  number,
  kind: string,
  text: string,
  correctIndex: figure,
  difficulty: number,
  discrimination: number,
  correlation: figure,
  blank: figure,
  options: z.array(z.object({ text: string, count: number, upper: number, lower: number })),
  hints: z.array(z.object({ kind: string, options: z.array(number).optional() })),
});

const student = z.object({ studentId: string, name: string, className: string.nullable() });

const pair = z.object({
  students: z.array(student),
  compared: number,
  identical: number,
  expected: number,
  // The numbers of the questions on which both chose the same wrong option.
  sharedWrong: z.array(number),
  adjustedChance: number,
});

export const analysisReply = z.object({
  title: string,
  passMark: figure,
  classes: z.array(z.object({ id: string, name: string })),
  papers: number,
  stillWorking: number,
  unmarkedEssays: number,
  scores: z.object({
    // How many scored 0 up to 10, 10 up to 20, and so on. The last includes 100.
    bands: z.array(number),
    mean: figure,
    median: figure,
    deviation: figure,
    lowest: figure,
    highest: figure,
    passed: figure,
  }),
  reliability: figure,
  standardError: figure,
  items: z.array(item),
  similarity: z.object({
    status: z.enum(["checked", "tooFew", "tooMany"]),
    pairCount: number,
    listedCount: number,
    pairs: z.array(pair),
  }),
});
