import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { color, outlined, size, space } from "../../constants/tokens";
import { Column, Row } from "./Layout";
import { Tap } from "./Tap";
import { Detail, Heading } from "./Typography";

/** A heading over detail lines and `badges`. `leading` and `trailing` are shown; `actions` are buttons. */
export function ListRow({
  heading,
  detail,
  badges,
  leading,
  trailing,
  actions,
  href,
  onPress,
  children,
}) {
  const opens = Boolean(href || onPress);
  const Main = opens ? Tap : View;
  return (
    <Row gap="none" style={styles.row}>
      <Main style={styles.main} {...(opens && { href, onPress })}>
        {leading}
        <Column grow gap="xs">
          <Heading>{heading}</Heading>
          {[detail]
            .flat()
            .filter(Boolean)
            .map((line, index) => (
              <Detail key={index}>{line}</Detail>
            ))}
          {badges ? (
            <Row wrap gap="xs">
              {badges}
            </Row>
          ) : null}
          {children}
        </Column>
        {trailing}
        {opens && !actions ? (
          <ChevronRight color={color.navy} size={size.icon} aria-hidden />
        ) : null}
      </Main>
      {actions ? (
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...outlined, backgroundColor: color.paper },
  main: {
    flex: 1,
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm + space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.sm + space.xs,
  },
  actions: { paddingRight: space.xs },
});
