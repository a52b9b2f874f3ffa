import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { color, font, outlined, radius, size, space, textSize } from "../../constants/tokens";

/** The frame that every input shares. */
export const inputFrame = {
  ...outlined,
  minHeight: size.control,
  borderRadius: radius.md,
  paddingLeft: space.sm + space.xs,
  paddingRight: space.sm + space.xs,
  backgroundColor: color.paper,
};

export const inputText = { fontFamily: font.body, fontSize: textSize.md, color: color.ink };

/** `label` is for screen readers. `lines` makes it multiline. */
export const TextBox = ({ label, lines, isInvalid, style, ...input }) => (
  <TextInput
    aria-label={label}
    aria-invalid={isInvalid}
    multiline={Boolean(lines)}
    placeholderTextColor={color.muted}
    style={[
      styles.box,
      lines && [styles.multiline, { minHeight: lines * textSize.xl + space.lg }],
      isInvalid && styles.invalid,
      style,
    ]}
    {...input}
  />
);

export function SearchBox({ value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <TextBox
        label={t("common.search")}
        placeholder={t("common.search")}
        inputMode="search"
        maxLength={100}
        value={value}
        onChangeText={onChangeText}
        style={styles.square}
      />
      <Search color={color.navy} size={size.icon} style={styles.glass} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...inputFrame, ...inputText, minWidth: 0 },
  multiline: { paddingVertical: space.sm + space.xs, textAlignVertical: "top" },
  invalid: { borderColor: color.red },
  search: { justifyContent: "center" },
  square: { borderRadius: 0, paddingRight: size.control },
  glass: { position: "absolute", right: space.sm + space.xs, pointerEvents: "none" },
});
