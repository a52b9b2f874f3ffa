import { LRUCache } from "lru-cache";

class Slot {
  constructor(index) {
    this.index = index;
  }
}

const isNested = (value) => typeof value === "object" && value !== null;

function valuesIn(input, values = []) {
  if (isNested(input)) for (const part of Object.values(input)) valuesIn(part, values);
  else values.push(input);
  return values;
}

function slotted(input, counter = { next: 0 }) {
  if (!isNested(input)) return new Slot(counter.next++);
  const parts = Object.entries(input).map(([name, part]) => [name, slotted(part, counter)]);
  return Array.isArray(input) ? parts.map(([, part]) => part) : Object.fromEntries(parts);
}

/**
 * For queries that every student runs, where building the SQL costs more than running it. Makes
 * `run(db, ...inputs)`, which gives the rows, and calls `build(db, ...inputs)` only once for each
 * count of values. So `build` may place its inputs' values, but never look at them, and inputs
 * with as many values must have the same shape.
 */
export function prepared(build) {
  const templates = new LRUCache({
    maxSize: 20_000,
    sizeCalculation: ({ parameters }) => parameters.length + 1,
  });
  return async (db, ...inputs) => {
    const values = valuesIn(inputs);
    const key = `${db.getExecutor().adapter.constructor.name}:${values.length}`;
    let template = templates.get(key);
    if (!template) templates.set(key, (template = build(db, ...slotted(inputs)).compile()));
    const parameters = template.parameters.map((value) =>
      value instanceof Slot ? values[value.index] : value,
    );
    return (await db.executeQuery({ ...template, parameters })).rows;
  };
}
