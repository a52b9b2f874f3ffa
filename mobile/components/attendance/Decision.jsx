import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { useProfile } from "../../stores/session";
import { Button, ButtonRow, confirm, Detail } from "../kit";

/** An admin's two buttons, of which `offers` may leave one out. A rejection says why. */
export function Decision({ about: { profileId, name }, offers, send }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useWrite(send, {
    done: t("common.saved"),
    refreshes: ["/attendance"],
  });
  if (useProfile().id === profileId) return <Detail>{t("attendanceAdmin.ownRecord")}</Detail>;

  async function reject() {
    const action = t("attendanceAdmin.reject");
    const note = await confirm({
      tone: "bad",
      title: action,
      message: t("attendanceAdmin.rejectMessage", { name }),
      asks: t("common.reason"),
      action,
    });
    if (note) mutate({ decision: "rejected", note });
  }

  return (
    <ButtonRow>
      {offers.reject && (
        <Button
          look="danger"
          label={t("attendanceAdmin.reject")}
          disabled={isPending}
          onPress={reject}
        />
      )}
      {offers.approve && (
        <Button
          label={t("attendanceAdmin.approve")}
          busy={isPending}
          onPress={() => mutate({ decision: "approved" })}
        />
      )}
    </ButtonRow>
  );
}
