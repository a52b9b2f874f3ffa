// Builds small Word files from the markup that Word itself writes.
import { zipSync } from "fflate";

const NAMESPACES = ["w", "m", "a", "r", "pic", "wps", "mc"]
  .map((prefix) => `xmlns:${prefix}="urn:${prefix}"`)
  .join(" ");

const level = (depth, format, text) =>
  `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/></w:lvl>`;

const restarted = (id) =>
  `<w:num w:numId="${id}"><w:abstractNumId w:val="2"/><w:lvlOverride w:ilvl="0"><w:startOverride w:val="1"/></w:lvlOverride></w:num>`;

// List 1 has questions and their options. Lists 2 and 3 are options alone, each starting at A.
const NUMBERING = `<w:numbering ${NAMESPACES}>
  <w:abstractNum w:abstractNumId="1">${level(0, "decimal", "%1.")}${level(1, "lowerLetter", "%2.")}</w:abstractNum>
  <w:abstractNum w:abstractNumId="2">${level(0, "upperLetter", "%1)")}</w:abstractNum>
  <w:num w:numId="1"><w:abstractNumId w:val="1"/></w:num>${restarted(2)}${restarted(3)}
</w:numbering>`;

const STYLES = `<w:styles ${NAMESPACES}><w:style w:styleId="Soal"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style></w:styles>`;

export const run = (text, style = "") => `<w:r><w:rPr>${style}</w:rPr><w:t>${text}</w:t></w:r>`;
export const raised = (text) => run(text, '<w:vertAlign w:val="superscript"/>');
export const lowered = (text) => run(text, '<w:vertAlign w:val="subscript"/>');

const styled = (style, content) =>
  `<w:p><w:pPr>${style}</w:pPr>${content.map((part) => (part.startsWith("<") ? part : run(part))).join("")}</w:p>`;

export const paragraph = (...content) => styled("", content);
export const listed = (list, depth, ...content) =>
  styled(`<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${list}"/></w:numPr>`, content);
export const question = (...content) => listed(1, 0, ...content);
export const option = (...content) => listed(1, 1, ...content);
export const questionByStyle = (...content) => styled('<w:pStyle w:val="Soal"/>', content);

export const table = (rows) =>
  `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map((cell) => `<w:tc>${paragraph(cell)}</w:tc>`).join("")}</w:tr>`).join("")}</w:tbl>`;

export const picture = (index, crop = "") =>
  `<w:r><w:drawing><pic:pic><pic:blipFill><a:blip r:embed="p${index}"/><a:srcRect ${crop}/></pic:blipFill></pic:pic></w:drawing></w:r>`;

export const mathRun = (text) => `<m:r><m:t>${text}</m:t></m:r>`;

/** `math("f", { num: "1", den: "2" })` is a half. */
export const math = (name, parts) =>
  `<m:${name}>${Object.entries(parts)
    .map(
      ([part, content]) =>
        `<m:${part}>${content.startsWith("<") ? content : mathRun(content)}</m:${part}>`,
    )
    .join("")}</m:${name}>`;

export const equation = (...content) => `<m:oMath>${content.join("")}</m:oMath>`;

export function wordFile(blocks, pictures = []) {
  const links = pictures.map(
    (_, index) => `<Relationship Id="p${index}" Target="media/${index}"/>`,
  );
  return Buffer.from(
    zipSync({
      "word/document.xml": Buffer.from(
        `<w:document ${NAMESPACES}><w:body>${blocks.join("")}</w:body></w:document>`,
      ),
      "word/numbering.xml": Buffer.from(NUMBERING),
      "word/styles.xml": Buffer.from(STYLES),
      "word/_rels/document.xml.rels": Buffer.from(
        `<Relationships>${links.join("")}</Relationships>`,
      ),
      ...Object.fromEntries(pictures.map((bytes, index) => [`word/media/${index}`, bytes])),
    }),
  );
}

/** Sums numbered by Word, with a closing list of keys. The first has a picture, and every fifth a fraction. */
export function sumsInWord(count, pictures) {
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  const half = (number) => equation(math("f", { num: String(number * 2), den: "2" }));
  const questions = numbers.flatMap((number) => [
    question(
      "Hasil dari ",
      number % 5 ? String(number) : half(number),
      " + 10 adalah …",
      number <= pictures.length ? picture(number - 1) : "",
    ),
    ...[0, 1, 2, 3].map((index) => option(String(number + 10 + index - (number % 4)))),
  ]);
  const keys = numbers.map((number) => paragraph(`${number}. ${"ABCD"[number % 4]}`));
  return wordFile(
    [paragraph("PENILAIAN AKHIR SEMESTER"), ...questions, paragraph("Kunci Jawaban"), ...keys],
    pictures,
  );
}
