import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { reportCrash } from "../../services/crashReports";
import { forgetReads } from "../../services/queryCache";
import { Button } from "../kit";
import { DeadEnd } from "./DeadEnd";

export function CrashedPage({ error, retry }) {
  const { t } = useTranslation();
  useEffect(() => void reportCrash(error), [error]);

  // If a kept read is what broke the page, it would otherwise break it again at every launch.
  async function startOver() {
    await forgetReads();
    router.replace("/");
    retry();
  }

  return (
    <DeadEnd message="common.crashed" action="common.retry" onPress={retry}>
      <Button look="outlined" label={t("common.goHome")} onPress={startOver} />
    </DeadEnd>
  );
}
