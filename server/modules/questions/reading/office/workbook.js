// The spreadsheet library gives a cell's value. A question also needs what the teacher saw:
// 50% and not 0.5, the raised 2 of cm², and the pictures that lie over the cells.
import ssf from "ssf";
import { unlessDamaged } from "../../../../platform/files/refusals.js";
import { sheetsOf } from "../../../../platform/files/sheets.js";
import { asScript } from "../../scripts.js";
import { cleaned, problemMark } from "../marks.js";
import { childOf, childrenOf, descendantsOf, linksOf, partOf, pictureOf, valueOf } from "./xml.js";

const WORKBOOK = "xl/workbook.xml";
const SCRIPTS = { superscript: "^", subscript: "_" };
const MAX_COLUMNS = 200;

function placeOf(reference) {
  const [, letters, row] = /^([A-Z]+)(\d+)$/.exec(reference);
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(row), column: column - 1 };
}

function withScripts(string) {
  const runs = childrenOf(string, "r").map((run) => [
    cleaned(childOf(run, "t")?.text ?? ""),
    SCRIPTS[valueOf(run, "rPr", "vertAlign")],
  ]);
  if (!runs.some(([, script]) => script)) return undefined;
  return runs.map(([text, script]) => (script ? asScript(text, script) : text)).join("");
}

function numberFormatsOf(parts) {
  const styles = partOf(parts, "xl/styles.xml");
  const own = new Map(
    descendantsOf(childOf(styles, "numFmts"), "numFmt").map(({ attributes }) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  return childrenOf(childOf(styles, "cellXfs"), "xf").map(
    ({ attributes: { numFmtId } }) => own.get(numFmtId) ?? ssf.get_table()[numFmtId],
  );
}

/** Excel turns a typed 1/2 into a date without a year. A full date was meant as one, and stays. */
function asShown(number, format, plain) {
  if (!format || /^(general|@)$/i.test(format)) return plain;
  const isDay = ssf.is_date(format) && /d/i.test(format);
  if (isDay && /y/i.test(format)) return plain;
  return ssf.format(format, number).trim() + (isDay ? problemMark("excelDate") : "");
}

/** Whatever lies over the sheet, as `{ row, column, mark }` by its top left corner. */
function overlaysOf(sheet, { parts }, name, shelf) {
  const drawingName = linksOf(parts, name).get(childOf(sheet, "drawing")?.attributes.id);
  if (!parts[drawingName]) return [];
  const links = linksOf(parts, drawingName);
  return descendantsOf(partOf(parts, drawingName), "oneCellAnchor", "twoCellAnchor").map(
    (anchor) => {
      const pictures = descendantsOf(anchor, "pic").map((pic) =>
        shelf.add(pictureOf(pic, parts, links)),
      );
      const [row, column] = ["row", "col"].map((part) =>
        Number(childOf(anchor, "from", part).text),
      );
      return { row: row + 1, column, mark: pictures.join("") || problemMark("shape") };
    },
  );
}

/** `[{ name, rows }]`, each row a list of marked texts. */
export async function sheetsOfWorkbook(file, shelf) {
  const { parts } = file;
  const sheets = await sheetsOf(file);
  return unlessDamaged(() => {
    const links = linksOf(parts, WORKBOOK);
    const listed = descendantsOf(partOf(parts, WORKBOOK), "sheet").map(
      ({ attributes }) => attributes,
    );
    const strings = childrenOf(partOf(parts, "xl/sharedStrings.xml"), "si").map(withScripts);
    const formats = numberFormatsOf(parts);

    function shown(cell, plain) {
      const { t: type = "n", s: style, vm: heldPicture } = cell.attributes;
      const value = childOf(cell, "v")?.text;
      if (heldPicture) return problemMark("picture");
      if (type === "e") return `${value}${problemMark("excelError")}`;
      if (type === "n" && value) return asShown(Number(value), formats[style], plain);
      return (type === "s" ? strings[value] : withScripts(childOf(cell, "is"))) ?? plain;
    }

    return sheets.map(({ name, rows: plainRows }) => {
      const rows = new Map(plainRows.map(({ number, cells }) => [number, cells.map(cleaned)]));
      function change({ row, column }, revise) {
        const text = revise(rows.get(row)?.[column] ?? "");
        if (!text || !(column < MAX_COLUMNS)) return;
        if (!rows.has(row)) rows.set(row, []);
        rows.get(row)[column] = text;
      }
      const partName = links.get(listed.find((sheet) => sheet.name === name).id);
      const sheet = partOf(parts, partName);
      for (const cell of descendantsOf(childOf(sheet, "sheetData"), "c"))
        if (cell.attributes.r) change(placeOf(cell.attributes.r), (plain) => shown(cell, plain));
      for (const overlay of overlaysOf(sheet, file, partName, shelf))
        change(overlay, (text) => text + overlay.mark);
      const inOrder = [...rows].sort(([a], [b]) => a - b);
      return {
        name,
        rows: inOrder.map(([, cells]) => Array.from(cells, (cell = "") => cell.trim())),
      };
    });
  });
}
