import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { TEACHING_ROLES } from "../../../../rules/roles.js";
import { useExamsInStep } from "../../../hooks/useExamsInStep";
import { nextExams } from "../../../services/api/attempts";
import { interruptedAttemptId } from "../../../services/sitting";
import { useProfile } from "../../../stores/session";
import { AssignedExamRow } from "../../exams/AssignedExamRow";
import { Button, Detail, Loaded } from "../../kit";
import { ExamSummary } from "../../portal/ExamSummary";
import { HomeSection } from "../HomeSection";

export const roles = ["student", ...TEACHING_ROLES];
export const order = 30;

const SHOWN = 3;

export default function UpcomingExams() {
  const { t } = useTranslation();
  const isStudent = useProfile().role === "student";
  const query = useQuery(nextExams(SHOWN));
  useExamsInStep(query.data?.items, query.refetch);
  // An app that was ended in the middle of an exam starts at Home, and goes straight back to it.
  useEffect(() => {
    interruptedAttemptId().then((id) => id && router.navigate(`/attempts/${id}`));
  }, []);
  const Exam = isStudent ? AssignedExamRow : ExamSummary;
  return (
    <HomeSection title={t("exams.upcoming")}>
      <Loaded query={query} rows={1} quiet>
        {({ items, nextCursor }) => (
          <>
            {items.map((exam) => (
              <Exam key={exam.id} exam={exam} />
            ))}
            {items.length ? null : <Detail>{t("exams.noneUpcoming")}</Detail>}
            {nextCursor ? (
              <Button
                small
                look="outlined"
                label={t("exams.seeAll")}
                href={isStudent ? "/exams" : "/portal/exams"}
              />
            ) : null}
          </>
        )}
      </Loaded>
    </HomeSection>
  );
}
