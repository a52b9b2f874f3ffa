import { useTranslation } from "react-i18next";
import { size } from "../../constants/tokens";
import { useImageUpload } from "../../hooks/useImageUpload";
import { useWrite } from "../../hooks/useWrite";
import { setOwnAvatar } from "../../services/api/me";
import { useProfile } from "../../stores/session";
import { Avatar, Button, Column, Details, Notice, Row, Title } from "../kit";

export function OwnProfile() {
  const { t } = useTranslation();
  const { name, role, avatarUrl, className, studentNumber, employeeNumber, email } = useProfile();
  const saving = useWrite(setOwnAvatar);
  const upload = useImageUpload("avatar", ({ url }) => saving.mutate(url));
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar name={name} url={avatarUrl} diameter={size.tabBar} />
        <Column grow gap="sm">
          <Title aria-level={2}>{name}</Title>
          <Row wrap>
            <Button
              small
              look="outlined"
              label={t("me.changePhoto")}
              busy={upload.isPending || saving.isPending}
              onPress={upload.pick}
            />
            {avatarUrl ? (
              <Button
                small
                look="danger"
                label={t("me.removePhoto")}
                onPress={() => saving.mutate(null)}
              />
            ) : null}
          </Row>
        </Column>
      </Row>
      {upload.error ? (
        <Notice
          tone="bad"
          message={upload.error.message}
          action={<Button small look="outlined" label={t("common.retry")} onPress={upload.retry} />}
        />
      ) : null}
      <Details
        rows={[
          role && [t("me.role"), t(`common.roles.${role}`)],
          className && [t("common.class"), className],
          studentNumber && [t("me.studentNumber"), studentNumber],
          employeeNumber && [t("me.employeeNumber"), employeeNumber],
          email && [t("accounts.email"), email],
        ]}
      />
    </Column>
  );
}
