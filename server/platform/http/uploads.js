import { common } from "../refusals.js";

/** Reads a multipart request's one file, with the text fields sent before it. */
export async function readUpload(request, maxBytes) {
  if (!request.isMultipart()) throw common.badRequest();
  try {
    const part = await request.file({
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 10_000 },
    });
    const bytes = await part.toBuffer();
    // toBuffer misses a limit that is reached in the last chunk, and would give a cut file.
    if (part.file.truncated) throw common.tooLarge();
    const fields = Object.entries(part.fields).map(([name, field]) => [name, field.value]);
    return { bytes, fileName: part.filename, fields: Object.fromEntries(fields) };
  } catch (error) {
    if ((error.statusCode ?? error.status) === 413) throw common.tooLarge();
    throw common.invalidInput({
      field: "file",
      message: ["Berkas tidak terkirim utuh", "The file did not arrive whole"],
    });
  }
}
