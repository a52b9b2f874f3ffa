import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { mediaUrlOf } from "../../../rules/media.js";
import { color, size, space } from "../../constants/tokens";
import { Column, Detail, Picture } from "../kit";

/** A stored selfie over its caption, or the place where one would be. */
export function Selfie({ selfieKey, caption }) {
  const { t } = useTranslation();
  return (
    <Column grow gap="xs" style={styles.slot}>
      {selfieKey ? (
        <Picture url={mediaUrlOf(selfieKey)} label={caption} style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.missing]}>
          <Detail center>{t("attendance.noPhoto")}</Detail>
        </View>
      )}
      <Detail center>{caption}</Detail>
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: { maxWidth: size.sidebar },
  photo: { width: "100%", aspectRatio: 3 / 4 },
  missing: { backgroundColor: color.navyTint, justifyContent: "center", padding: space.sm },
});
