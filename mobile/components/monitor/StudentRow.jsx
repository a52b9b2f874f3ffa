import LockOpen from "lucide-react-native/icons/lock-open";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { color, outlined, size, space } from "../../constants/tokens";
import { useWide } from "../../hooks/useWide";
import { Column, Detail, Heading, IconButton, Row, Tap } from "../kit";
import { StudentBadges } from "./StudentBadges";

function Progress({ answered, questionCount }) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.track}>
        <View style={[styles.filled, { width: `${(answered / questionCount) * 100}%` }]} />
      </View>
      <Detail>{t("monitor.answered", { answered, total: questionCount })}</Detail>
    </Row>
  );
}

/** Memoised, so that an event draws only the row that it changed. */
export const StudentRow = memo(function StudentRow({ student, standing, questionCount, onOpen }) {
  const { t } = useTranslation();
  const isWide = useWide();
  const { studentId, name, className, attempt } = student;
  const isLocked = standing === "locked";
  const column = isWide && styles.column;
  return (
    <Row gap="none" style={[styles.row, isLocked && styles.locked]}>
      <Tap
        onPress={() => onOpen("student", [studentId])}
        style={[styles.main, isWide && styles.inLine, isWide && !isLocked && styles.withoutAction]}
      >
        <Row style={column}>
          <Heading>{name}</Heading>
          <Detail style={styles.className}>{className}</Detail>
        </Row>
        <StudentBadges student={student} standing={standing} style={column} />
        {attempt || isWide ? (
          <Column style={column}>
            {attempt ? (
              <Progress answered={attempt.answered} questionCount={questionCount} />
            ) : null}
          </Column>
        ) : null}
      </Tap>
      {isLocked ? (
        <IconButton
          label={t("monitor.unlock.one", { name })}
          icon={LockOpen}
          tint={color.cream}
          style={styles.unlock}
          onPress={() => onOpen("unlock", [studentId])}
        />
      ) : null}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { ...outlined, backgroundColor: color.paper },
  locked: { borderColor: color.red },
  main: {
    flex: 1,
    minHeight: size.target,
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.sm + space.xs,
  },
  inLine: { flexDirection: "row", alignItems: "center", gap: space.md },
  withoutAction: { marginRight: size.header },
  column: { flex: 1 },
  className: { flexShrink: 0 },
  track: { flex: 1, height: space.sm, backgroundColor: color.rule },
  filled: { height: space.sm, backgroundColor: color.navy },
  unlock: { alignSelf: "stretch", width: size.header, backgroundColor: color.red },
});
