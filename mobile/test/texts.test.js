import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { TEXTS, translator } from "../locales";

const leavesOf = (node, key) =>
  Array.isArray(node)
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) =>
        leavesOf(child, key ? `${key}.${name}` : name),
      );

const placeholdersOf = (text) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();

test("every text has both languages, with the same placeholders", () => {
  const faulty = leavesOf(TEXTS).filter(
    ([, pair]) =>
      pair.length !== 2 ||
      !pair.every(Boolean) ||
      placeholdersOf(pair[0]) !== placeholdersOf(pair[1]),
  );
  expect(faulty).toEqual([]);
});

test("every key that the code spells out has a text", () => {
  const sources = ["app", "components", "constants", "hooks", "services", "stores"].flatMap(
    (name) => {
      const folder = path.join(__dirname, "..", name);
      return readdirSync(folder, { recursive: true })
        .filter((file) => /\.jsx?$/.test(file))
        .map((file) => readFileSync(path.join(folder, file), "utf8"));
    },
  );
  const keys = sources.flatMap((source) =>
    [...source.matchAll(/\bt\(\s*"([\w.]+)"/g)].map(([, key]) => key),
  );
  expect(keys.length).toBeGreaterThan(0);
  expect(keys.filter((key) => !translator.exists(key, { count: 2 }))).toEqual([]);
});
