import { sql } from "kysely";
import { z } from "zod";
import { text } from "../../../rules/inputs/fields.js";

const position = z.array(z.union([text(500, 0), z.number()])).max(4);

const cursor = z
  .base64url()
  .max(2000)
  .transform((encoded) => {
    try {
      return JSON.parse(Buffer.from(encoded, "base64url").toString());
    } catch {
      return encoded;
    }
  })
  .pipe(position);

/** The query string of a list. Extend it with the list's own filters. */
export const pageQuery = z.object({
  cursor: cursor.optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  search: text(100, 0).optional(),
});

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const wholeList = (items) => ({ items, nextCursor: null });

/**
 * Reads one page by keyset, so a late page costs what the first does.
 * `columns` must be selected, never null, and together unique: end them with an id.
 */
export async function readPage(query, { cursor: after, limit }, columns, direction = "asc") {
  let ordered = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (after?.length === columns.length) {
    const row = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
    ordered = ordered.where(row, direction === "asc" ? ">" : "<", sql`(${sql.join(after)})`);
  }
  const rows = await ordered.limit(limit + 1).execute();
  if (rows.length <= limit) return wholeList(rows);
  const last = columns.map((column) => rows[limit - 1][column.split(".").at(-1)]);
  return {
    items: rows.slice(0, limit),
    nextCursor: Buffer.from(JSON.stringify(last)).toString("base64url"),
  };
}
