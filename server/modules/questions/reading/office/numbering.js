// Word stores no numbers in a list's paragraphs: it counts them as it draws the page, and so must we.
import { letterAt } from "../reading.js";
import { childOf, childrenOf, partOf, valueOf } from "./xml.js";

const ROMAN = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X"];
const FORMATS = {
  upperLetter: (count) => letterAt((count - 1) % 26),
  lowerLetter: (count) => letterAt((count - 1) % 26).toLowerCase(),
  upperRoman: (count) => ROMAN[count - 1] ?? count,
  lowerRoman: (count) => ROMAN[count - 1]?.toLowerCase() ?? count,
  arabicAlpha: (count) => FORMATS.upperLetter(count),
  arabicAbjad: (count) => FORMATS.upperLetter(count),
};

const byAttribute = (nodes, name) => new Map(nodes.map((node) => [node.attributes[name], node]));

/** Makes `labelOf(paragraph)`, which gives "3. ", "b. " or "", and must see each paragraph in order. */
export function listCounter(parts) {
  const numbering = partOf(parts, "word/numbering.xml");
  const lists = byAttribute(childrenOf(numbering, "num"), "numId");
  const definitions = byAttribute(childrenOf(numbering, "abstractNum"), "abstractNumId");
  const styles = byAttribute(childrenOf(partOf(parts, "word/styles.xml"), "style"), "styleId");
  const counts = new Map();
  const started = new Set();

  /** A paragraph's own setting, or else its style's, or that of the style that this is based on. */
  function settingOf(paragraph, name) {
    let owner = paragraph;
    for (let depth = 0; owner && depth < 10; depth += 1) {
      const value = valueOf(owner, "pPr", "numPr", name);
      if (value !== undefined) return value;
      owner = styles.get(valueOf(owner, "pPr", "pStyle") ?? valueOf(owner, "basedOn"));
    }
    return undefined;
  }

  function definitionOf(list) {
    const own = definitions.get(valueOf(list, "abstractNumId"));
    const linked = valueOf(styles.get(valueOf(own, "numStyleLink")), "pPr", "numPr", "numId");
    return definitions.get(valueOf(lists.get(linked), "abstractNumId")) ?? own;
  }

  return function labelOf(paragraph) {
    const listId = settingOf(paragraph, "numId");
    const definition = definitionOf(lists.get(listId));
    if (!definition) return "";
    const depth = Math.min(8, Number(settingOf(paragraph, "ilvl")) || 0);
    const atDepth = (nodes, at) => nodes.find(({ attributes }) => Number(attributes.ilvl) === at);
    const overrideAt = (at) => atDepth(childrenOf(lists.get(listId), "lvlOverride"), at);
    const levelAt = (at) =>
      childOf(overrideAt(at), "lvl") ?? atDepth(childrenOf(definition, "lvl"), at);
    const startAt = (at) =>
      Number(valueOf(overrideAt(at), "startOverride") ?? valueOf(levelAt(at), "start") ?? 1);

    // Lists of one definition count on from each other, unless one is set to restart.
    const counted = (counts.get(definition) ?? []).slice(0, depth + 1);
    const restarts =
      childOf(overrideAt(depth), "startOverride") && !started.has(`${listId}:${depth}`);
    counted[depth] = restarts || counted[depth] === undefined ? startAt(depth) : counted[depth] + 1;
    counts.set(definition, counted);
    started.add(`${listId}:${depth}`);

    const format = valueOf(levelAt(depth), "numFmt");
    if (format === "bullet") return "• ";
    const label = (valueOf(levelAt(depth), "lvlText") ?? "")
      .slice(0, 40)
      .replace(/%(\d)/g, (_, level) => {
        const count = counted[level - 1] ?? startAt(level - 1);
        return FORMATS[valueOf(levelAt(level - 1), "numFmt")]?.(count) ?? count;
      });
    return format === "none" || !label ? "" : `${/^\w+$/.test(label) ? `${label}.` : label} `;
  };
}
