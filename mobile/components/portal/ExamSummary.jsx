import { useTranslation } from "react-i18next";
import { formatPeriod } from "../../services/formats";
import { serverNow } from "../../services/serverClock";
import { Badge, ListRow } from "../kit";

const TONES = { draft: "warn", upcoming: "info", open: "good", closed: "quiet" };

function phaseOf({ status, opensAt }) {
  if (status !== "published") return status;
  return serverNow() < Date.parse(opensAt) ? "upcoming" : "open";
}

export function ExamBadges({ exam }) {
  const { t } = useTranslation();
  const phase = phaseOf(exam);
  return (
    <>
      <Badge tone={TONES[phase]} label={t(`builder.phases.${phase}`)} />
      <Badge tone="quiet" label={t(`common.examTypes.${exam.type}`)} />
      {exam.duty === "proctor" ? <Badge label={t("builder.proctoring")} /> : null}
      {exam.attemptCount ? (
        <Badge tone="quiet" label={t("builder.started", { count: exam.attemptCount })} />
      ) : null}
    </>
  );
}

/** An exam in a teacher's or an admin's list. */
export const ExamSummary = ({ exam }) => (
  <ListRow
    href={`/portal/exams/${exam.id}`}
    heading={exam.title}
    detail={[
      [exam.subjectName, exam.classNames.join(", ")].filter(Boolean).join(" · "),
      formatPeriod(exam.opensAt, exam.closesAt),
    ]}
    badges={<ExamBadges exam={exam} />}
  />
);
