import { TEACHING_ROLES, teaches } from "../../../rules/roles.js";
import { authoredImageKeys } from "./questionStore.js";

/** A question's image is for its exam's authors, and for students once their attempt has started. */
export function questionImagePurpose(db) {
  const attemptedImageKeys = (studentId) =>
    db
      .selectFrom("examImages")
      .innerJoin("attempts", "attempts.examId", "examImages.examId")
      .select("mediaId")
      .where("studentId", "=", studentId);
  return {
    uploaders: TEACHING_ROLES,
    mayRead: (caller, media) =>
      (teaches(caller.role) ? authoredImageKeys(db, caller.id) : attemptedImageKeys(caller.id))
        .where("mediaId", "=", media.id)
        .executeTakeFirst(),
  };
}
