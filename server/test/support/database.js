import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

const { TEST_DATABASE_URL } = process.env;

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty store: a new folder and, with TEST_DATABASE_URL, a new PostgreSQL database. */
export async function emptyStore() {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), "school-")) };
  const name = `school_${randomUUID().replaceAll("-", "")}`;
  if (TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = new URL(`/${name}`, TEST_DATABASE_URL).href;
  }
  async function remove() {
    if (TEST_DATABASE_URL) await administer(`drop database ${name} with (force)`);
    await rm(env.DATA_DIR, { recursive: true });
  }
  return { env, remove };
}
