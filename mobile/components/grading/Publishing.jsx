import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { publishGrades, withdrawGrades } from "../../services/api/grading";
import { tellDone } from "../../services/feedback";
import { formatNumber } from "../../services/formats";
import { Check } from "../form";
import { Button, ButtonRow, Column, Dialog, Notice } from "../kit";
import { NameList } from "./NameList";

const STEPS = {
  publish: { from: "scored", send: publishGrades, look: "filled" },
  withdraw: { from: "published", send: withdrawGrades, look: "danger" },
};

function ChoiceDialog({ step, work, candidates, unmarked, onClose }) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(null);
  const studentIds = candidates
    .map(({ studentId }) => studentId)
    .filter((id) => !picked || picked.includes(id));
  const write = useWrite(() => STEPS[step].send({ ...work, studentIds }), {
    onSuccess({ count }) {
      tellDone(t(`grading.${step}.done`, { count }));
      onClose();
    },
  });
  const pick = (id, isOn) => setPicked(isOn ? [...picked, id] : picked.filter((one) => one !== id));
  return (
    <Dialog
      title={t(`grading.${step}.button`)}
      message={t(`grading.${step}.message`)}
      onClose={onClose}
    >
      {unmarked > 0 && step === "publish" ? (
        <Notice tone="warn" message={t("grading.publish.leftOut", { count: unmarked })} />
      ) : null}
      <Column gap="none">
        <Check
          label={t("grading.everyone", { count: candidates.length })}
          value={!picked}
          onChange={(isOn) => setPicked(isOn ? null : [])}
        />
        {picked && (
          <NameList>
            {candidates.map(({ studentId, name, className, score }) => (
              <Check
                key={studentId}
                label={[name, className, formatNumber(score)].filter(Boolean).join(" · ")}
                value={picked.includes(studentId)}
                onChange={(isOn) => pick(studentId, isOn)}
              />
            ))}
          </NameList>
        )}
      </Column>
      {write.error ? <Notice tone="bad" message={write.error.message} /> : null}
      <ButtonRow>
        <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
        <Button
          look={STEPS[step].look}
          label={t(`grading.${step}.action`, { count: studentIds.length })}
          disabled={!studentIds.length}
          busy={write.isPending}
          onPress={write.mutate}
        />
      </ButtonRow>
    </Dialog>
  );
}

/** A button that will "publish" or "withdraw" some or all of `rows`. `work` is `{ examId }` or `{ assessmentId }`. */
export function PublishingButton({ step, work, rows, disabled, ...button }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const withStatus = (status) => rows.filter((row) => row.status === status);
  const candidates = withStatus(STEPS[step].from);
  return (
    <>
      <Button
        label={t(`grading.${step}.button`)}
        disabled={disabled || !candidates.length}
        onPress={() => setOpen(true)}
        {...button}
      />
      {isOpen ? (
        <ChoiceDialog
          step={step}
          work={work}
          candidates={candidates}
          unmarked={withStatus("unmarked").length}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
