import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { deadlineFor } from "../../../rules/examAccess.js";
import { TOKEN_LENGTH } from "../../../rules/examToken.js";
import { MINUTE } from "../../../rules/schoolTime.js";
import { useServerTime } from "../../hooks/useServerTime";
import { startAttempt } from "../../services/api/attempts";
import { feelWarning } from "../../services/feedback";
import { formatTime } from "../../services/formats";
import { refreshReads } from "../../services/queryCache";
import { sittingOf } from "../../services/sitting";
import { Button, Column, Detail, Notice } from "../kit";
import { TokenBoxes } from "./TokenBoxes";

function LateStart({ exam }) {
  const { t } = useTranslation();
  const window = { ...exam, closesAt: Date.parse(exam.closesAt) };
  const count = useServerTime((now) => Math.floor((deadlineFor(window, now) - now) / MINUTE));
  if (count >= exam.durationMin) return null;
  const message =
    count > 0
      ? t("exams.lateStart", { count, at: formatTime(exam.closesAt) })
      : t("exams.lastMinute");
  return <Notice tone="warn" message={message} />;
}

export function StartPanel({ exam }) {
  const { t } = useTranslation();
  const [token, setToken] = useState("");
  const start = useMutation({
    mutationFn: () => startAttempt(exam.id, token),
    onSuccess(attempt) {
      const sitting = sittingOf(attempt.id);
      sitting.adopt(attempt);
      sitting.store.setState({ isJustStarted: true });
      router.replace(`/attempts/${attempt.id}`);
    },
    onError(error) {
      feelWarning();
      if (!error.field) refreshReads("/exams");
    },
  });
  const isComplete = token.length === TOKEN_LENGTH;
  const submit = () => isComplete && !start.isPending && start.mutate();
  function type(typed) {
    setToken(typed);
    if (start.isError) start.reset();
  }
  return (
    <Column gap="sm">
      <LateStart exam={exam} />
      <Detail bold center tone="info">
        {t("exams.token")} · {t("exams.tokenHint")}
      </Detail>
      <TokenBoxes
        label={t("exams.token")}
        value={token}
        onChange={type}
        onSubmit={submit}
        isInvalid={start.error?.field === "accessToken"}
      />
      {start.error ? <Notice tone="bad" message={start.error.message} /> : null}
      <Button
        label={t("exams.start")}
        disabled={!isComplete}
        busy={start.isPending}
        onPress={submit}
      />
    </Column>
  );
}
