import { useQuery } from "@tanstack/react-query";
import { useLayoutEffect, useMemo } from "react";
import { hasArabic, textsOf } from "../../../rules/richText.js";
import { carryFormulas } from "../../services/api/formulas";
import { loadTypesetting } from "./loadTypesetting";

const onceLoaded = (name, queryFn, enabled) => ({
  queryKey: ["typesetting", name],
  queryFn,
  enabled,
  retry: true,
  staleTime: "static",
  gcTime: Infinity,
  structuralSharing: false,
  meta: { secret: true },
});

const loadArabicFont = async () => (await loadTypesetting()).loadArabicFont();

/** Loads the code that draws formulas and Arabic, and the Arabic font if `texts` need it. */
export function useTypesetting(texts, enabled = true) {
  const { data } = useQuery(onceLoaded("code", loadTypesetting, enabled));
  const { data: arabicFont } = useQuery(onceLoaded("font", loadArabicFont, texts.some(hasArabic)));
  return { TypesetText: data?.TypesetText, arabicFont };
}

/** Gets all that an attempt's questions need at its start, so that later ones show with no connection. */
export function usePaperTypesetting({ questions, formulas }) {
  useLayoutEffect(() => carryFormulas(formulas), [formulas]);
  const arabic = useMemo(() => questions.flatMap(textsOf).filter(hasArabic), [questions]);
  useTypesetting(arabic, Boolean(formulas) || arabic.length > 0);
}
