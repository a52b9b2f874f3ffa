import { z } from "zod";
import { IMPORT_MAX_BYTES } from "../../../rules/importLimits.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { readImportUpload } from "../../platform/files/index.js";
import { checked } from "../../platform/http/routes.js";
import { authoredQuestion } from "../exams/index.js";
import { readQuestionsIn } from "./reading/index.js";

const pastedText = z.object({ text: z.string() });
const pictureIndex = z.number().nullable();

const preview = z.object({
  items: z.array(
    z.object({
      number: z.number(),
      isReady: z.boolean(),
      problems: z.array(z.string()),
      question: authoredQuestion
        .omit({
          id: true,
          examId: true,
          order: true,
          voided: true,
          imageUrl: true,
          optionImageUrls: true,
        })
        .extend({ picture: pictureIndex, optionPictures: z.array(pictureIndex) }),
    }),
  ),
  pictures: z
    .array(z.string())
    .describe("JPEGs in base64, to upload for the questions that are taken"),
  problems: z.array(z.object({ number: z.number(), message: z.string() })),
  skipped: z.array(z.string()),
  skippedPictures: z.number(),
});

export function importRoutes(route) {
  route(
    "POST /question-imports",
    {
      summary:
        "Read questions from a multipart `file`, or from pasted `text` in JSON. Stores nothing",
      allow: TEACHING_ROLES,
      bodyLimit: IMPORT_MAX_BYTES,
      reply: preview,
    },
    async (request) => {
      const bytes = request.isMultipart()
        ? (await readImportUpload(request)).bytes
        : Buffer.from(checked(pastedText, request.body ?? {}).text);
      const reading = await readQuestionsIn(bytes, request.language);
      return {
        ...reading,
        pictures: reading.pictures.map((picture) => picture.toString("base64")),
      };
    },
  );
}
