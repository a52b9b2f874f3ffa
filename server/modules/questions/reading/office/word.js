// A Word file as paragraphs and tables of marked text. Converters to HTML drop the two things
// that an exam cannot do without: the numbers of lists, and equations.
import dingbats from "dingbat-to-unicode";
import { unlessDamaged } from "../../../../platform/files/refusals.js";
import { asScript } from "../../scripts.js";
import { cleaned, problemMark } from "../marks.js";
import { tableAsLines } from "../tables.js";
import { formulaOf } from "./equations.js";
import { listCounter } from "./numbering.js";
import { childOf, descendantsOf, isOn, linksOf, partOf, pictureOf, valueOf } from "./xml.js";

const SCRIPTS = { superscript: "^", subscript: "_" };
const UNSEEN = ["del", "moveFrom", "pPr", "rPr", "sdtPr", "Fallback"];

/** In fonts such as Symbol and Wingdings, the letter p is π and ü is a tick. */
const symbolOf = (font, code) => dingbats.codePoint(font ?? "", code % 0xf000)?.string;

function documentReader({ parts }, name, shelf) {
  const links = linksOf(parts, name);
  const labelOf = listCounter(parts);

  function drawingOf(node) {
    const pictures = [
      ...descendantsOf(node, "pic").map((pic) => pictureOf(pic, parts, links)),
      ...descendantsOf(node, "imagedata").map(({ attributes }) => ({
        bytes: parts[links.get(attributes.id)],
      })),
    ];
    const boxed = descendantsOf(node, "txbxContent").flatMap(linesIn);
    const isPlain = pictures.length > 0 && !descendantsOf(node, "wsp").length;
    if (boxed.length) return `\n${boxed.join("\n")}${problemMark("shape")}\n`;
    return pictures.map(shelf.add).join("") + (isPlain ? "" : problemMark("shape"));
  }

  const INLINE = {
    t: ({ text }, font) =>
      cleaned(text).replace(
        /[^ ]/g,
        (sign) => (font && symbolOf(font, sign.charCodeAt(0))) || sign,
      ),
    sym: ({ attributes }) =>
      symbolOf(attributes.font, parseInt(attributes.char, 16)) ?? problemMark("lostLetters"),
    tab: () => "\t",
    br: () => "\n",
    cr: () => "\n",
    noBreakHyphen: () => "-",
    instrText: ({ text }) => (/^\s*eq\s/i.test(text) ? problemMark("equation") : ""),
    object: () => problemMark("object"),
    drawing: drawingOf,
    pict: drawingOf,
    oMath: formulaOf,
  };

  /** `[text, script]` for each thing in a paragraph, through links, fields and tracked insertions. */
  function piecesIn(node) {
    if (isOn(node, "rPr", "vanish")) return [];
    const font = childOf(node, "rPr", "rFonts")?.attributes.ascii;
    const script = SCRIPTS[valueOf(node, "rPr", "vertAlign")];
    return node.children.flatMap((child) => {
      if (Object.hasOwn(INLINE, child.name))
        return [[INLINE[child.name](child, font), child.name === "t" && script]];
      return UNSEEN.includes(child.name) ? [] : piecesIn(child);
    });
  }

  function paragraphOf(node) {
    const text = piecesIn(node)
      .map(([words, script]) => (script ? asScript(words, script) : words))
      .join("");
    if (!text && childOf(node, "pPr", "rPr", "del")) return "";
    return labelOf(node) + text;
  }

  /** A cell that spans columns is followed by empty ones, so that every column keeps its place. */
  function rowOf(row) {
    const blanks = (count) => Array(Math.min(63, Math.max(0, Number(count) || 0))).fill("");
    const cells = descendantsOf(row, "tc").flatMap((cell) => [
      linesIn(cell).join("\n").trim(),
      ...blanks(valueOf(cell, "tcPr", "gridSpan") - 1),
    ]);
    return [...blanks(valueOf(row, "trPr", "gridBefore")), ...cells];
  }

  function blocksIn(container) {
    return descendantsOf(container, "p", "tbl").flatMap((node) => {
      if (node.name === "p") return { text: paragraphOf(node) };
      const rows = descendantsOf(node, "tr")
        .map(rowOf)
        .filter((cells) => cells.some(Boolean));
      return rows.length ? { rows } : [];
    });
  }

  function linesIn(container) {
    return blocksIn(container).map(({ text, rows }) => text ?? tableAsLines(rows));
  }

  return blocksIn;
}

/** The document's blocks in order: `{ text }` for a paragraph, `{ rows }` for a table. */
export const blocksOfDocument = (file, shelf) =>
  unlessDamaged(() => {
    const name = Object.keys(file.parts).find((part) => /^word\/document\d*\.xml$/.test(part));
    return documentReader(file, name, shelf)(partOf(file.parts, name));
  });
