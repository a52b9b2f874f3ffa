import { translator } from "../../../locales";
import { html, printReport } from "../../../services/reports";
import { useSession } from "../../../stores/session";

const STYLE = `
  section { display: grid; grid-template-columns: 1fr 1fr; }
  section + section { break-before: page; }
  article { border: 1px dashed gray; padding: 3mm 4mm; break-inside: avoid; overflow-wrap: anywhere; }
  article h2 { margin: 1mm 0 2mm; }
  article p { margin: 1mm 0; }
  code { font: bold 13pt "Courier New", monospace; }`;

const cardOf = ({ name, role, className, address, signInName, passcode }) => {
  const { t } = translator;
  return html`<article>
    <small>${useSession.getState().school.name} · ${className ?? t(`common.roles.${role}`)}</small>
    <h2>${name}</h2>
    ${address && html`<p>${address}</p>`}
    <p>${t("people.cards.signInAs")}: <code>${signInName}</code></p>
    <p>${t("accounts.passcode")}: <code>${passcode}</code></p>
    <small>${t("people.cards.keepSecret")}</small>
  </article>`;
};

/** Each class starts on a new page, so that its homeroom teacher gets only their own. */
export function printCards(cards) {
  const classNames = [...new Set(cards.map(({ className }) => className))];
  const pageOf = (name) =>
    html`<section>${cards.filter(({ className }) => className === name).map(cardOf)}</section>`;
  return printReport({
    title: translator.t("people.cards.title"),
    body: classNames.map(pageOf),
    style: STYLE,
  });
}
