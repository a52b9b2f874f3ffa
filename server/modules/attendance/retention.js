import { DAY } from "../../../rules/schoolTime.js";
import { chunksOf } from "../../platform/database/queries.js";
import { deleteMedia } from "../../platform/media/store.js";
import { readAttendanceSettings } from "./calendar.js";
import { PHOTO_PURPOSE } from "./requests.js";

const TICKET_KEEP_MS = 2 * DAY;
const BATCH = 500;

/** Deletes spent tickets, and photos past their time unless they await review or are a reference. */
export async function dropExpired(platform, now) {
  const { db } = platform;
  await db
    .deleteFrom("attendanceTickets")
    .where("scannedAt", "<", now - TICKET_KEEP_MS)
    .execute();

  const { selfieKeepDays } = await readAttendanceSettings(db);
  const users = (table, column) => (media) =>
    media.selectFrom(table).select(column).whereRef(column, "=", "media.id");
  const unless = (needed) => (media) => media.not(media.exists(needed(media)));
  const expired = await db
    .selectFrom("media")
    .select("id")
    .where("purpose", "in", ["selfie", PHOTO_PURPOSE])
    .where("createdAt", "<", now - selfieKeepDays * DAY)
    .where(unless(users("attendanceFaces", "referenceKey")))
    .where(
      unless((media) =>
        users(
          "attendanceEvidence",
          "selfieKey",
        )(media).where((row) => row("review", "=", "flagged").or("faceCheckedAt", "is", null)),
      ),
    )
    .where(
      unless((media) =>
        users("attendanceRequests", "photoKey")(media).where("status", "=", "pending"),
      ),
    )
    .execute();
  for (const batch of chunksOf(expired, BATCH))
    await deleteMedia(
      platform,
      batch.map(({ id }) => id),
    );
}
