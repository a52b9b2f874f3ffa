import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../../hooks/useWrite";
import { promote } from "../../../services/api/admin";
import { Button, ButtonRow, Details, Dialog, Notice } from "../../kit";

export function PromotionPreview({ plan, outcome, onClose }) {
  const { t } = useTranslation();
  const promotion = useWrite(() => promote(plan), {
    done: t("admin.promotion.done"),
    onError: undefined,
    onSuccess() {
      onClose();
      router.replace("/admin/classes");
    },
  });
  const pupils = (count) => t("admin.pupils", { count });
  const origins = ({ from }) =>
    from
      .map((origin) => t("admin.promotion.from", { name: origin.className, number: origin.count }))
      .join(", ");
  return (
    <Dialog wide title={t("admin.promotion.nextYear")} onClose={onClose}>
      <Details
        rows={[
          ...outcome.classes.map((each) => [
            each.name,
            origins(each) || t("admin.promotion.empty"),
          ]),
          [t("admin.promotion.choices.graduates"), pupils(outcome.graduates)],
          [t("admin.promotion.choices.leaves"), pupils(outcome.leavers)],
        ]}
      />
      {outcome.unfinishedExams.length ? (
        <Notice
          tone="bad"
          message={t("admin.promotion.openExams", { titles: outcome.unfinishedExams.join(", ") })}
        />
      ) : null}
      <Notice tone="warn" message={t("admin.promotion.warning")} />
      {promotion.error ? <Notice tone="bad" message={promotion.error.message} /> : null}
      <ButtonRow>
        <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
        <Button
          label={t("admin.promotion.confirm")}
          busy={promotion.isPending}
          onPress={promotion.mutate}
        />
      </ButtonRow>
    </Dialog>
  );
}
