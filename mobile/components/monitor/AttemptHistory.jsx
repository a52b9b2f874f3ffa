import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { forgiveViolation, timelineOf } from "../../services/api/proctoring";
import { Button, Column, Heading, Loaded } from "../kit";
import { LateAnswers } from "./LateAnswers";
import { Moment } from "./Moment";
import { deedOf, formatLength, joined } from "./wording";

function violationMoment(t, violation, onForgive) {
  const { kind, cause, durationMs, weight, forgivenAt } = violation;
  const counts = weight !== "logged" && !forgivenAt;
  return {
    ...violation,
    tone: counts ? "bad" : "quiet",
    title: t(cause ? `violations.causes.${cause}` : `violations.kinds.${kind}`),
    detail: joined(
      durationMs && formatLength(durationMs),
      !counts && t(forgivenAt ? "monitor.forgive.past" : "monitor.notCounted"),
    ),
    action: counts && onForgive(violation.id),
  };
}

export function AttemptHistory({ attempt, rescue }) {
  const { t } = useTranslation();
  const query = useQuery(timelineOf(attempt.id));

  const forgiveButton = (id) => (
    <Button
      small
      look="outlined"
      label={t("monitor.forgive.title")}
      disabled={rescue.isBusy}
      onPress={() =>
        rescue.run("forgive", (reason) => forgiveViolation(attempt.id, id, { reason }))
      }
    />
  );
  const momentsOf = ({ violations, actions }) =>
    [
      { id: "start", at: attempt.startedAt, title: t("monitor.started") },
      ...violations.map((violation) => violationMoment(t, violation, forgiveButton)),
      ...actions.map((entry) => ({
        id: entry.id,
        at: entry.at,
        title: deedOf(entry),
        detail: joined(entry.actorName, entry.reason),
      })),
    ]
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
      .reverse();

  return (
    <Loaded query={query} rows={1}>
      {(timeline) => (
        <>
          {timeline.lateAnswers.length > 0 && (
            <LateAnswers attempt={attempt} answers={timeline.lateAnswers} rescue={rescue} />
          )}
          <Column gap="none">
            <Heading role="heading" aria-level={3}>
              {t("monitor.timeline")}
            </Heading>
            {momentsOf(timeline).map(({ id, ...moment }) => (
              <Moment key={id} {...moment} />
            ))}
          </Column>
        </>
      )}
    </Loaded>
  );
}
