import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY, HOUR } from "../../../../rules/schoolTime.js";
import { openSchool } from "../../../test/support/school.js";
import { renderBody } from "../markup.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const titlesOf = async (query) =>
  (await school.student.get(`/info?${query}`)).items.map(({ title }) => title);

test("plain typing becomes paragraphs, lists and links", async () => {
  expect(
    await renderBody("Nilai < 70 & **remedial**\nhttps://sekolah.example\n\n- satu"),
  ).toMatchObject({
    body: '<p>Nilai &lt; 70 &amp; <strong>remedial</strong><br />\n<a href="https://sekolah.example">https://sekolah.example</a></p>\n<ul>\n<li>satu</li>\n</ul>',
    summary: "Nilai < 70 & remedial https://sekolah.example",
  });
});

test("no mix of markup leaves a script, handler, style, image or script link", async () => {
  const piece = fc.constantFrom(
    ...[
      "<script>",
      "</script>",
      "<img src=x onerror=a()>",
      "<svg>",
      "<style>",
      "<iframe src=//a>",
      "<!--",
      "-->",
    ],
    ...[
      '<a href="javascript:a()">',
      "[a](javascript:a())",
      "![a](https://a.example/b)",
      '<p style="top:0" onclick=a()>',
    ],
    ...["<", ">", '"', "\n\n", "`", "teks", "&lt;", "</a>", "<textarea>", "<xmp>"],
  );
  const safeTag =
    /<\/?(p|br|hr|h2|h3|strong|em|ul|ol|li|blockquote|a)( href="(?!javascript)[^"<]*")?( \/)?>/g;
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
      const { body } = await renderBody(pieces.join(""));
      expect(body.replace(safeTag, "")).not.toContain("<");
    }),
  );
});

test("an announcement tells everyone, arrives safe, and is unread until opened", async () => {
  const { admin, student, staff } = school;
  const socket = await school.listen(student);
  await admin.post("/info", { kind: "news", title: "Kebun", body: "Panen" });
  const body = "<p>Libur</p><script>a()</script>";
  const { id, source } = await admin.post("/info", { kind: "announcement", title: "Libur", body });
  expect(source).toBe(body);
  await expect
    .poll(() => socket.events)
    .toEqual([["notice", { kind: "announcement", title: "Libur", href: `/info/${id}` }]]);
  const seen = await student.get(`/info/${id}`);
  expect(seen).toMatchObject({ body: "<p>Libur</p>", unread: true });
  expect(JSON.stringify([seen, await student.get("/info")])).not.toContain("script");
  await student.post(`/info/${id}/read`);
  expect((await student.get(`/info/${id}`)).unread).toBe(false);
  expect((await staff.get(`/info/${id}`)).unread).toBe(true);
  expect(await titlesOf("kind=announcement")).toEqual(["Libur"]);
});

test("the agenda keeps an item until its last day ends in the school's zone", async () => {
  const add = (title, start, end) =>
    school.admin.post("/info", {
      kind: "agenda",
      title,
      startsAt: school.iso(start),
      endsAt: end && school.iso(end),
    });
  // It is 08:00 at the school, and midnight in UTC.
  await add("next week", 7 * DAY);
  await add("at dawn", -3 * HOUR);
  await add("last night", -9 * HOUR);
  await add("all week", -2 * DAY, 2 * DAY);
  expect(await titlesOf("period=upcoming")).toEqual(["all week", "at dawn", "next week"]);
  expect(await titlesOf("period=past")).toEqual(["last night"]);
});

test.each([
  [{ kind: "news" }, "body"],
  [{ kind: "agenda" }, "startsAt"],
  [{ kind: "agenda", startsAt: "2031-03-04T00:00:00Z", endsAt: "2031-03-03T00:00:00Z" }, "endsAt"],
  [{ kind: "news", body: "a".repeat(20_001) }, "body"],
])("a bad item (%#) is refused by its field", async (item, field) => {
  const { status, body } = await school.admin.send("POST", "/info", { title: "Judul", ...item });
  expect([status, body.field]).toEqual([400, field]);
});
