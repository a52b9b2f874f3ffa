function shuffled(items, randomBelow) {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last -= 1) {
    const other = randomBelow(last + 1);
    [result[last], result[other]] = [result[other], result[last]];
  }
  return result;
}

/** Neighbouring questions on one passage travel together, in the teacher's order. */
function passageGroups(questions) {
  const groups = [];
  for (const question of questions) {
    const group = groups.at(-1);
    if (question.passage && group?.[0].passage === question.passage) group.push(question);
    else groups.push([question]);
  }
  return groups;
}

function shuffledOptions(question, randomBelow) {
  const indexes = question.options.map((_, index) => index);
  const isPinned = (index) => question.pinnedOptions.includes(index);
  const free = shuffled(
    indexes.filter((index) => !isPinned(index)),
    randomBelow,
  );
  return indexes.map((index) => (isPinned(index) ? index : free.pop()));
}

/**
 * One student's paper. `optionOrders[n]` belongs to `questionOrder[n]`, and lists the teacher's
 * option indexes in the order shown. `randomBelow(n)` gives a whole number from 0 to n − 1.
 */
export function dealPaper(exam, questions, randomBelow) {
  const ordered = exam.shuffleQuestions
    ? shuffled(passageGroups(questions), randomBelow).flat()
    : questions;
  return {
    questionOrder: ordered.map((question) => question.id),
    optionOrders: ordered.map((question) =>
      exam.shuffleOptions
        ? shuffledOptions(question, randomBelow)
        : question.options.map((_, index) => index),
    ),
  };
}
