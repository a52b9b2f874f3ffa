import { router } from "expo-router";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";
import { threadInput } from "../../../../../rules/inputs/curhat.js";
import { RememberedForm } from "../../../../components/conversation/RememberedForm";
import { CurhatGate } from "../../../../components/curhat/CurhatGate";
import { SubmitButton, TextField } from "../../../../components/form";
import { Notice, Panel, Screen } from "../../../../components/kit";
import { openThread } from "../../../../services/api/curhat";

export default function NewConsultation() {
  const { t } = useTranslation();
  return (
    <CurhatGate meantFor={["student"]}>
      <Screen title={t("curhat.newThread")} backTo="/curhat">
        <Notice icon={LockKeyhole} message={t("curhat.whoCanRead")} />
        <RememberedForm
          name="thread:new"
          blank={{ topic: "", text: "" }}
          schema={threadInput}
          send={openThread}
          onSent={({ id }) => router.replace(`/curhat/${id}`)}
        >
          <Panel>
            <TextField name="topic" label={t("curhat.topic")} autoComplete="off" />
            <TextField
              name="text"
              label={t("curhat.story")}
              hint={t("curhat.urgent")}
              lines={6}
              autoComplete="off"
            />
            <SubmitButton label={t("timeline.send")} />
          </Panel>
        </RememberedForm>
      </Screen>
    </CurhatGate>
  );
}
