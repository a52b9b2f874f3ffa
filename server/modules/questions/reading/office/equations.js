// Word's equations (Office Math Markup) as TeX.
import { escapedForTex } from "../../scripts.js";
import { cleaned, problemMark } from "../marks.js";
import { childOf, childrenOf, descendantsOf, isOn, valueOf } from "./xml.js";

const FUNCTIONS = /^(sin|cos|tan|cot|sec|csc|log|ln|lim|min|max)$/;
const OPERATORS = { "∑": "\\sum", "∏": "\\prod", "∫": "\\int", "⋃": "\\bigcup", "⋂": "\\bigcap" };
const ACCENTS = {
  "\u0302": "\\hat",
  "\u0303": "\\tilde",
  "\u0304": "\\overline",
  "\u0305": "\\overline",
  "\u0307": "\\dot",
  "\u20D7": "\\overrightarrow",
  "\u20E1": "\\overleftrightarrow",
};
const BRACKETS = {
  "": ".",
  "{": "\\{",
  "}": "\\}",
  "‖": "\\|",
  "〈": "\\langle ",
  "〉": "\\rangle ",
};

function runOf(run) {
  const text = cleaned(
    childrenOf(run, "t")
      .map((part) => part.text)
      .join(""),
  );
  if (FUNCTIONS.test(text)) return `\\${text} `;
  const tex = escapedForTex(text.replace(/[\u2061-\u2064]/g, ""));
  if (childrenOf(run, "rPr").some((style) => valueOf(style, "scr") === "double-struck"))
    return `\\mathbb{${tex}}`;
  const isWords = childrenOf(run, "rPr").some(
    (style) => isOn(style, "nor") || valueOf(style, "sty") === "p",
  );
  // TeX ignores spaces, which would run the words of "5 cm" together.
  const spaced = tex.replace(/(?<=^|[\da-z]) +(?=[a-z])/gi, "\\ ");
  return isWords && /[a-z]/i.test(text) ? `\\mathrm{${spaced}}` : spaced;
}

function converter(onUnknown) {
  const all = (node) => node?.children.map(convert).join("") ?? "";
  const part = (node, name) => `{${all(childOf(node, name))}}`;
  const setting = (node, name, fallback) => valueOf(node, `${node.name}Pr`, name) ?? fallback;
  const each = (node, name) => childrenOf(node, name).map(all);
  const base = (node) => part(node, "e").replace(/^\{(\w)\}$/, "$1");
  const known = (table, sign) => table[sign] ?? onUnknown();

  const RULES = {
    r: runOf,
    f(node) {
      const [above, below] = [part(node, "num"), part(node, "den")];
      const type = setting(node, "type");
      if (type === "noBar") return `\\genfrac{}{}{0pt}{}${above}${below}`;
      return type === "lin" ? `${above}/${below}` : `\\frac${above}${below}`;
    },
    sSup: (node) => `${base(node)}^${part(node, "sup")}`,
    sSub: (node) => `${base(node)}_${part(node, "sub")}`,
    sSubSup: (node) => `${base(node)}_${part(node, "sub")}^${part(node, "sup")}`,
    sPre: (node) => `{}_${part(node, "sub")}^${part(node, "sup")}${part(node, "e")}`,
    rad(node) {
      const degree = isOn(node, "radPr", "degHide") ? "" : all(childOf(node, "deg"));
      return `\\sqrt${degree && `[${degree}]`}${part(node, "e")}`;
    },
    d(node) {
      const [left, right] = [setting(node, "begChr", "("), setting(node, "endChr", ")")];
      const inside = each(node, "e").join(escapedForTex(setting(node, "sepChr", "|")));
      return `\\left${BRACKETS[left] ?? left}${inside}\\right${BRACKETS[right] ?? right}`;
    },
    nary: (node) =>
      `${known(OPERATORS, setting(node, "chr", "∫"))}_${part(node, "sub")}^${part(node, "sup")}${part(node, "e")}`,
    func: (node) => all(childOf(node, "fName")) + part(node, "e"),
    acc: (node) => known(ACCENTS, setting(node, "chr", "\u0302")) + part(node, "e"),
    bar: (node) => `\\${setting(node, "pos") === "top" ? "over" : "under"}line${part(node, "e")}`,
    limLow: (node) => `\\underset${part(node, "lim")}${part(node, "e")}`,
    limUpp: (node) => `\\overset${part(node, "lim")}${part(node, "e")}`,
    m: (node) =>
      `\\begin{matrix}${childrenOf(node, "mr")
        .map((row) => each(row, "e").join("&"))
        .join("\\\\ ")}\\end{matrix}`,
    eqArr: (node) =>
      `\\begin{array}{l}${each(node, "e").join("\\\\ ").replaceAll("\\&", "")}\\end{array}`,
    box: (node) => part(node, "e"),
    ins: all,
  };

  function convert(node) {
    if (Object.hasOwn(RULES, node.name)) return RULES[node.name](node);
    if (node.name === "del" || !descendantsOf(node, "t").length) return "";
    onUnknown();
    return descendantsOf(node, "r").map(runOf).join("");
  }
  return all;
}

/** An <m:oMath> as a formula. What has no rule keeps its characters, and is marked as a problem. */
export function formulaOf(equation) {
  let mark = "";
  const tex = converter(() => {
    mark = problemMark("equation");
    return "";
  })(equation).trim();
  return (tex && `\\(${tex}\\)`) + mark;
}
