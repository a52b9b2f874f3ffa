/** Each passcode takes a slow hash, so a school's cards are made a few at a time. */
export const CARDS_A_REQUEST = 20;

/** What a person types to sign in. */
export const signInNameOf = ({ role, email, studentNumber, employeeNumber }) =>
  role === "student" ? (studentNumber ?? email) : (email ?? employeeNumber);

const STATES_IN_SCOPE = {
  new: ["no_passcode"],
  unused: ["no_passcode", "unused"],
  all: ["no_passcode", "unused", "used"],
};

export const CARD_SCOPES = Object.keys(STATES_IN_SCOPE);

/** A group is a class's id, or one of these. */
export const EMPLOYEES = "employees";
export const CLASSLESS = "classless";

export const cardGroupOf = ({ role, classId }) =>
  role === "student" ? (classId ?? CLASSLESS) : EMPLOYEES;

/** Those of `people` who get a card, in the order of `groups`. */
export const cardHolders = (people, { groups, scope }) =>
  groups.flatMap((group) =>
    people.filter(
      (person) => cardGroupOf(person) === group && STATES_IN_SCOPE[scope].includes(person.signIn),
    ),
  );
