import { read } from "./client";

/** It holds the keys, so it stays off the device. */
export const analysisOf = (examId, classId, options) =>
  read(
    `/exams/${examId}/analysis`,
    { classId: classId ?? undefined },
    { secret: true, ...options },
  );
