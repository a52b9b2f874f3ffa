import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { formatPeriod } from "../../services/formats";
import { Badge, IconButton, ListRow } from "../kit";
import { ClashNotices } from "./ExamClashes";
import { joined } from "./wording";

/** Only someone with a duty in the exam can open it, and only an author can copy it. */
export function CalendarEntry({ exam }) {
  const { t } = useTranslation();
  const href = `/portal/exams/${exam.id}`;
  return (
    <ListRow
      href={exam.isOwn ? href : undefined}
      heading={exam.title}
      detail={[
        formatPeriod(exam.opensAt, exam.closesAt),
        joined(exam.classNames.join(", "), exam.subjectName, exam.teacherName),
      ]}
      badges={
        <>
          <Badge tone="quiet" label={t(`common.examTypes.${exam.type}`)} />
          {exam.isDraft ? <Badge tone="warn" label={t("builder.phases.draft")} /> : null}
        </>
      }
      actions={
        exam.isAuthor ? (
          <IconButton
            label={`${t("teaching.copyExam")}: ${exam.title}`}
            icon={Copy}
            href={`${href}/copy`}
          />
        ) : null
      }
    >
      <ClashNotices {...exam} />
    </ListRow>
  );
}
