// A backup is gzipped JSON, one record a line: a header, then `{ media, bytes }` and `{ table, rows }`
// records, then `{ end }`. It is written and read as a stream, and names no database's dialect.
import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { OperatorError } from "../../platform/operatorError.js";

export const FORMAT = "school-portal-backup";
export const VERSION = 1;

async function* linesOf(records) {
  for await (const record of records) yield `${JSON.stringify(record)}\n`;
}

/** The file appears under its name only once it is whole and on the disk. */
export async function writeArchive(file, records, signal) {
  const partial = `${file}.${process.pid}.partial`;
  try {
    // Most of the bytes are pictures, which no higher level would shrink.
    const gzip = createGzip({ level: 1 });
    await pipeline(
      linesOf(records),
      gzip,
      createWriteStream(partial, { mode: 0o600, flush: true }),
      { signal },
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function* recordsIn(file) {
  const source = createReadStream(file);
  const unzipped = source.pipe(createGunzip());
  source.on("error", (error) => unzipped.destroy(error));
  try {
    let rest = "";
    for await (const text of unzipped.setEncoding("utf8")) {
      const lines = text.split("\n");
      lines[0] = rest + lines[0];
      rest = lines.pop();
      for (const line of lines) yield JSON.parse(line);
    }
  } finally {
    source.destroy();
  }
}

/** Yields the header and every record after it, and throws unless the file is a whole backup. */
export async function* readArchive(file) {
  let last;
  try {
    for await (const record of recordsIn(file)) {
      if (!last && record?.format !== FORMAT) break;
      yield (last = record);
    }
  } catch (error) {
    if (error.syscall) throw error;
    last &&= {};
  }
  if (!last) throw new OperatorError(`${file} is not a school-portal backup.`);
  if (!last.end) throw new OperatorError(`${file} is damaged or cut short.`);
}
