import { classKeyOf, readClassName } from "../../../../rules/classNames.js";
import { classInput } from "../../../../rules/inputs/school.js";
import { signInNameOf } from "../../../../rules/loginCards.js";
import { classFinder } from "../classFinder.js";
import { eachRow, remark, RowProblem } from "../problems.js";
import { findRegistered, namesakes, numberFieldOf, signInNames } from "./matching.js";

const COMPARED = ["name", "studentNumber", "employeeNumber", "email", "className"];
const NOBODY = {
  studentNumber: null,
  employeeNumber: null,
  email: null,
  classId: null,
  className: null,
};

/** Makes `placeIn(typed)`. A class that the school lacks has its key for an id, until it is stored. */
function classPlacer(classes) {
  const find = classFinder(classes);
  const added = new Map();
  return (typed) => {
    if (!typed) return {};
    const key = classKeyOf(typed);
    const known = find(typed) ?? added.get(key);
    if (known) return { classId: known.id, className: known.name };
    const { data } = classInput.safeParse(readClassName(typed));
    if (!data) throw new RowProblem("classWithoutGrade", { value: typed });
    added.set(key, { id: key, ...data });
    return { classId: key, className: data.name };
  };
}

/** Makes `settle(row)`, which gives a row's outcome. Rows are settled in order, and the first claim stands. */
function settler({ classes }, holderOf, namesakeOf) {
  const placeIn = classPlacer(classes);
  const claims = new Map();

  function requireUnclaimed(key, value) {
    const first = claims.get(key);
    if (first)
      throw new RowProblem("repeated", {
        value,
        row: first.sheet ? `${first.row} (${first.sheet})` : first.row,
      });
  }

  return function settle(row) {
    const { person, before } = row;
    const { name, role, number, email, typedEmail } = person;
    requireUnclaimed(number ?? email, number ?? email);
    requireUnclaimed(before?.id, name);
    if (role === "admin" && !before) throw new RowProblem("adminRole");
    const isEmailFree =
      email && !claims.has(email) && [undefined, before].includes(holderOf(email));
    if (!number && !isEmailFree) throw new RowProblem("emailTaken", { value: email });

    // A blank cell leaves what is stored.
    const after = {
      ...(before ?? { ...NOBODY, role }),
      name,
      ...(number && { [numberFieldOf(person)]: number }),
      ...(isEmailFree && { email }),
      ...placeIn(person.className),
    };
    const namesake = !before && namesakeOf(after);
    if (namesake) throw new RowProblem("namesake", { name, value: signInNameOf(namesake) });
    for (const key of [number, isEmailFree && email, before?.id]) if (key) claims.set(key, row);

    const changes = COMPARED.filter((field) => before && before[field] !== after[field]).map(
      (field) => ({ field, from: before[field], to: after[field] }),
    );
    return {
      after,
      changes,
      status: before ? (changes.length ? "changed" : "unchanged") : "added",
      role: after.role,
      detail: [signInNameOf(after), after.className].filter(Boolean).join(" · "),
      notes: [
        typedEmail && !isEmailFree && remark("emailLeftOut", { value: typedEmail }),
        after.role !== role && remark("roleKept"),
        after.role === "student" && !after.classId && remark("noClass"),
      ].filter(Boolean),
    };
  };
}

/**
 * Decides what each row of `readPeople` does to a school of these `profiles` and `classes`. A row gains
 * a `problem`, or a `status` with the person `before` and `after`. Nobody is ever removed.
 */
export function planPeople(fileRows, school) {
  const holderOf = signInNames(school.profiles);
  const matched = eachRow(fileRows, ({ person }) => ({ before: findRegistered(person, holderOf) }));
  const namesakeOf = namesakes(school.profiles, new Set(matched.map(({ before }) => before?.id)));
  const rows = eachRow(matched, settler(school, holderOf, namesakeOf));
  const knownIds = new Set(school.classes.map(({ id }) => id));
  const inNewClasses = rows.filter(({ after }) => after?.classId && !knownIds.has(after.classId));
  return { rows, newNames: [...new Set(inNewClasses.map(({ after }) => after.className))] };
}
