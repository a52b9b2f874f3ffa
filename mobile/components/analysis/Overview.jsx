import { useTranslation } from "react-i18next";
import { MIN_PAPERS, reliabilityLevelOf } from "../../../rules/analysis/hints.js";
import { Body, Button, Detail, Details, Notice, Panel } from "../kit";
import { doubtsKey, fixed, scoreFacts } from "./figures";
import { Histogram } from "./Histogram";
import { ItemMap } from "./ItemMap";

export function Overview({ analysis, keysHref }) {
  const { t } = useTranslation();
  const { papers, scores, reliability, standardError, items } = analysis;
  const doubted = items.filter(doubtsKey).map(({ number }) => number);
  return (
    <>
      {doubted.length > 0 && (
        <Notice
          tone="bad"
          message={t("analysis.doubtedKeys", {
            count: doubted.length,
            numbers: doubted.join(", "),
          })}
          action={<Button small look="danger" label={t("analysis.keys")} href={keysHref} />}
        />
      )}
      {papers < MIN_PAPERS && <Notice message={t("analysis.fewPapers", { limit: MIN_PAPERS })} />}
      <Panel title={t("analysis.distribution")}>
        <Histogram bands={scores.bands} />
        <Details rows={scoreFacts(analysis)} />
      </Panel>
      {reliability !== null && (
        <Panel title={`${t("analysis.reliability")}: ${fixed(reliability, 2)}`}>
          <Body>{t(`analysis.reliabilityLevels.${reliabilityLevelOf(reliability)}`)}</Body>
          {standardError !== null && (
            <Detail>{t("analysis.standardError", { points: fixed(standardError, 0) })}</Detail>
          )}
        </Panel>
      )}
      {papers >= MIN_PAPERS && (
        <Panel title={t("analysis.map")}>
          <ItemMap items={items} />
          <Detail>{t("analysis.mapHint")}</Detail>
        </Panel>
      )}
    </>
  );
}
