import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { readConfig } from "../../../platform/config.js";
import { withExistingDatabase } from "../../../platform/storage.js";
import { runCommand } from "../../../test/support/commands.js";
import { ESSAY, publishExam, startExam } from "../../../test/support/exams.js";
import { openSchool, startServer } from "../../../test/support/school.js";
import { readArchive, writeArchive } from "../archive.js";
import { restoreBackup, writeBackup } from "../index.js";
import { contentsOf, scratchFolder, scratchStore } from "./support.js";

function backUp({ env }, file) {
  const config = readConfig("school", env);
  return withExistingDatabase(config, (db) => writeBackup(db, config, file, { now: 0 }));
}

const restore = (file, { env }, replace) => restoreBackup(file, env, { replace, now: 1 });

const mediaIn = ({ env }) =>
  readdirSync(path.join(env.DATA_DIR, "media"), { recursive: true })
    .filter((name) => name.length > 2)
    .sort()
    .map((name) => [name, readFileSync(path.join(env.DATA_DIR, "media", name), "base64")]);

async function stoppedSchool(name) {
  const school = await openSchool({ store: await scratchStore() });
  await school.admin.post("/subjects", { name });
  await school.close();
  return school.store;
}

test("a backup taken while pupils write restores whole, as of one instant", async () => {
  const school = await openSchool({ store: await scratchStore(), now: Date.now() });
  const exam = await publishExam(school, {
    classIds: [school.classA.id, school.classB.id],
    questions: [ESSAY],
  });
  const { file } = await scratchFolder();
  let isDone = false;
  async function work(pupil, rounds) {
    while (!isDone && pupil.seq < rounds) {
      const seq = pupil.seq + 1;
      const answers = [{ questionId: exam.questions[0].id, text: `Versi ${seq}`, seq }];
      await pupil.put(`/attempts/${pupil.attempt.id}/answers`, { answers });
      await school.admin.post("/subjects", { name: `${pupil.name} ${seq}` });
      // Each new avatar deletes the one before.
      if (seq <= 100)
        await pupil.put("/me/avatar", { avatarUrl: (await pupil.upload("avatar")).url });
      pupil.seq = seq;
    }
  }
  const pupils = [school.student, school.otherStudent];
  for (const pupil of pupils)
    await work(Object.assign(pupil, { attempt: await startExam(pupil, exam), seq: 0 }), 2);
  const load = Promise.all(pupils.map((pupil) => work(pupil, 1000)));
  const backup = await runCommand(school.store.env, "backup", file);
  isDone = true;
  await load;
  expect(backup).toMatchObject({ code: 0, stdout: expect.stringContaining("Backed up") });
  expect((await school.admin.get("/backups")).lastSuccess.file).toBe(file);
  await school.close();

  const store = await scratchStore();
  expect(await runCommand(store.env, "restore", file)).toMatchObject({ code: 0 });
  const restored = await startServer({ store, now: school.clock.now() });
  const subjects = await restored.db.selectFrom("subjects").select("name").execute();
  const logged = await restored.db
    .selectFrom("auditLog")
    .select("id")
    .where("action", "=", "subject.created")
    .execute();
  expect(logged).toHaveLength(subjects.length);
  for (const pupil of pupils) {
    const again = await restored.signIn(pupil, pupil.deviceId);
    const [{ seq, text }] = (await again.get(`/attempts/${pupil.attempt.id}`)).answers;
    expect([seq >= 2, text]).toEqual([true, `Versi ${seq}`]);
    expect([seq, seq - 1]).toContain(
      subjects.filter(({ name }) => name.startsWith(pupil.name)).length,
    );
    expect((await again.send("GET", again.avatarUrl.replace("/api", ""))).status).toBe(200);
  }
  await restored.close();
});

test("every table and picture survives a move to SQLite, and from there to the database under test", async () => {
  const demo = await startServer({ mode: "demo", store: await scratchStore() });
  await demo.close();
  const [contents, media] = [await contentsOf(demo.store), mediaIn(demo.store)];
  expect(contents.curhatThreads.length * media.length).toBeGreaterThan(0);
  let from = demo.store;
  for (const to of [await scratchFolder(), await scratchStore()]) {
    const { file } = await scratchFolder();
    await backUp(from, file);
    await restore(file, to);
    expect(await contentsOf(to)).toEqual(contents);
    expect(mediaIn(to)).toEqual(media);
    from = to;
  }
  await expect(startServer({ store: from })).rejects.toThrow(/holds the data of the demo/);
});

test("a restore replaces a school only when told to, never under a running server, and keeps the old one", async () => {
  const { file } = await scratchFolder();
  const [source, target] = [await stoppedSchool("Dari cadangan"), await stoppedSchool("Yang ada")];
  await backUp(source, file);
  const before = await contentsOf(target);
  await expect(restore(file, target)).rejects.toThrow(/already a school here/);
  const running = await startServer({ store: target });
  expect(await runCommand(target.env, "restore", file, "--replace")).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Stop it"),
  });
  await running.close();
  expect(await contentsOf(target)).toEqual(before);

  const { replacedFile } = await restore(file, target, true);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
  await restoreBackup(replacedFile, target.env, { replace: true, now: 2 });
  expect(await contentsOf(target)).toEqual(before);
});

test("a file that is damaged, foreign or newer changes nothing, and an older one is brought up to date", async () => {
  const { file } = await scratchFolder();
  const store = await stoppedSchool("IPA");
  await backUp(store, file);
  const [before, bytes, records] = [await contentsOf(store), readFileSync(file), []];
  for await (const record of readArchive(file)) records.push(record);
  const [header, ...rest] = records;

  for (const [write, cause] of [
    [() => writeFileSync(file, bytes.subarray(0, -4)), /damaged or cut short/],
    [() => writeArchive(file, records.slice(0, -1)), /damaged or cut short/],
    [
      () =>
        writeArchive(file, [
          { ...header, migrations: [...header.migrations, "9999-later"] },
          ...rest,
        ]),
      /newer school-portal/,
    ],
    [
      () =>
        writeArchive(
          file,
          records.filter(({ table }) => table !== "accounts"),
        ),
      /accounts|foreign key/,
    ],
    [() => writeFileSync(file, "Nama,NISN"), /not a school-portal backup/],
  ]) {
    await write();
    await expect(restore(file, store, true)).rejects.toThrow(cause);
    expect(await contentsOf(store)).toEqual(before);
  }
  await expect(backUp(store, file)).rejects.toThrow(/not a school-portal backup/);

  await writeArchive(file, [
    { ...header, migrations: header.migrations.filter((name) => name !== "0040-passkeys") },
    ...rest,
  ]);
  await restore(file, store, true);
  expect(await contentsOf(store)).toEqual(before);
});
