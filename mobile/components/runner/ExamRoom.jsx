import AppWindow from "lucide-react-native/icons/app-window";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { color } from "../../constants/tokens";
import { sittingOf } from "../../services/sitting";
import { claimRunner } from "../../services/sitting/device";
import { Button } from "../kit";
import { Cover } from "./Cover";
import { Runner } from "./Runner";

/** Holds the runner, for as long as no other tab has taken the attempt over. */
export function ExamRoom({ attemptId }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [sitting] = useState(() => sittingOf(attemptId));
  const [isOurs, setOurs] = useState(true);
  const isLost = useRef(false);
  const hasLostClaim = useCallback(() => isLost.current, []);
  useEffect(() => {
    if (!isOurs) return undefined;
    isLost.current = false;
    return claimRunner(attemptId, () => {
      isLost.current = true;
      setOurs(false);
    });
  }, [attemptId, isOurs]);
  const clearOfBars = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, clearOfBars]}>
        {isOurs ? (
          <Runner sitting={sitting} hasLostClaim={hasLostClaim} />
        ) : (
          <Cover
            icon={AppWindow}
            title={t("runner.otherTab.title")}
            message={t("runner.otherTab.message")}
          >
            <Button
              look="outlined"
              label={t("runner.otherTab.action")}
              onPress={() => setOurs(true)}
            />
          </Cover>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: color.cream } });
