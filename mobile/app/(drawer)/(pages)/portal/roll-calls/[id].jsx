import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { ROLL_MARKS } from "../../../../../../rules/lessons.js";
import { tallyOf } from "../../../../../../rules/rollRecap.js";
import {
  Button,
  Column,
  Detail,
  Empty,
  Heading,
  Loaded,
  Notice,
  Row,
  Screen,
} from "../../../../../components/kit";
import { RollRow } from "../../../../../components/teaching/RollRow";
import { TallyBadges } from "../../../../../components/teaching/TallyBadges";
import { joined, lessonName, lessonTime } from "../../../../../components/teaching/wording";
import { useRollCall } from "../../../../../hooks/useRollCall";
import { useWide } from "../../../../../hooks/useWide";
import { goBack } from "../../../../../services/navigation";

const LIST = "/portal/roll-calls";

export default function RollCall() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isWide = useWide();
  const { query, marks, markOf, setMark, saving, isRestored } = useRollCall(id, () => goBack(LIST));
  const words = ROLL_MARKS.map((mark) => t(`teaching.headings.${mark}`));
  const footer = (
    <>
      {saving.error ? <Notice tone="bad" message={saving.error.message} /> : null}
      <Row wrap gap="xs" aria-live="polite">
        <TallyBadges tally={tallyOf(marks)} />
      </Row>
      <Button label={t("teaching.saveRoll")} busy={saving.isPending} onPress={saving.mutate} />
    </>
  );
  return (
    <Screen title={t("teaching.rollCall")} backTo={LIST} footer={marks.length ? footer : null}>
      <Loaded query={query}>
        {({ lesson, students }) => (
          <>
            <Column gap="xs">
              <Heading>{lessonName(lesson)}</Heading>
              <Detail>
                {joined(lessonTime(lesson), lesson.rollCalled && t("teaching.rollCalled"))}
              </Detail>
              <Detail>{t("teaching.rollHint")}</Detail>
              {isWide ? null : (
                <Detail bold tone="info">
                  {joined(...words.map((word) => `${word[0]} = ${word}`))}
                </Detail>
              )}
            </Column>
            {isRestored ? <Notice message={t("teaching.marksRestored")} /> : null}
            <Column gap="none">
              {students.map((student, index) => (
                <RollRow
                  key={student.id}
                  student={student}
                  number={index + 1}
                  mark={markOf(student)}
                  onMark={setMark}
                  spelledOut={isWide}
                />
              ))}
            </Column>
            {students.length ? null : <Empty message={t("teaching.emptyRoll")} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
