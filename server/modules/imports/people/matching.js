import { personKeyOf } from "../names.js";
import { RowProblem } from "../problems.js";

export const numberFieldOf = ({ role }) =>
  role === "student" ? "studentNumber" : "employeeNumber";

const isStudent = ({ role }) => role === "student";
const isSameName = (a, b) => personKeyOf(a.name) === personKeyOf(b.name);

/** Makes `holderOf(name)`: who among `profiles` signs in with that number or email address. */
export function signInNames(profiles) {
  const holders = new Map();
  for (const profile of profiles) {
    for (const name of [profile.studentNumber, profile.employeeNumber, profile.email])
      if (name) holders.set(name, profile);
  }
  return (name) => holders.get(name);
}

/** The registered person that a row is about, if any. */
export function findRegistered(person, holderOf) {
  const isAlike = (profile) => profile && isStudent(profile) === isStudent(person);
  const byNumber = holderOf(person.number);
  const byEmail = holderOf(person.email);
  const match =
    byNumber ??
    [holderOf(person.earlierNumber), byEmail].find(
      (profile) => isAlike(profile) && isSameName(profile, person),
    ) ??
    // Siblings share a parent's address, so for a pupil it alone proves nothing.
    (!person.number && !isStudent(person) ? byEmail : undefined);
  if (!match) return undefined;
  if (!isAlike(match))
    throw new RowProblem("someoneElse", { value: person.number ?? person.email, name: match.name });
  if (!match.active) throw new RowProblem("deactivated", match);
  return match;
}

/**
 * Makes `namesakeOf(person)`: a registered person of the same name and class whom no row accounts
 * for. That is most likely the same person under another number, who must not be added twice.
 */
export function namesakes(profiles, matchedIds) {
  const keyOf = (person) => `${isStudent(person)} ${person.classId} ${personKeyOf(person.name)}`;
  const unmatched = profiles.filter(({ id, active }) => active && !matchedIds.has(id));
  const byKey = new Map(unmatched.map((profile) => [keyOf(profile), profile]));
  return (person) => byKey.get(keyOf(person));
}
