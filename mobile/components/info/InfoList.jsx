import { useState } from "react";
import { useTranslation } from "react-i18next";
import { INFO_KINDS } from "../../../rules/community.js";
import { infoPages } from "../../services/api/info";
import { Chips, PagedList } from "../kit";
import { InfoRow } from "./InfoRow";

export const kindOptions = (t) =>
  INFO_KINDS.map((value) => ({ value, label: t(`info.kinds.${value}`) }));

/** News, announcements or the agenda. `hrefOf(item)` says where a row leads, if not to its full text. */
export function InfoList({ kind, onKindChange, hrefOf }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("upcoming");
  const isAgenda = kind === "agenda";
  const periods = ["upcoming", "past"].map((value) => ({
    value,
    label: t(`info.periods.${value}`),
  }));
  return (
    <PagedList
      pages={() => infoPages(isAgenda ? { period } : { kind })}
      header={
        <>
          <Chips
            label={t("info.kind")}
            options={kindOptions(t)}
            value={kind}
            onChange={onKindChange}
          />
          {isAgenda ? (
            <Chips
              label={t("info.kinds.agenda")}
              options={periods}
              value={period}
              onChange={setPeriod}
            />
          ) : null}
        </>
      }
      renderRow={(item) => <InfoRow item={item} href={hrefOf?.(item)} />}
      empty={t(`info.empty.${kind}`)}
    />
  );
}
