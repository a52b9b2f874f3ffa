// Runs in a worker: MathJax is large, and a formula can be slow.
import { MathJaxTexFont } from "@mathjax/mathjax-tex-font/js/svg.js";
import { liteAdaptor } from "@mathjax/src/js/adaptors/liteAdaptor.js";
import { RegisterHTMLHandler } from "@mathjax/src/js/handlers/html.js";
import { TeX } from "@mathjax/src/js/input/tex.js";
import "@mathjax/src/js/input/tex/ams/AmsConfiguration.js";
import "@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js";
import "@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js";
import { mathjax } from "@mathjax/src/js/mathjax.js";
import { SVG } from "@mathjax/src/js/output/svg.js";
import { withScriptsAsTex } from "../scripts.js";
import { piecesOf } from "./flatten.js";

RegisterHTMLHandler(liteAdaptor());

const page = mathjax.document("", {
  InputJax: new TeX({
    packages: ["base", "ams", "gensymb", "textmacros"],
    formatError(_, error) {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontData: MathJaxTexFont, fontCache: "none" }),
});

/** TeX would take 50% for a comment, and space out the comma of 0,5. */
function asTeachersMeanIt(tex) {
  const mended = withScriptsAsTex(tex)
    .replace(/(?<!\\)%/g, "\\%")
    .replace(/(?<=\d),(?=\d)/g, "{,}")
    .replaceAll("°", "{°}")
    .replaceAll("µ", "μ");
  const hasBareLines = mended.includes("\\\\") && !mended.includes("\\begin");
  // Fractions at full size stay legible on a small phone.
  return hasBareLines ? `\\begin{array}{l}${mended}\\end{array}` : `\\displaystyle ${mended}`;
}

function typesetOne(tex) {
  // Such a definition would outlive its formula, and change other teachers' papers.
  if (/\\Declare/.test(tex)) return { problem: "\\DeclareMathOperator" };
  try {
    page.reset({ inputJax: [] });
    return { pieces: piecesOf(page.convert(asTeachersMeanIt(tex), { display: false })) };
  } catch (error) {
    return { problem: error.message };
  }
}

/** For each formula, `{ pieces }` or `{ problem }`. */
export const typeset = (formulas) => formulas.map(typesetOne);
