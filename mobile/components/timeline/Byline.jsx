import { useTranslation } from "react-i18next";
import { formatDate, formatTime } from "../../services/formats";
import { Avatar, Body, Column, Detail, Row } from "../kit";

/** Who wrote a post or a comment, and when. */
export function Byline({ of: { authorName, authorRole, authorAvatarUrl, createdAt, editedAt } }) {
  const { t } = useTranslation();
  const facts = [
    t(`common.roles.${authorRole}`),
    `${formatDate(createdAt)}, ${formatTime(createdAt)}`,
    editedAt && t("timeline.edited"),
  ];
  return (
    <Row>
      <Avatar name={authorName} url={authorAvatarUrl} />
      <Column grow gap="none">
        <Body bold tone="info">
          {authorName}
        </Body>
        <Detail>{facts.filter(Boolean).join(" · ")}</Detail>
      </Column>
    </Row>
  );
}
