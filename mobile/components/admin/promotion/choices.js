import { nextClassName } from "../../../../rules/classNames.js";

/** A choice is one string, for a dropdown: an outcome, or "to:" and the name of a class. */
export const GRADUATES = "graduates";
export const toClass = (name) => `to:${name}`;

const classIn = (choice) => (choice.startsWith("to:") ? choice.slice(3) : null);

export function usualChoices(classes) {
  const choiceFor = (each) => {
    const name = nextClassName(each, classes);
    return [each.id, name ? toClass(name) : GRADUATES];
  };
  return { classes: Object.fromEntries(classes.map(choiceFor)), pupils: {} };
}

export const nextYearsNames = (classes) =>
  [...new Set(classes.flatMap((each) => [each.name, nextClassName(each, classes)]))]
    .filter(Boolean)
    .sort();

/** The request for these choices. A kept draft may name classes and pupils who have since gone. */
export function planOf(choices, classes, pupils) {
  const ofClasses = { ...usualChoices(classes).classes, ...choices.classes };
  return {
    classes: classes.map(({ id }) => ({ classId: id, to: classIn(ofClasses[id]) })),
    pupils: pupils
      .filter(({ id, classId }) => classId && choices.pupils[id])
      .map(({ id }) => {
        const to = classIn(choices.pupils[id]);
        return { studentId: id, outcome: to ? "moves" : choices.pupils[id], to };
      }),
  };
}
