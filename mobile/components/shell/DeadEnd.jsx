import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { color } from "../../constants/tokens";
import { Button, Empty } from "../kit";
import { TONE_ICONS } from "../kit/Notice";

/** A page that cannot be shown, with a way on. `message` and `action` are text keys. */
export function DeadEnd({ message, action, onPress, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <Empty
        icon={TONE_ICONS.bad}
        message={t(message)}
        action={
          <>
            <Button label={t(action)} onPress={onPress} />
            {children}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", backgroundColor: color.cream },
});
