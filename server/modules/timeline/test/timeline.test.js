import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { DAY } from "../../../../rules/schoolTime.js";
import { insertAll } from "../../../platform/database/queries.js";
import { plainImage } from "../../../test/support/client.js";
import { openSchool } from "../../../test/support/school.js";
import { addPeople } from "../../accounts/index.js";
import { dropUnpostedImages } from "../images.js";
import { erase, exportFor } from "../personalData.js";
import { addManyPosts, POST } from "./support.js";

let school;
beforeAll(async () => {
  school = await openSchool();
});
afterAll(() => school.close());

const statusOf = async (person, path) => (await person.send("GET", path)).status;
const feedIds = async (person, query = "") =>
  (await person.get(`/posts?${query}`)).items.map(({ id }) => id);
const report = (post, ...people) =>
  Promise.all(
    people.map((person) => person.post(`/posts/${post.id}/reports`, { reason: "Kasar" })),
  );

async function postWithImage(author) {
  const { key } = await author.upload("post");
  return author.post("/posts", { category: "creativity", imageKeys: [key] });
}

/** Signed-in students, made without the cost of hashing a passcode each. */
async function crowdOf(count) {
  const people = Array.from({ length: count }, () => ({
    name: "Siswa",
    role: "student",
    passcodeHash: "-",
  }));
  const sessions = (await addPeople(school.db, people, 0)).map(({ id }) => ({
    id: randomUUID(),
    profileId: id,
    deviceId: "phone",
    generation: 0,
    expiresAt: school.clock.now() + DAY,
  }));
  await insertAll(school.db, "sessions", sessions);
  return sessions.map(({ id }) =>
    school.clientFor({ accessToken: school.platform.callers.issueToken(id, school.clock.now()) }),
  );
}

test.each([
  [{ text: "   " }, "text"],
  [{ text: "a".repeat(2001) }, "text"],
  [{ category: "gossip" }, "category"],
  [{ imageKeys: Array.from({ length: 5 }, () => randomUUID()) }, "imageKeys"],
  [{ imageKeys: [randomUUID()] }, "imageKeys"],
])("a bad post (%#) is refused by its field and stores nothing", async (change, field) => {
  const before = await feedIds(school.student);
  const { status, body } = await school.student.send("POST", "/posts", { ...POST, ...change });
  expect([status, body.field]).toEqual([400, field]);
  expect(await feedIds(school.student)).toEqual(before);
});

test("fifty likes at once count fifty, however often each is repeated", async () => {
  const post = await school.student.post("/posts", POST);
  const path = `/posts/${post.id}/like`;
  const crowd = await crowdOf(50);
  const watcher = await school.listen(school.teacher);
  expect(await watcher.emitWithAck("watch", "timeline")).toBe(true);

  await Promise.all([...crowd, ...crowd].map((person) => person.put(path)));
  expect(await crowd[0].get(`/posts/${post.id}`)).toMatchObject({ likeCount: 50, liked: true });
  await expect.poll(() => watcher.events.length).toBe(50);
  expect(watcher.events).toContainEqual(["post.liked", { postId: post.id, likeCount: 50 }]);

  const leavers = crowd.slice(0, 20);
  await Promise.all([...leavers, ...leavers].map((person) => person.delete(path)));
  expect(await crowd[0].get(`/posts/${post.id}`)).toMatchObject({ likeCount: 30, liked: false });
});

test("a post or comment that is sent again after a lost reply is stored once", async () => {
  const { key } = await school.student.upload("post");
  const body = { ...POST, imageKeys: [key], requestId: randomUUID() };
  const [first, second] = await Promise.all([1, 2].map(() => school.student.post("/posts", body)));
  expect(second.id).toBe(first.id);
  const comment = { text: "Hebat", requestId: randomUUID() };
  for (const person of [school.staff, school.staff, school.teacher])
    await person.post(`/posts/${first.id}/comments`, comment);
  expect((await school.student.get(`/posts/${first.id}`)).commentCount).toBe(2);
});

test("comments come oldest first, tell the post's author, and can be edited and removed", async () => {
  const { student, teacher, admin } = school;
  const post = await student.post("/posts", POST);
  const path = `/posts/${post.id}`;
  const socket = await school.listen(student);
  const comments = [];
  for (const text of ["satu", "dua", "tiga", "empat"])
    comments.push(await teacher.post(`${path}/comments`, { text }));
  await expect
    .poll(() => socket.events[0])
    .toEqual(["notice", { kind: "comment", title: teacher.name, href: path }]);
  expect(await feedIds(student, "unread=true")).toContain(post.id);
  expect((await teacher.get(path)).hasUnreadComments).toBe(false);
  await student.post(`${path}/read`);
  expect(await feedIds(student, "unread=true")).not.toContain(post.id);

  await teacher.put(`/comments/${comments[0].id}`, { text: "pertama" });
  await admin.delete(`/comments/${comments[1].id}`);
  const { items } = await student.get(`${path}/comments`);
  expect(items.map(({ text }) => text)).toEqual(["pertama", "tiga", "empat"]);
  expect((await student.get(path)).commentCount).toBe(3);
  expect((await teacher.send("POST", `${path}/comments`, { text: "a".repeat(501) })).status).toBe(
    400,
  );
});

test("three different people hide a post, and cannot hide it again once it is restored", async () => {
  const { student, teacher, staff, counselor, otherStudent, admin } = school;
  const post = await postWithImage(student);
  const paths = [`/posts/${post.id}`, `/posts/${post.id}/comments`, `/media/${post.imageKeys[0]}`];
  const statusesFor = (person) => Promise.all(paths.map((path) => statusOf(person, path)));
  await report(post, teacher, teacher, teacher, staff);
  expect(await statusesFor(otherStudent)).toEqual([200, 200, 200]);

  await report(post, counselor);
  expect(await statusesFor(otherStudent)).toEqual([404, 404, 404]);
  expect(await statusesFor(admin)).toEqual([200, 200, 200]);
  expect(await feedIds(teacher, `authorId=${student.id}`)).not.toContain(post.id);
  expect((await student.put(paths[0], { ...post, text: "Diubah" })).hidden).toBe(true);
  const [queued] = (await admin.get("/moderation/posts")).items;
  expect([queued.id, queued.reports.length]).toEqual([post.id, 3]);

  await admin.post(`${paths[0]}/restore`);
  await report(post, teacher, staff, counselor);
  expect(await feedIds(otherStudent)).toContain(post.id);
  expect((await admin.get("/moderation/posts")).items).toEqual([]);

  await student.put(paths[0], { ...post, text: "Diubah lagi" });
  await report(post, teacher, staff, counselor);
  expect(await feedIds(otherStudent)).not.toContain(post.id);
});

test("an image is its uploader's own, shrinks, loses its metadata and goes with its post", async () => {
  const { student, otherStudent } = school;
  const photo = await sharp(await plainImage(3200, 1600))
    .withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "6/1 12/1 0/1" } })
    .toBuffer();
  const { key } = await student.upload("post", photo);
  const body = { ...POST, imageKeys: [key] };
  expect(await statusOf(otherStudent, `/media/${key}`)).toBe(404);
  expect((await otherStudent.send("POST", "/posts", body)).status).toBe(400);

  const post = await student.post("/posts", body);
  const { width, exif } = await sharp(await otherStudent.get(`/media/${key}`)).metadata();
  expect([width, exif]).toEqual([1600, undefined]);
  expect((await student.send("POST", "/posts", body)).body.code).toBe("image_in_use");
  await student.delete(`/posts/${post.id}`);
  expect(await statusOf(student, `/media/${key}`)).toBe(404);
});

test("the feed's pages hold each post once, newest first", async () => {
  const author = await school.add("staff");
  await addManyPosts(school.db, [author], 25, school.clock.now());
  const times = [];
  let cursor = "";
  do {
    const page = await school.student.get(`/posts?authorId=${author.id}&limit=10${cursor}`);
    times.push(...page.items.map(({ createdAt }) => createdAt));
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  } while (cursor);
  expect(times).toEqual(Array.from({ length: 25 }, (_, index) => school.iso(-index * 1000)));
});

test("erasing a person removes what they wrote and corrects the counts", async () => {
  const leaver = await school.add("student");
  const own = await postWithImage(leaver);
  const path = `/posts/${(await school.teacher.post("/posts", POST)).id}`;
  for (const person of [leaver, leaver, school.staff]) {
    await person.put(`${path}/like`);
    await person.post(`${path}/comments`, { text: "Hebat" });
  }
  expect((await exportFor(school.db, leaver.id)).comments).toHaveLength(2);
  expect(await school.db.transaction().execute((trx) => erase(trx, leaver.id))).toEqual(
    own.imageKeys,
  );
  expect(await school.teacher.get(path)).toMatchObject({ likeCount: 1, commentCount: 1 });
  expect(Object.values(await exportFor(school.db, leaver.id)).flat()).toEqual([]);
});

test("an image that was never posted is deleted after a month", async () => {
  const post = await postWithImage(school.student);
  const { key } = await school.student.upload("post");
  school.clock.advance(31 * DAY);
  await dropUnpostedImages(school.platform, school.clock.now());
  expect(await statusOf(school.student, `/media/${key}`)).toBe(404);
  expect(await statusOf(school.student, `/media/${post.imageKeys[0]}`)).toBe(200);
});
