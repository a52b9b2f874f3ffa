import { createInstance } from "i18next";
import moment from "moment";
import "moment/locale/id";
import { initReactI18next } from "react-i18next";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../../rules/language.js";

// Each file in texts/ is one area, and each of its leaves is an [Indonesian, English] pair.
const files = require.context("./texts", false, /\.js$/);
export const TEXTS = Object.fromEntries(
  files.keys().map((name) => [name.match(/(\w+)\.js$/)[1], files(name).default]),
);

const inLanguage = (node, index) =>
  Array.isArray(node)
    ? node[index]
    : Object.fromEntries(
        Object.entries(node).map(([key, child]) => [key, inLanguage(child, index)]),
      );

export const translator = createInstance();
translator.on("languageChanged", (language) => {
  moment.locale(language);
  globalThis.document?.documentElement?.setAttribute("lang", language);
});
translator.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(
    LANGUAGES.map((language, index) => [language, { translation: inLanguage(TEXTS, index) }]),
  ),
  interpolation: { escapeValue: false },
  initAsync: false,
});
