import { readdirSync } from "node:fs";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import common from "../mobile/locales/texts/common.js";
import { startServer } from "../server/test/support/school.js";
import { driveChromium, LAPTOP, PHONE } from "./support/browser.js";
import { faultsOf } from "./support/inspection.js";
import { demoRecords, SCREENS, TESTED_ELSEWHERE } from "./support/screens.js";

const { SCREENSHOTS } = process.env;
// Indonesian on a phone is the tightest fit. The other passes run when pictures are asked for.
const PASSES = [
  ["phone", "id", PHONE],
  ["laptop", "id", LAPTOP],
  ["phone", "en", PHONE],
  ["laptop", "en", LAPTOP],
].slice(0, SCREENSHOTS ? undefined : 1);

const visit = driveChromium();
let demo;
let records;
beforeAll(async () => {
  demo = await startServer({ mode: "demo", live: true });
  records = await demoRecords(demo);
  // Curhat's audit page exists only for an admin with this right.
  await demo.db
    .updateTable("profiles")
    .set({ canAudit: true })
    .where("id", "=", records.admin)
    .execute();
});
afterAll(() => demo.close());

const pathOf = (screen) =>
  screen.replace(/\[(=?)(\w+)\]/g, (_, isText, name) => (isText ? name : records[name]));

/** Returns `open(path)`, which resolves once the page is drawn and has had all its replies. */
function opener(page) {
  let pending;
  page.on("request", (request) => pending?.add(request));
  page.on("requestfinished", (request) => pending?.delete(request));
  page.on("requestfailed", (request) => pending?.delete(request));
  const skeletons = page.getByRole("progressbar", { name: RegExp(common.loading.join("|")) });
  return async function open(path) {
    await page.goto(path, { waitUntil: "commit" });
    pending = new Set();
    await page.heading(/./).or(page.button(/./)).first().waitFor();
    await expect.poll(async () => (await skeletons.count()) + pending.size).toBe(0);
  };
}

/** Pages scroll inside the window, so the window is stretched to show more of them. */
async function photograph(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: viewport.height * 1.5 });
  await page.screenshot({ path: `${SCREENSHOTS}/${name.replace(/\W+/g, "-")}.png` });
  await page.setViewportSize(viewport);
}

test("every route is in the table of screens", () => {
  const shapeOf = (path) => path.replace(/\?.*/, "").replace(/\[.*?\]/g, "[]");
  const routes = readdirSync("mobile/app", { recursive: true })
    .filter((file) => file.endsWith(".jsx") && !file.endsWith("_layout.jsx"))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.jsx$/g, "") || "/");
  const listed = [...Object.values(SCREENS).flat(), ...TESTED_ELSEWHERE];
  expect(new Set(listed.map(shapeOf))).toEqual(new Set(routes.map(shapeOf)));
});

describe.each(PASSES)("on a %s in %s", (device, language, viewport) => {
  const inLanguage = ([indonesian, english]) => (language === "id" ? indonesian : english);

  test.each(Object.keys(SCREENS))("the screens of %s are whole and accessible", async (role) => {
    const page = await visit(demo, { viewport, serviceWorkers: "block" });
    if (language === "en") await page.radio("English").click();
    if (role !== "nobody") {
      await page.button(inLanguage(common.roles[role])).click();
      await page.waitForURL("/");
    }
    const open = opener(page);
    const faults = [];
    for (const screen of SCREENS[role]) {
      await open(pathOf(screen));
      const found = await faultsOf(page);
      if (!page.url().endsWith(pathOf(screen))) found.push(`Went to ${page.url()}`);
      if (await page.button(inLanguage(common.retry)).count()) found.push("Did not load");
      if (screen !== "/+not-found" && (await page.text(inLanguage(common.notFound)).count()))
        found.push("No such page");
      faults.push(...found.map((fault) => `${screen}: ${fault}`));
      if (SCREENSHOTS) await photograph(page, `${device}-${language}-${role}${screen}`);
    }
    expect(faults).toEqual([]);
  });
});
