import { recapSheetOf } from "../../../rules/attendance/recapSheet.js";
import { translator } from "../../locales";
import { useSession } from "../../stores/session";
import { html, printReport, signaturesOf, tableOf } from "../reports";

const STYLE = `
  table { font-size: 6.5pt; }
  th, td { padding: 2pt 1pt; text-align: center; border-width: 1px; min-width: 3mm; }
  td:nth-child(2) { text-align: left; min-width: 28mm; }
  tbody tr:last-child { font-weight: bold; }
  .legend { font-size: 8pt; }`;

const signerOf = (title, name, number) => ({
  title,
  name: name && html`<u>${name}</u>${number && html`<br />NIP ${number}`}`,
});

export function printRecap(recap, subtitle) {
  const { t, language } = translator;
  const { headings, rows, sums, legend } = recapSheetOf(recap, language);
  const { name, employeeNumber } = useSession.getState().profile;
  const signers = [
    signerOf(t("attendanceAdmin.preparedBy"), name, employeeNumber),
    signerOf(t("attendanceAdmin.headTeacher"), recap.headName, recap.headNumber),
  ];
  return printReport({
    title: t("attendanceAdmin.recapTitle"),
    subtitle,
    body: html`${tableOf(headings, [...rows, sums])}<p class="legend">${legend}</p>${signaturesOf(signers)}`,
    landscape: true,
    style: STYLE,
  });
}
