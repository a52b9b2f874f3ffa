import { afterAll, afterEach, beforeAll, expect } from "vitest";
import { HOUR } from "../../rules/schoolTime.js";
import { PASSCODE } from "../../server/test/support/school.js";
import { launchChromium } from "./chromium.js";

export const PHONE = { width: 360, height: 740 };
export const LAPTOP = { width: 1366, height: 768 };

const PATIENCE_MS = 30_000;

/** Pages under the current one stay in the document, so only what can be seen is looked for. */
function withFinders(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const role = (name) => (label) =>
    visible(page.getByRole(name, { name: label, exact: typeof label === "string" }));
  return Object.assign(page, {
    text: (text) => visible(page.getByText(text, { exact: typeof text === "string" })),
    field: (label) => visible(page.getByLabel(label, { exact: typeof label === "string" })),
    button: role("button"),
    link: role("link"),
    tab: role("tab"),
    radio: role("radio"),
    checkbox: role("checkbox"),
    heading: role("heading"),
    sees: (text) => page.text(text).first().waitFor(),
    /** With SCREENSHOTS set to a folder, saves the page at phone and at laptop width. */
    async portray(name) {
      if (!process.env.SCREENSHOTS) return;
      const original = page.viewportSize();
      for (const [device, viewport] of Object.entries({ phone: PHONE, laptop: LAPTOP })) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(600);
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${device}.png` });
      }
      await page.setViewportSize(original);
    },
  });
}

/** Only `Date` is wrong, as on a real device: timers and performance.now() run true. */
function setDeviceClock(offsetMs) {
  const RealDate = Date;
  const now = () => RealDate.now() + offsetMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args) => (args.length ? new target(...args) : new target(now())),
    get: (target, name) => (name === "now" ? now : target[name]),
  });
}

/**
 * Starts Chromium for a test file, and returns `visit(school, options)`, which opens a page on a new
 * device, signed in `as` someone if given. The device is in another zone, with its clock an hour wrong.
 * A test fails if a page throws or asks for anything outside the server's origin.
 */
export function driveChromium(args) {
  let browser;
  const contexts = [];
  const faults = [];
  beforeAll(async () => {
    browser = await launchChromium(args);
  });
  afterEach(async () => {
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    expect(faults.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function visit(
    school,
    { as, path = "/", viewport = PHONE, origin = school.url, prepare, ...options } = {},
  ) {
    const context = await browser.newContext({
      viewport,
      baseURL: origin,
      timezoneId: "America/New_York",
      ...options,
    });
    contexts.push(context);
    context.setDefaultTimeout(PATIENCE_MS);
    context.on("weberror", (fault) => {
      faults.push(fault.error().stack);
      // Fails the test now, not after it has waited for a page that will never come.
      context.close();
    });
    context.on(
      "console",
      (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
    );
    context.on("request", (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(origin))
        faults.push(`Left our origin: ${request.url()}`);
    });
    await context.addInitScript(setDeviceClock, school.clock.now() - Date.now() + HOUR);
    await prepare?.(context);
    const page = withFinders(await context.newPage());
    await page.goto(as ? "/" : path);
    if (!as) return page;
    await page.radio("English").click();
    await signIn(page, as);
    if (path !== "/") await page.goto(path);
    return page;
  };
}

/** From the English sign-in page. `person` is one of the school's, or in the demo a role's label. */
export async function signIn(page, person) {
  if (typeof person === "string") {
    await page.button(person).click();
  } else {
    await page.field("Email or student number").fill(person.studentNumber ?? person.email);
    await page.field("Passcode").fill(person.passcode ?? PASSCODE);
    await page.button("Sign in").click();
  }
  await page.heading("Home").waitFor();
}
