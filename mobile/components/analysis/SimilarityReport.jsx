import { useTranslation } from "react-i18next";
import { MIN_PAPERS } from "../../../rules/analysis/hints.js";
import { MIN_QUESTIONS } from "../../../rules/analysis/similarity.js";
import { Detail, Empty, ListRow, Notice } from "../kit";
import { fixed } from "./figures";

// The model is not exact enough for smaller chances to mean anything more.
const ODDS = [10_000, 1000, 100, 20];

const oddsOf = (chance) => ODDS.find((odds) => chance < 1 / odds);

export function SimilarityReport({ similarity: { status, pairs, pairCount, listedCount } }) {
  const { t } = useTranslation();
  if (status !== "checked") {
    const limits = { papers: MIN_PAPERS, questions: MIN_QUESTIONS };
    return <Empty message={t(`analysis.similarity.${status}`, limits)} />;
  }
  return (
    <>
      {pairs.length ? (
        <Notice tone="warn" message={t("analysis.similarity.caution")} />
      ) : (
        <Empty message={t("analysis.similarity.none")} hint={t("analysis.similarity.noneHint")} />
      )}
      {pairs.map(({ students, sharedWrong, expected, adjustedChance, identical, compared }) => (
        <ListRow
          key={students.map(({ studentId }) => studentId).join()}
          heading={students
            .map(({ name, className }) => (className ? `${name} (${className})` : name))
            .join(" & ")}
          detail={[
            t("analysis.similarity.wrong", {
              number: sharedWrong.length,
              numbers: sharedWrong.join(", "),
            }),
            t("analysis.similarity.identical", {
              identical,
              compared,
              expected: fixed(expected, 0),
            }),
            t("analysis.similarity.chance", { odds: oddsOf(adjustedChance) }),
          ]}
        />
      ))}
      {listedCount > pairs.length && (
        <Detail>
          {t("analysis.similarity.more", { shown: pairs.length, total: listedCount })}
        </Detail>
      )}
      <Detail>{t("analysis.similarity.method", { pairs: pairCount })}</Detail>
    </>
  );
}
