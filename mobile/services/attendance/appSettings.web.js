import { confirm } from "../../components/kit/confirm";
import { translator } from "../../locales";

/** A page cannot open the browser's settings, so it shows the way there. */
export async function openSettings() {
  const steps = window.isSecureContext ? "browserSteps" : "needsHttps";
  const wantsReload = await confirm({
    tone: "info",
    title: translator.t("attendance.permissions.browserTitle"),
    message: translator.t(`attendance.permissions.${steps}`),
    action: translator.t("attendance.permissions.reload"),
  });
  if (wantsReload) window.location.reload();
}
