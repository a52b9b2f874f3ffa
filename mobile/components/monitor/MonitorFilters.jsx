import { useTranslation } from "react-i18next";
import { STANDINGS } from "../../../rules/monitoring.js";
import { useWide } from "../../hooks/useWide";
import { Select } from "../form";
import { Chips, Column, Row, SearchBox } from "../kit";
import { classOptionsOf } from "./wording";

export const NO_FILTER = { classId: null, standing: null, search: "" };

/** `rows` are those of the chosen class, which the states count. */
export function MonitorFilters({ students, rows, filter, onChange }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const classes = classOptionsOf(students);
  const states = STANDINGS.map((value) => {
    const count = rows.filter(({ standing }) => standing === value).length;
    return { value, count, label: `${t(`monitor.standings.${value}`)} (${count})` };
  }).filter(({ value, count }) => isWide || count || value === filter.standing);
  return (
    <>
      <Chips
        label={t("monitor.state")}
        options={[{ value: null, label: `${t("common.all")} (${rows.length})` }, ...states]}
        value={filter.standing}
        onChange={(standing) => onChange({ standing })}
      />
      <Row>
        {classes.length > 1 && (
          <Column grow>
            <Select
              label={t("common.class")}
              none={t("monitor.allClasses")}
              options={classes}
              value={filter.classId}
              onChange={(classId) => onChange({ classId })}
            />
          </Column>
        )}
        <Column grow>
          <SearchBox value={filter.search} onChangeText={(search) => onChange({ search })} />
        </Column>
      </Row>
    </>
  );
}
