import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { POST } from "../server/modules/timeline/test/support.js";
import { plainImage } from "../server/test/support/client.js";
import { openSchool } from "../server/test/support/school.js";
import { driveChromium } from "./support/browser.js";

const visit = driveChromium();
let school;
beforeAll(async () => {
  school = await openSchool({ live: true });
});
afterAll(() => school.close());

const deleteAllPosts = () => school.db.deleteFrom("posts").execute();

test("Acceptance 9: Like", async () => {
  const post = await school.teacher.post("/posts", POST);
  const liker = await visit(school, { as: school.student, path: "/social" });
  const other = await visit(school, { as: school.staff, path: "/social" });
  await other.checkbox("0 likes").waitFor();

  // While the request is held, the like already shows. When it fails, the like goes.
  let held;
  await liker.route("**/like", (route) => void (held = route));
  await liker.checkbox("0 likes").click();
  await liker.checkbox("1 like").waitFor();
  await expect.poll(() => held).toBeDefined();
  await held.abort();
  await liker.unroute("**/like");

  await liker.checkbox("0 likes").click();
  await other.checkbox("1 like").waitFor();
  await other.reload();
  await other.checkbox("1 like").waitFor();
  expect(await other.checkbox("1 like").isChecked()).toBe(false);
  expect(await liker.checkbox("1 like").isChecked()).toBe(true);
  expect((await school.teacher.get(`/posts/${post.id}`)).likeCount).toBe(1);
});

test("a student posts images through a failed upload, comments, edits and deletes", async () => {
  await deleteAllPosts();
  const page = await visit(school, { as: school.student });
  await page.tab("Social").click();
  await page.sees("No posts yet – share the first");
  await page.button("New post").click();
  await page.button("Share").click();
  await page.sees("Write something or add an image");
  await page.radio("Creativity").click();
  await page.field("Text").fill("Lukisan <b>baru</b>");

  await page.route("**/api/media", (route) => route.abort(), { times: 1 });
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.button("Add an image").click(),
  ]);
  const files = ["teal", "orange", "plum"].map(async (colour) => ({
    name: `${colour}.jpg`,
    mimeType: "image/jpeg",
    buffer: await plainImage(2400, 1200, colour),
  }));
  await chooser.setFiles(await Promise.all(files));
  await expect.poll(() => page.text("Uploaded").count()).toBe(2);
  expect(await page.button("Share").isDisabled()).toBe(true);
  await page.portray("post-form");
  await page.button("Try again").click();
  await page.button("Share").click();
  await page.heading("Social").waitFor();
  await page.sees("Lukisan <b>baru</b>");
  await page.portray("timeline");
  const [post] = (await school.teacher.get("/posts")).items;
  expect(post.imageKeys).toHaveLength(3);
  expect(
    (await sharp(await school.teacher.get(`/media/${post.imageKeys[0]}`)).metadata()).width,
  ).toBe(1600);

  await school.teacher.post(`/posts/${post.id}/comments`, { text: "Bagus sekali" });
  await page.button("New comment: Ratna Kusumawati").click();
  await page.field("Write a comment").fill("Makasih");
  await page.button("Send").click();
  await page.button("Edit comment").click();
  await page.field("Comment").fill("Terima kasih, Bu");
  await page.button("Save").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await page.sees("Terima kasih, Bu");
  await page.portray("post");
  await expect
    .poll(async () => (await school.student.get(`/posts/${post.id}`)).hasUnreadComments)
    .toBe(false);

  await page.button("Edit post").click();
  await page.field("Text").fill("Lukisan cat air");
  await page.button("Save").click();
  await page.button("Delete post").click();
  await page.button("Delete").click();
  await page.sees("No posts yet – share the first");
});

test("the third report hides a post, and an admin removes a comment and restores it", async () => {
  await deleteAllPosts();
  const { id } = await school.student.post("/posts", POST);
  await school.otherStudent.post(`/posts/${id}/comments`, { text: "Komentar kasar" });
  for (const person of [school.teacher, school.staff])
    await person.post(`/posts/${id}/reports`, { reason: "Kasar" });
  const page = await visit(school, { as: school.admin, path: "/social" });
  await page.button("Report post").click();
  await page.field("Reason").fill("Komentarnya mengejek");
  await page.button("Report").click();
  await page.sees("No posts yet – share the first");

  await page.button("Menu").click();
  await page.link("Moderation").click();
  await page.sees(/Teguh Wibisono: Komentarnya mengejek/);
  await page.portray("moderation");
  await page.button(POST.text).click();
  await page.button("Delete comment").click();
  await page.button("Delete").click();
  await page.sees("No comments yet");
  await page.button("Back").click();
  await page.button("Restore").click();
  await page.sees("No reports are waiting");
  expect(await school.staff.get(`/posts/${id}`)).toMatchObject({ hidden: false, commentCount: 0 });
});
