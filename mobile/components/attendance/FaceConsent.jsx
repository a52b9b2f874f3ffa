import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { answerConsent, ownFace } from "../../services/api/attendance";
import { Body, Button, ButtonRow, Loaded, Notice } from "../kit";

/** Says what is kept, and takes or changes the answer. */
export function FaceConsent({ onAnswered }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useWrite(answerConsent, {
    refreshes: ["/attendance/face"],
    onSuccess: onAnswered,
  });
  return (
    <Loaded query={useQuery(ownFace())}>
      {({ consent, selfieKeepDays }) => (
        <>
          <Body>{t("attendance.consent.kept", { days: selfieKeepDays })}</Body>
          <Body>{t("attendance.consent.choice")}</Body>
          {consent ? <Notice message={t(`attendance.consent.${consent}`)} /> : null}
          <ButtonRow>
            {consent !== "declined" && (
              <Button
                look="outlined"
                label={t("attendance.consent.decline")}
                disabled={isPending}
                onPress={() => mutate("declined")}
              />
            )}
            {consent !== "agreed" && (
              <Button
                label={t("attendance.consent.agree")}
                disabled={isPending}
                onPress={() => mutate("agreed")}
              />
            )}
          </ButtonRow>
        </>
      )}
    </Loaded>
  );
}
