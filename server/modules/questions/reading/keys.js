import { otherKind } from "./problems.js";
import { letterAt, letterIndex } from "./reading.js";

const LETTER =
  /^(?:(?:opsi|pilihan|pil|option|jawaban)[ _]?)?\(?([a-h])(?:[.)]?$|[.)]\s|\s+\(|\n)/i;
const POSITION = /^(?:(opsi|pilihan|option) ?)?([1-8])$/i;
const SEVERAL = /^[a-h1-5](?:(?: ?[,;&/+] ?| dan | and | )[a-h1-5])+$/i;

const sameWords = (a, b) => a.toLowerCase() === b.toLowerCase();

/** A key is a letter, an option's own words, or its position counted from 1. */
function meaningOf(key, options, countsOptions) {
  const worded = options.flatMap((option, index) => (sameWords(option, key) ? index : []));
  const letter = LETTER.exec(key)?.[1];
  if (letter && (key.length === 1 || !worded.length)) return { index: letterIndex(letter) };
  const [, isNamed, position] = POSITION.exec(key) ?? [];
  const counted = position <= options.length ? position - 1 : undefined;
  if (counted !== undefined && (isNamed || countsOptions)) return { index: counted };
  const candidates = new Set([...worded, counted ?? []].flat());
  if (candidates.size > 1) return { problem: { code: "keyAmbiguous", key } };
  if (!candidates.size && SEVERAL.test(key)) return { problem: otherKind("several") };
  return { index: [...candidates][0] };
}

/** `{ index }` of the correct option, or the `problem` with a draft's keys. */
export function keyOf({ keys, ticks = [], countsOptions }, options) {
  if (ticks.length > 1) return { problem: otherKind("several") };
  const written = [...ticks, ...keys];
  if (!written.length) return { problem: { code: "noKey" } };
  const meanings = written.map((key) => {
    const meaning = meaningOf(key, options, countsOptions);
    const isOutside = !meaning.problem && !(meaning.index < options.length);
    return isOutside ? { problem: { code: "keyOutside", key: key.slice(0, 60) } } : meaning;
  });
  const indexes = [...new Set(meanings.map(({ index }) => index))];
  const differing = () => ({
    problem: { code: "keysDiffer", keys: indexes.map(letterAt).join(", ") },
  });
  return (
    meanings.find(({ problem }) => problem) ?? (indexes.length > 1 ? differing() : meanings[0])
  );
}

export const isLetterKey = (key) => /^[a-e][.)]?$/i.test(key);
