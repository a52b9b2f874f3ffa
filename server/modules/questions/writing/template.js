import { questionInput } from "../../../../rules/inputs/exams.js";

/** One of each thing that the template can hold. */
export const TEMPLATE_QUESTIONS = [
  {
    kind: "choice",
    text: "Planet yang paling dekat dengan Matahari adalah …",
    options: ["Venus", "Merkurius", "Mars", "Bumi"],
    correctIndex: 1,
  },
  {
    kind: "choice",
    text: "Hasil dari $\\frac{1}{2} + \\frac{1}{4}$ adalah …",
    options: ["$\\frac{2}{6}$", "$\\frac{1}{8}$", "$\\frac{3}{4}$", "Semua salah"],
    pinnedOptions: [3],
    correctIndex: 2,
    points: 2,
  },
  {
    kind: "essay",
    passage: "Hutan bakau tumbuh di pesisir. Akarnya yang rapat menahan ombak dan lumpur.",
    text: "Mengapa hutan bakau perlu dijaga?",
    modelAnswer: "Akarnya menahan ombak, sehingga pantai tidak terkikis.",
    points: 5,
  },
].map((question) => questionInput.parse(question));
