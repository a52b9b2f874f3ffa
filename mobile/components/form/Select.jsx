import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { color, outlined } from "../../constants/tokens";
import { inputFrame, inputText } from "../kit/TextBox";

const SEARCH_FROM = 12;

/** One of many `{ value, label }` options. With `none` (a label), null can be chosen too. */
export function Select({ label, options, value, onChange, none, isInvalid, disabled }) {
  const { t } = useTranslation();
  return (
    <Dropdown
      accessibilityLabel={label}
      data={none ? [{ value: null, label: none }, ...options] : options}
      labelField="label"
      valueField="value"
      value={value}
      onChange={(option) => onChange(option.value)}
      disable={disabled}
      placeholder={none ?? t("common.choose")}
      search={options.length >= SEARCH_FROM}
      searchPlaceholder={t("common.search")}
      style={[inputFrame, isInvalid && styles.invalid]}
      containerStyle={styles.menu}
      selectedTextStyle={inputText}
      placeholderStyle={inputText}
      itemTextStyle={inputText}
      activeColor={color.navyTint}
      iconColor={color.navy}
    />
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: color.red },
  menu: { ...outlined, backgroundColor: color.paper },
});
