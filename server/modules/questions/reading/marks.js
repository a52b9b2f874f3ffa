// Pictures and losses travel inside the text, between two private characters, so that whichever
// question a reader gives the text to also gets them.
const MARK = /\uE000(\w+):(\w+)\uE001/g;

export const pictureMark = (index) => `\uE000picture:${index}\uE001`;

/** `code` names one of problems.js. */
export const problemMark = (code) => `\uE000problem:${code}\uE001`;

const SPACES = /[\u00A0\u2000-\u200A\u202F\u3000]/g;
// eslint-disable-next-line no-control-regex -- these are what it removes
const INVISIBLE = /[\0-\x08\x0E-\x1F\u00AD\u200B\u2060\uFEFF\uE000\uE001]/g;

/** Text from a file, with ordinary spaces, and with nothing that could pass for a mark. */
export const cleaned = (text) =>
  text
    // Latin accents only: normalising would also reorder the vowel marks of a verse.
    .replace(/[a-z][\u0300-\u036F]{1,3}/gi, (letter) => letter.normalize("NFC"))
    .replace(/[\uFF01-\uFF5E]/g, (fullWidth) => fullWidth.normalize("NFKC"))
    .replace(INVISIBLE, "")
    .replace(SPACES, " ")
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, "\n");

/** Takes the marks out: `{ text, pictures, problems }`. */
export function unmarked(marked) {
  const found = { picture: [], problem: [] };
  const lines = marked.split("\n").flatMap((line) => {
    const rest = line.replace(MARK, (_, kind, value) => {
      found[kind].push(value);
      return "";
    });
    return rest !== line && !rest.trim() ? [] : [rest];
  });
  return {
    text: lines.join("\n").trim(),
    pictures: found.picture.map(Number),
    problems: found.problem,
  };
}

/** Gathers a file's pictures. `add({ bytes, crop? })` gives the mark that stands for one. */
export function pictureShelf() {
  const pictures = [];
  return { pictures, add: (picture) => pictureMark(pictures.push(picture) - 1) };
}
