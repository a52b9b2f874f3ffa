const PLAIN = "0123456789+-=()n";
const FORMS = { "^": "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿ", _: "₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₙ" };

/** Characters that TeX would take for commands, made plain. */
export const escapedForTex = (text) =>
  text.replace(
    /[\\{}%#&$_^~]/g,
    (sign) => ({ "\\": "\\backslash ", "^": "\\wedge ", "~": "\\sim " })[sign] ?? `\\${sign}`,
  );

/** Raised (`^`) or lowered (`_`) text, as characters such as ² where they exist, else as a formula. */
export function asScript(text, sign) {
  const script = text.trim().replace(/[−–]/g, "-");
  // Teachers type a degree as a raised letter o.
  if (sign === "^" && script === "o") return text.replace("o", "°");
  if (/^(st|nd|rd|th|°|)$/.test(script)) return text;
  const forms = [...script].map((character) => FORMS[sign][PLAIN.indexOf(character)]);
  const written = forms.every(Boolean)
    ? forms.join("")
    : `\\({}${sign}{${escapedForTex(script)}}\\)`;
  return text.replace(text.trim(), () => written);
}

/** x² as x^{2}, since the formula font has no such characters. */
export const withScriptsAsTex = (tex) =>
  Object.entries(FORMS).reduce(
    (result, [sign, forms]) =>
      result.replace(
        new RegExp(`[${forms}]+`, "g"),
        (run) => `${sign}{${[...run].map((form) => PLAIN[forms.indexOf(form)]).join("")}}`,
      ),
    tex,
  );
