import { classKeyOf, readClassName } from "../../../rules/classNames.js";
import { common, defineRefusals } from "../../platform/refusals.js";

const refuse = defineRefusals({
  classesChanged: [
    409,
    "Daftar kelas telah berubah, atau kenaikan kelas sudah dilakukan. Buka lagi halaman ini",
    "The classes have changed, or the promotion is already done. Open this page again",
  ],
  classNeedsGrade: [
    400,
    "Awali nama kelas baru {{name}} dengan tingkatnya: 7, 8 atau 9",
    "Begin the name of the new class {{name}} with its grade: 7, 8 or 9",
    "classes",
  ],
});

/** Next year has every one of this year's class names, and any other that someone is sent to. */
function nextYearsClasses(classes) {
  const blank = ({ name, year, homeroomTeacherId = null }) => ({
    name,
    year,
    homeroomTeacherId,
    pupils: [],
  });
  const all = classes.map(blank);
  function named(name) {
    const known =
      all.find((next) => next.name === name) ??
      all.find((next) => classKeyOf(next.name) === classKeyOf(name));
    if (known) return known;
    const year = readClassName(name)?.year;
    if (!year) throw refuse.classNeedsGrade({ name });
    all.push(blank({ name, year }));
    return all.at(-1);
  }
  return { all, named };
}

/**
 * Where each pupil goes: `{ classes: [{ name, year, homeroomTeacherId, pupils }], graduates, leavers }`.
 * `wanted` must name every current class once, so a promotion that is sent twice runs once.
 */
export function planPromotion({ classes, pupils }, wanted) {
  const targets = new Map(wanted.classes.map(({ classId, to }) => [classId, to]));
  if (wanted.classes.length !== classes.length || !classes.every(({ id }) => targets.has(id)))
    throw refuse.classesChanged();
  const exceptions = new Map(wanted.pupils.map((exception) => [exception.studentId, exception]));
  if (pupils.filter(({ id }) => exceptions.has(id)).length !== wanted.pupils.length)
    throw common.unknownReference({ field: "pupils" });

  const { all, named } = nextYearsClasses(classes);
  const plan = { classes: all, graduates: [], leavers: [] };
  for (const pupil of pupils) {
    const { outcome, to } = exceptions.get(pupil.id) ?? {};
    const target = { repeats: pupil.className, moves: to }[outcome] ?? targets.get(pupil.classId);
    if (outcome === "leaves") plan.leavers.push(pupil);
    else if (target) named(target).pupils.push(pupil);
    else plan.graduates.push(pupil);
  }
  return plan;
}
