import { NotoNaskhArabic_400Regular } from "@expo-google-fonts/noto-naskh-arabic/400Regular";
import { Asset } from "expo-asset";
import { OPTION_LETTERS } from "../../../rules/examLimits.js";
import {
  FORMULA_SCALE,
  formulasIn,
  linesOf,
  pathsOf,
  spokenOf,
  textsOf,
} from "../../../rules/richText.js";
import { directedRunsOf, isRightToLeft } from "../../../rules/writingDirection.js";
import { translator } from "../../locales";
import { fetchDrawing } from "../../services/api/formulas";
import { fetchBytes } from "../../services/api/media";
import { html, printReport, tableOf } from "../../services/reports";

const ESSAY_LINES = 5;

const styleOf = () => `
  @font-face { font-family: Naskh; font-display: swap; src: url("${Asset.fromModule(NotoNaskhArabic_400Regular).uri}"); }
  body { font-size: 11pt; line-height: 1.4; }
  [lang="ar"] { font: 16pt/1.9 Naskh, serif; }
  [dir] { white-space: pre-wrap; overflow-wrap: anywhere; min-height: 1em; }
  svg { max-width: 100%; overflow: visible; margin-top: 2pt; }
  img { vertical-align: top; max-width: 100%; max-height: 65mm; margin: 3pt 0; }
  .item { display: flex; align-items: baseline; gap: 6pt; margin-top: 3pt; }
  .item > div { flex: 1; min-width: 0; }
  .item .item > div { flex: initial; }
  .item .item img { max-height: 30mm; }
  .question { break-inside: avoid; margin-top: 10pt; }
  .passage { border: 1px solid; padding: 6pt; margin-top: 12pt; break-after: avoid; }
  .rule { border-bottom: 1px dotted; height: 20pt; }
  .who { display: flex; gap: 12pt; }
  .who > div { flex: 1; padding-top: 6pt; }
  .who > div:first-child { flex: 3; }`;

async function dataUriOf(url) {
  const bytes = new Uint8Array(await fetchBytes(url));
  return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))}`;
}

const fetchAll = async (keys, fetchOne) =>
  new Map(await Promise.all([...new Set(keys)].map(async (key) => [key, await fetchOne(key)])));

function pieceOf(piece, outlines) {
  const { width, above, below } = piece;
  const em = (length) => `${((length * FORMULA_SCALE) / 1000).toFixed(3)}em`;
  const paths = pathsOf(piece, outlines).map(
    ({ d, transform }) => html`<path d="${d}" transform="${transform}" />`,
  );
  const style = `width:${em(width)};height:${em(above + below)};vertical-align:${em(-below)}`;
  return html`<svg viewBox="0 ${-above} ${width} ${above + below}" style="${style}">${paths}</svg>`;
}

/** Makes `written(text)` for some texts, once their formulas are drawn. */
async function writerFor(texts) {
  const drawings = await fetchAll(formulasIn(texts), fetchDrawing);
  const wordsOf = (text) =>
    directedRunsOf(text).map((run) =>
      run.isArabic ? html`<span lang="ar">${run.text}</span>` : run.text,
    );
  function partOf({ text, tex }) {
    const { pieces, outlines } = drawings.get(tex) ?? {};
    return pieces?.length ? pieces.map((piece) => pieceOf(piece, outlines)) : wordsOf(text ?? tex);
  }
  return (text) =>
    linesOf(text).map((parts) => {
      const direction = isRightToLeft(spokenOf(parts)) ? "rtl" : "ltr";
      return html`<div dir="${direction}">${parts.map(partOf)}</div>`;
    });
}

function print(exam, title, body) {
  const minutes = translator.t("common.minutes", { count: exam.durationMin });
  const subtitle = [exam.subjectName, exam.classNames.join(", "), minutes]
    .filter(Boolean)
    .join(" · ");
  return printReport({ title, subtitle, body, style: styleOf() });
}

/** The questions in the teacher's order, with room to answer, and no key. */
export async function printPaper(exam) {
  const { t } = translator;
  const { questions } = exam;
  const written = await writerFor(questions.flatMap(textsOf));
  const urls = questions.flatMap(({ imageUrl, optionImageUrls }) => [imageUrl, ...optionImageUrls]);
  const pictures = await fetchAll(urls.filter(Boolean), dataUriOf);
  const item = (label, text, url, more) =>
    html`<div class="item"><b>${label}.</b><div>${text && written(text)}${url && html`<img alt="" src="${pictures.get(url)}" />`}${more}</div></div>`;
  const answerRoomOf = ({ kind, options, optionImageUrls }) =>
    kind === "essay"
      ? Array(ESSAY_LINES).fill(html`<div class="rule"></div>`)
      : options.map((option, index) => item(OPTION_LETTERS[index], option, optionImageUrls[index]));
  const blanks = ["common.name", "common.class", "common.date"].map(
    (key) => html`<div class="rule">${t(key)}:</div>`,
  );
  const body = questions.map((question, index) => {
    const { passage, text, imageUrl } = question;
    const opensPassage = passage && passage !== questions[index - 1]?.passage;
    return html`${opensPassage && html`<div class="passage">${written(passage)}</div>`}
      <div class="question">${item(index + 1, text, imageUrl, answerRoomOf(question))}</div>`;
  });
  return print(exam, exam.title, html`<div class="who">${blanks}</div>${body}`);
}

export async function printKey(exam) {
  const { t } = translator;
  const answerOf = ({ options, correctIndex, modelAnswer }) =>
    options[correctIndex] ?? modelAnswer ?? "";
  const written = await writerFor(exam.questions.map(answerOf));
  const rows = exam.questions.map((question, index) => [
    index + 1,
    OPTION_LETTERS[question.correctIndex] ?? "–",
    written(answerOf(question)),
    question.voided ? t("questions.voided") : question.points,
  ]);
  const headings = ["No", t("questions.key"), t("questions.answer"), t("builder.points")];
  return print(exam, t("questions.keyOf", { title: exam.title }), tableOf(headings, rows));
}
