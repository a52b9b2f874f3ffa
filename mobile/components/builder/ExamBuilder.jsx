import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { examInput } from "../../../rules/inputs/exams.js";
import { createExam, replaceExam } from "../../services/api/exams";
import { tellDone } from "../../services/feedback";
import { useProfile } from "../../stores/session";
import { Form, FormProblem } from "../form";
import { Button, ButtonRow, confirm, Screen } from "../kit";
import { ExamSettings } from "./ExamSettings";
import { blankExam, editableValuesOf } from "./examValues";
import { PaperPreview } from "./PaperPreview";
import { QuestionList } from "./QuestionList";

/** Builds a new exam, or edits `exam`. */
export function ExamBuilder({ exam }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [initialValues] = useState(() => (exam ? editableValuesOf(exam) : blankExam()));
  const [isPreviewing, setPreviewing] = useState(false);
  const isDraft = !exam || exam.status === "draft";
  // Which button was pressed decides how complete the exam must be.
  const status = useRef("draft");
  const toBody = (values) => ({
    ...values,
    addedStudentIds: exam?.addedStudentIds,
    status: status.current,
  });

  async function save(body) {
    if (!exam) return createExam(body);
    try {
      return await replaceExam(exam.id, body);
    } catch (error) {
      if (error.code !== "exam_changed") throw error;
      const question = {
        title: t("builder.conflictTitle"),
        message: t("builder.conflict"),
        action: t("builder.overwrite"),
      };
      if (await confirm(question)) return replaceExam(exam.id, { ...body, revision: undefined });
      throw new Error(error.message);
    }
  }

  function leave(saved) {
    tellDone(t(isDraft && saved.status !== "draft" ? "builder.published" : "common.saved"));
    router.dismissTo(`/portal/exams/${saved.id}`);
  }

  const page = ({ values, submitForm, isSubmitting }) => {
    function submitAs(chosen) {
      status.current = chosen;
      submitForm();
    }
    return (
      <Screen
        title={t(exam ? "builder.editExam" : "builder.newExam")}
        backTo="/portal/exams"
        actions={[
          values.questions.length > 0 && {
            label: t("builder.preview"),
            icon: Eye,
            onPress: () => setPreviewing(true),
          },
        ]}
        footer={
          <>
            <FormProblem />
            <ButtonRow>
              {isDraft && (
                <Button
                  look="outlined"
                  label={t("builder.saveDraft")}
                  disabled={isSubmitting}
                  onPress={() => submitAs("draft")}
                />
              )}
              <Button
                label={t(isDraft ? "builder.publish" : "common.save")}
                busy={isSubmitting}
                onPress={() => submitAs("published")}
              />
            </ButtonRow>
          </>
        }
      >
        <ExamSettings isCreator={!exam || exam.createdBy === profile.id} />
        <QuestionList examId={exam?.id} isFrozen={exam?.attemptCount > 0} />
        {isPreviewing ? (
          <PaperPreview questions={values.questions} onClose={() => setPreviewing(false)} />
        ) : null}
      </Screen>
    );
  };

  return (
    <Form
      draftName={`exam:${exam?.id ?? "new"}`}
      initialValues={initialValues}
      schema={examInput}
      toBody={toBody}
      onSubmit={save}
      onSaved={leave}
    >
      {page}
    </Form>
  );
}
