import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import { dropMark, queueMark } from "../../stores/unsentMarks";
import { Button, ButtonRow, Notice } from "../kit";

/** Says so when marks are waiting on the device, or were refused. A save that is merely under way shows nothing. */
export function UnsentNotice({ marks }) {
  const { t } = useTranslation();
  const refused = marks.filter((mark) => mark.refusal);
  if (refused.length) {
    const message = t("grading.marking.refused", {
      count: refused.length,
      why: refused[0].refusal,
    });
    return (
      <>
        <Notice tone="bad" message={message} />
        <ButtonRow>
          <Button
            small
            look="outlined"
            label={t("common.retry")}
            onPress={() => refused.forEach(queueMark)}
          />
          <Button
            small
            look="danger"
            label={t("common.discardDraft")}
            onPress={() => refused.forEach(dropMark)}
          />
        </ButtonRow>
      </>
    );
  }
  if (!marks.some((mark) => mark.isDelayed)) return null;
  return (
    <Notice
      tone="warn"
      icon={CloudOff}
      message={t("grading.marking.unsent", { count: marks.length })}
    />
  );
}
