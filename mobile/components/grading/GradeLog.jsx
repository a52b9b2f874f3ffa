import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { gradeLog } from "../../services/api/grading";
import { formatDate, formatNumber, formatTime } from "../../services/formats";
import { Body, ListRow, PagedList, Screen } from "../kit";

const changeOf = ({ from, to }) =>
  from === null ? formatNumber(to) : `${formatNumber(from)} → ${formatNumber(to)}`;

function Entry({ entry: { action, at, actorName, studentName, reason, details } }) {
  const { t } = useTranslation();
  const facts = [
    studentName,
    details.question && t("questions.number", { number: details.question }),
    details.count && t("grading.students", { count: details.count }),
    "to" in details && changeOf(details),
  ].filter(Boolean);
  return (
    <ListRow
      heading={t(`grading.auditActions.${action.replace(".", "_")}`)}
      detail={[
        [`${formatDate(at)} ${formatTime(at)}`, actorName].filter(Boolean).join(" · "),
        reason && `${t("common.reason")}: ${reason}`,
      ]}
    >
      {facts.length ? <Body>{facts.join(" · ")}</Body> : null}
    </ListRow>
  );
}

function GradeLog({ resource }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t("grading.log.title")} backTo={`/portal/${resource}/${id}`} scrolls={false}>
      <PagedList
        searchable
        pages={(search) => gradeLog(resource, id, search)}
        renderRow={(entry) => <Entry entry={entry} />}
        empty={t("grading.log.empty")}
      />
    </Screen>
  );
}

export const ExamLogPage = () => <GradeLog resource="exams" />;
export const AssessmentLogPage = () => <GradeLog resource="assessments" />;
