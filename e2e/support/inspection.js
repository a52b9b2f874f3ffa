import { readdirSync, readFileSync } from "node:fs";

const AXE = readFileSync("node_modules/axe-core/axe.min.js", "utf8");
const AREAS = readdirSync("mobile/locales/texts").map((file) => file.replace(".js", ""));
const TEXT_KEY = `\\b(${AREAS.join("|")})\\.[a-z]\\w+`;
const BROKEN_TEXT = new RegExp(
  `${TEXT_KEY}|\\b(undefined|null|NaN|Invalid date)\\b|\\[object |\\{\\{|returned an object`,
  "g",
);

/** Axe is evaluated, since the page's content security policy refuses an added script. */
async function accessFaults(page) {
  await page.evaluate(AXE);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ["violations"] }),
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html.slice(0, 300)}`);
}

async function textFaults(page) {
  const words = await page.evaluate(() =>
    [
      document.body.innerText,
      ...[...document.querySelectorAll("[aria-label]")].map((element) => element.ariaLabel),
    ].join("\n"),
  );
  return (words.match(BROKEN_TEXT) ?? []).map((text) => `Broken text: ${text}`);
}

/** The page itself clips, so each element is measured. What scrolls sideways on purpose is exempt. */
const overflowFaults = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll("#root *:not(svg *)")]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .filter((element) => element.checkVisibility() && !scrollsSideways(element))
      .slice(-1)
      .map((element) => `Runs off the side: ${element.textContent || element.outerHTML}`);
  });

/** What is wrong with the page as it stands: serious axe findings, broken text and sideways overflow. */
export const faultsOf = async (page) => [
  ...(await accessFaults(page)),
  ...(await textFaults(page)),
  ...(await overflowFaults(page)),
];
