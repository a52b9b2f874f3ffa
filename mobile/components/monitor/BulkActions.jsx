import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../kit";

/** They act on the students in view, so a proctor who has filtered to one room helps only that room. */
export function BulkActions({ rows, onOpen }) {
  const { t } = useTranslation();
  const idsWhere = (suits) =>
    rows.filter(({ standing }) => suits(standing)).map(({ student }) => student.studentId);
  const lockedIds = idsWhere((standing) => standing === "locked");
  const unfinishedIds = idsWhere((standing) => standing !== "submitted");
  return (
    <ButtonRow>
      <Button
        small
        look="outlined"
        label={t("monitor.extraTime.title")}
        onPress={() => onOpen("extraTime", unfinishedIds)}
      />
      {lockedIds.length > 0 && (
        <Button
          small
          label={t("monitor.unlock.all", { count: lockedIds.length })}
          onPress={() => onOpen("unlock", lockedIds)}
        />
      )}
    </ButtonRow>
  );
}
