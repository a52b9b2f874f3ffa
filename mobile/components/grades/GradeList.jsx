import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isBelow } from "../../../rules/gradebook.js";
import { space, textSize } from "../../constants/tokens";
import { useLive } from "../../hooks/useLive";
import { ownGrades } from "../../services/api/grades";
import { formatDate, formatNumber } from "../../services/formats";
import { Badge, Chips, Empty, Heading, ListRow, RowList, Screen, Title } from "../kit";

const bySubjectThenLatest = (a, b) =>
  a.subjectName.localeCompare(b.subjectName) || b.date.localeCompare(a.date);

function GradeRow({ grade }) {
  const { t } = useTranslation();
  const { score, passMark, isRemedial, canReview } = grade;
  const type = t(grade.examId ? `common.examTypes.${grade.type}` : `grading.kinds.${grade.type}`);
  const badges = [
    isRemedial && { label: t("grading.remedial.badge") },
    isBelow(score, passMark) && {
      tone: "warn",
      label: t("grading.belowPassMark", { passMark: formatNumber(passMark) }),
    },
    canReview && { tone: "good", label: t("grading.review.open") },
  ].filter(Boolean);
  return (
    <ListRow
      heading={grade.title}
      detail={`${type} · ${formatDate(grade.date)}`}
      badges={badges.length > 0 && badges.map((badge) => <Badge key={badge.label} {...badge} />)}
      trailing={<Heading style={styles.score}>{formatNumber(score)}</Heading>}
      href={canReview ? `/grades/${grade.id}` : undefined}
    />
  );
}

export function GradeList() {
  const { t } = useTranslation();
  const query = useQuery(ownGrades());
  const [subject, setSubject] = useState(null);
  // A notice already reads the list again. This covers one that was missed.
  useLive({ events: {}, refetch: query.refetch });

  const grades = useMemo(() => [...(query.data ?? [])].sort(bySubjectThenLatest), [query.data]);
  const subjects = [...new Set(grades.map(({ subjectName }) => subjectName))];
  const chosen = subjects.includes(subject) ? subject : null;
  const shown = grades.filter(({ subjectName }) => !chosen || subjectName === chosen);
  const options = subjects.map((name) => ({ value: name, label: name }));
  return (
    <Screen title={t("grading.grades")} scrolls={false}>
      <RowList
        query={query}
        items={shown}
        header={
          subjects.length > 1 && (
            <Chips
              label={t("common.subject")}
              options={[{ value: null, label: t("common.all") }, ...options]}
              value={chosen}
              onChange={setSubject}
            />
          )
        }
        empty={<Empty message={t("grading.noGrades")} hint={t("grading.noGradesHint")} />}
        renderRow={(grade, index) => (
          <>
            {shown[index - 1]?.subjectName === grade.subjectName ? null : (
              <Title aria-level={2} style={styles.subject}>
                {grade.subjectName}
              </Title>
            )}
            <GradeRow grade={grade} />
          </>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { paddingVertical: space.sm },
  score: { fontSize: textSize.xxl, flexShrink: 0 },
});
