import CloudOff from "lucide-react-native/icons/cloud-off";
import Inbox from "lucide-react-native/icons/inbox";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { color, size, space } from "../../constants/tokens";
import { Button } from "./Button";
import { Column } from "./Layout";
import { Notice, TONE_ICONS } from "./Notice";
import { Body, Detail } from "./Typography";

export function Skeleton({ rows = 3 }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: rows }, (_, row) => (
        <Column key={row} gap="sm" style={styles.ghost}>
          <View style={[styles.bar, styles.shortBar]} />
          <View style={styles.bar} />
        </Column>
      ))}
    </Column>
  );
}

export const Empty = ({ message, hint, icon: Icon = Inbox, action }) => (
  <Column gap="sm" style={styles.empty}>
    <Icon color={color.sky} size={size.control} aria-hidden />
    <Body bold center tone="info">
      {message}
    </Body>
    {hint ? <Detail center>{hint}</Detail> : null}
    {action}
  </Column>
);

/** What is kept is shown through an outage, but not once the server has refused it. */
export const usableData = ({ data, error }) => (error && !error.isTemporary ? undefined : data);

/** The skeleton or the failure of a query with nothing to show. */
export function Unloaded({ query, rows }) {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton rows={rows} />;
  const retry = (
    <Button
      small
      look="outlined"
      label={t("common.retry")}
      busy={query.isFetching}
      onPress={query.refetch}
    />
  );
  return (
    <Empty
      icon={query.error.isOffline ? CloudOff : TONE_ICONS.bad}
      message={query.error.message}
      action={retry}
    />
  );
}

export function StaleNotice({ query }) {
  const { t } = useTranslation();
  if (!query.error || usableData(query) === undefined) return null;
  return (
    <Notice
      tone="warn"
      icon={CloudOff}
      message={query.error.isOffline ? t("common.showingSaved") : query.error.message}
    />
  );
}

/** Calls `children(data)` once a query has data. Until then it shows a skeleton, or why it failed. */
export function Loaded({ query, rows, quiet, children }) {
  const data = usableData(query);
  if (data === undefined) return <Unloaded query={query} rows={rows} />;
  return (
    <>
      {quiet ? null : <StaleNotice query={query} />}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  ghost: { borderWidth: size.outline, borderColor: color.rule, padding: space.md },
  bar: { height: space.sm + space.xs, backgroundColor: color.rule, width: "85%" },
  shortBar: { width: "45%" },
  empty: { alignItems: "center", padding: space.lg },
});
