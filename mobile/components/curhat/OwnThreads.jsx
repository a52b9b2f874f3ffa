import { useQuery } from "@tanstack/react-query";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { curhatStatus, threadPages } from "../../services/api/curhat";
import { Button, Notice, PagedList, Screen } from "../kit";
import { ThreadRow } from "./ThreadRow";

export function OwnThreads() {
  const { t } = useTranslation();
  const { data: status } = useQuery(curhatStatus());
  return (
    <Screen
      title={t("curhat.title")}
      scrolls={false}
      footer={<Button icon={Plus} label={t("curhat.newThread")} href="/curhat/new" />}
    >
      <PagedList
        pages={() => threadPages()}
        header={
          <>
            <Notice icon={LockKeyhole} message={t("curhat.whoCanRead")} />
            {status?.awaitsConfirmation ? (
              <Notice tone="warn" message={t("curhat.sealedForStudent")} />
            ) : null}
          </>
        }
        renderRow={(thread) => <ThreadRow thread={thread} />}
        empty={t("curhat.empty")}
      />
    </Screen>
  );
}
