import { rooms } from "../../platform/realtime.js";

/** Call after the commit, with slots or lessons as they were and as they are. */
export const announceTimetable = (realtime, changed) =>
  realtime.emit(
    changed.flatMap(({ classId, teacherId, substituteId }) => [
      rooms.classGroup(classId),
      ...[teacherId, substituteId].filter(Boolean).map(rooms.person),
    ]),
    "timetable.changed",
    {},
  );
