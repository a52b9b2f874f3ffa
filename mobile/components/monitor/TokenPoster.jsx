import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, useWindowDimensions } from "react-native";
import { color, font, space } from "../../constants/tokens";
import { Button, Column, Heading, Title } from "../kit";

// Six of the widest letter, W, just fit across the screen.
const LETTERS_ACROSS = 6.8;

/** For the projector: the token alone, with no student's name or trouble beside it. */
export function TokenPoster({ exam, onClose }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width / LETTERS_ACROSS, height / 3);
  return (
    <Modal statusBarTranslucent aria-label={t("builder.token")} onRequestClose={onClose}>
      <Column grow gap="lg" style={styles.poster}>
        <Title center>{exam.title}</Title>
        <Heading center allowFontScaling={false} style={[styles.token, { fontSize }]}>
          {exam.accessToken}
        </Heading>
        <Button look="outlined" label={t("common.close")} onPress={onClose} />
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  poster: {
    backgroundColor: color.cream,
    alignItems: "center",
    justifyContent: "center",
    padding: space.md,
  },
  token: { fontFamily: font.bold },
});
