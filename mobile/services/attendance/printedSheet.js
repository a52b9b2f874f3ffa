import { translator } from "../../locales";
import { issuePrintedCode } from "../api/attendanceAdmin";
import { html, Markup, printReport } from "../reports";
import { loadQrDrawing } from "./loadQrDrawing";

const STYLE = `
  .code { width: 150mm; margin: 10mm auto; }
  .steps { font-size: 16pt; line-height: 1.5; white-space: pre-line; width: 130mm; margin: auto; }`;

export async function printCodeSheet({ id, name }) {
  const { qrSvgOf } = await loadQrDrawing();
  const { code } = await issuePrintedCode(id);
  const picture = new Markup(await qrSvgOf(code, { type: "svg", errorCorrectionLevel: "Q" }));
  await printReport({
    title: translator.t("attendanceAdmin.sheetTitle", { name }),
    body: html`<div class="code">${picture}</div><p class="steps">${translator.t("attendanceAdmin.sheetSteps")}</p>`,
    style: STYLE,
  });
}
