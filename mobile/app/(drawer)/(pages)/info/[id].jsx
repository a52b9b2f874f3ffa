import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { ArticleBody } from "../../../../components/info/ArticleBody";
import { whenOf } from "../../../../components/info/InfoRow";
import { Column, Detail, Loaded, Screen, Title } from "../../../../components/kit";
import { useMarkRead } from "../../../../hooks/useMarkRead";
import { infoById, markInfoRead } from "../../../../services/api/info";
import { useProfile } from "../../../../stores/session";

export default function InfoItem() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { role } = useProfile();
  const query = useQuery(infoById(id));
  useMarkRead(query.data?.unread && id, () => markInfoRead(id), "/info");
  return (
    <Screen
      title={t(query.data ? `info.kinds.${query.data.kind}` : "common.tabs.info")}
      backTo="/info"
      actions={[
        role === "admin" && { label: t("common.edit"), icon: Pencil, href: `/admin/info/${id}` },
      ]}
    >
      <Loaded query={query}>
        {(item) => (
          <Column gap="xs">
            <Title aria-level={2}>{item.title}</Title>
            <Detail>{whenOf(item)}</Detail>
            {item.body ? <ArticleBody html={item.body} /> : null}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
