import { useTranslation } from "react-i18next";
import { formatDate } from "../../../services/formats";
import { Avatar, Badge, Column, Details, Heading, Panel, Row } from "../../kit";

const periodOf = ({ joinedAt, leftAt }) =>
  `${formatDate(joinedAt)} – ${leftAt ? formatDate(leftAt) : "…"}`;

export function PersonDetails({ person }) {
  const { t } = useTranslation();
  const field = (name, value = person[name]) => [t(`people.fields.${name}`), value];
  const isStudent = person.role === "student";
  return (
    <>
      <Row gap="md">
        <Avatar name={person.name} url={person.avatarUrl} />
        <Column grow>
          <Heading role="heading" aria-level={2}>
            {person.name}
          </Heading>
        </Column>
        <Badge
          tone={person.active ? "good" : "quiet"}
          label={t(person.active ? "people.fields.active" : "people.inactive")}
        />
      </Row>
      <Details
        rows={[
          field("role", t(`common.roles.${person.role}`)),
          isStudent && field("className"),
          field(isStudent ? "studentNumber" : "employeeNumber"),
          field("email"),
          person.active && field("signIn", t(`people.signIn.${person.signIn}`)),
          person.role === "admin" &&
            field("canAudit", t(person.canAudit ? "common.yes" : "common.no")),
        ]}
      />
      {person.classHistory.some(({ leftAt }) => leftAt) ? (
        <Panel title={t("people.classHistory")}>
          {person.classHistory.map((enrolment, index) => (
            <Details key={index} rows={[[enrolment.className, periodOf(enrolment)]]} />
          ))}
        </Panel>
      ) : null}
    </>
  );
}
