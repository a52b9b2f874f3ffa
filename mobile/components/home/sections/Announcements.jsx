import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ROLES } from "../../../../rules/roles.js";
import { latestAnnouncements } from "../../../services/api/info";
import { InfoRow } from "../../info/InfoRow";
import { Empty, Loaded } from "../../kit";
import { HomeSection } from "../HomeSection";

export const roles = ROLES;
export const order = 50;

export default function Announcements() {
  const { t } = useTranslation();
  const query = useQuery(latestAnnouncements());
  return (
    <HomeSection title={t("info.kinds.announcement")}>
      <Loaded quiet query={query} rows={1}>
        {({ items }) =>
          items.length ? (
            items.map((item) => <InfoRow key={item.id} item={item} />)
          ) : (
            <Empty message={t("info.empty.announcement")} />
          )
        }
      </Loaded>
    </HomeSection>
  );
}
