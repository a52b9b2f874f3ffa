import { readFile } from "node:fs/promises";
import { z } from "zod";
import { mediaUrlOf } from "../../../rules/media.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { inWorker } from "../../platform/files/index.js";
import { sendDownload, XLSX_TYPE } from "../../platform/http/downloads.js";
import { FILE } from "../../platform/http/routes.js";
import { mediaFileOf } from "../../platform/media/store.js";
import { AUTHORS, examForStaff, readQuestions } from "../exams/index.js";
import { TEMPLATE_QUESTIONS } from "./writing/template.js";

const TEMPLATE_BLANK_ROWS = 47;

const writer =
  (file, name) =>
  async (...inputs) =>
    Buffer.from(await inWorker(new URL(`writing/${file}`, import.meta.url), name, ...inputs));

const FORMATS = {
  xlsx: { contentType: XLSX_TYPE, write: writer("workbook.js", "workbookOf") },
  gift: { contentType: "text/plain; charset=utf-8", write: writer("gift.js", "giftOf") },
};

async function picturesOf({ db, config }, examId) {
  const rows = await db
    .selectFrom("examImages")
    .innerJoin("media", "media.id", "mediaId")
    .select(["id", "width", "height"])
    .where("examId", "=", examId)
    .execute();
  const pictures = new Map();
  for (const { id, ...size } of rows)
    pictures.set(mediaUrlOf(id), { ...size, bytes: await readFile(mediaFileOf(config, id)) });
  return pictures;
}

export function exportRoutes(route, platform) {
  const { db } = platform;

  route(
    "GET /exams/:id/questions/export",
    {
      summary: "An exam's questions and keys as an XLSX or GIFT file, which the import reads back",
      allow: TEACHING_ROLES,
      query: z.object({ format: z.enum(Object.keys(FORMATS)).default("xlsx") }),
      reply: FILE,
    },
    async (request, reply) => {
      const { caller, params, query, language } = request;
      const exam = await examForStaff(db, caller, params.id, AUTHORS);
      const { contentType, write } = FORMATS[query.format];
      const bytes = await write(
        await readQuestions(db, exam.id),
        await picturesOf(platform, exam.id),
        language,
      );
      const details = { title: exam.title, format: query.format };
      await audit(db, request, { action: "questions.exported", examId: exam.id, details });
      return sendDownload(reply, { fileName: `${exam.title}.${query.format}`, contentType, bytes });
    },
  );

  route(
    "GET /question-imports/template",
    { summary: "A spreadsheet to fill with questions", allow: TEACHING_ROLES, reply: FILE },
    async ({ language }, reply) =>
      sendDownload(reply, {
        fileName: "templat-soal.xlsx",
        contentType: XLSX_TYPE,
        bytes: await FORMATS.xlsx.write(
          TEMPLATE_QUESTIONS,
          new Map(),
          language,
          TEMPLATE_BLANK_ROWS,
        ),
      }),
  );
}
