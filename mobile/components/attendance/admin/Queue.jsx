import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chips, PagedList, Screen } from "../../kit";

/** A searchable page of what waits for an admin, which can also show the rest. `pages` gets `{ onlyWaiting, search }`. */
export function Queue({ title, pages, renderRow }) {
  const { t } = useTranslation();
  const [onlyWaiting, setOnlyWaiting] = useState(true);
  const options = [
    { value: true, label: t("attendance.pending") },
    { value: false, label: t("common.all") },
  ];
  return (
    <Screen title={title} backTo="/admin/attendance" scrolls={false}>
      <PagedList
        searchable
        pages={(search) => pages({ onlyWaiting, search })}
        header={
          <Chips label={title} options={options} value={onlyWaiting} onChange={setOnlyWaiting} />
        }
        renderRow={renderRow}
        empty={t("attendanceAdmin.nothingWaits")}
      />
    </Screen>
  );
}
