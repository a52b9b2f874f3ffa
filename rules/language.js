/** Every text is written as a pair in this order, so that neither language can be left out. */
export const LANGUAGES = ["id", "en"];

export const DEFAULT_LANGUAGE = "id";

/** Picks one language from an [Indonesian, English] pair and fills its {{placeholders}}. */
export function say(pair, language, values = {}) {
  const fill = (_, name) =>
    Array.isArray(values[name]) ? say(values[name], language) : String(values[name]);
  return pair[LANGUAGES.indexOf(language)].replace(/\{\{(\w+)\}\}/g, fill);
}
