import { useState } from "react";
import { useTranslation } from "react-i18next";
import { threadPages } from "../../services/api/curhat";
import { Button, Chips, PagedList, Row, Screen } from "../kit";
import { ThreadRow } from "./ThreadRow";

export function Inbox() {
  const { t } = useTranslation();
  const [status, setStatus] = useState("open");
  const statuses = ["open", "closed"].map((value) => ({
    value,
    label: t(`curhat.statuses.${value}`),
  }));
  return (
    <Screen title={t("curhat.inbox")} scrolls={false}>
      <PagedList
        pages={() => threadPages(status)}
        header={
          <Row between wrap>
            <Chips
              label={t("curhat.inbox")}
              options={statuses}
              value={status}
              onChange={setStatus}
            />
            <Button small look="outlined" label={t("curhat.log.title")} href="/curhat/log" />
          </Row>
        }
        renderRow={(thread) => <ThreadRow thread={thread} />}
        empty={t("curhat.empty")}
      />
    </Screen>
  );
}
