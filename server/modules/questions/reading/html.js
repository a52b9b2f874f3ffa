import { Parser } from "htmlparser2";
import { asScript } from "../scripts.js";
import { problemMark } from "./marks.js";

const BLOCKS = ["p", "div", "li", "tr", "h1", "h2", "h3", "h4", "h5", "h6"];
const LOST = { table: "table", math: "equation", svg: "shape", video: "object", audio: "object" };
const LONGEST_SCRIPT = 200;
const SCRIPTS = { sup: "^", sub: "_" };

/** The words of the HTML that Moodle writes into GIFT. A leading <blockquote> is the passage. */
export function readHtml(source) {
  let text = "";
  let passage;
  const open = [];
  const parser = new Parser({
    onopentag(name, { src = "" }) {
      open.push({ name, at: text.length });
      if (name === "br") text += "\n";
      // An embedded picture's address is already its mark. Any other is never fetched.
      if (name === "img") text += src.startsWith("\uE000") ? src : problemMark("picture");
      if (Object.hasOwn(LOST, name)) text += problemMark(LOST[name]);
      if (name === "td" || name === "th") text += " ";
    },
    ontext: (words) => (text += words),
    onclosetag() {
      const { name, at } = open.pop() ?? {};
      if (Object.hasOwn(SCRIPTS, name ?? "") && text.length - at <= LONGEST_SCRIPT)
        text = text.slice(0, at) + asScript(text.slice(at), SCRIPTS[name]);
      else if (name === "script" || name === "style") text = text.slice(0, at);
      else if (name === "blockquote" && at === 0) [passage, text] = [text, ""];
      else if (BLOCKS.includes(name) && !text.endsWith("\n")) text += "\n";
    },
  });
  parser.end(source.replace(/\s+/g, " "));
  return { text: text.replaceAll("\u00A0", " "), passage };
}
