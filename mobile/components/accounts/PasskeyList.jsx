import { useQuery } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { ownPasskeys, removePasskey } from "../../services/api/passkeys";
import { formatDate } from "../../services/formats";
import { confirm, Empty, IconButton, ListRow, Loaded } from "../kit";

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }) {
  const { t } = useTranslation();
  const removal = useWrite(removePasskey);
  const title = t("accounts.passkeys.remove", { name });
  async function ask() {
    if (
      await confirm({
        title,
        message: t("accounts.passkeys.removeHint"),
        action: t("common.delete"),
        tone: "bad",
      })
    )
      removal.mutate(id);
  }
  return (
    <ListRow
      heading={name}
      detail={[
        t("accounts.passkeys.added", { date: formatDate(createdAt) }),
        lastUsedAt && t("accounts.passkeys.lastUsed", { date: formatDate(lastUsedAt) }),
      ]}
      actions={<IconButton label={title} icon={Trash} onPress={ask} />}
    />
  );
}

export function PasskeyList() {
  const { t } = useTranslation();
  return (
    <Loaded query={useQuery(ownPasskeys())} rows={1}>
      {({ items }) =>
        items.length ? (
          items.map((passkey) => <PasskeyRow key={passkey.id} passkey={passkey} />)
        ) : (
          <Empty message={t("accounts.passkeys.none")} />
        )
      }
    </Loaded>
  );
}
