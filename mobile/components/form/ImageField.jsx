import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useImageUpload } from "../../hooks/useImageUpload";
import { Button, Column, IconButton, Notice, Picture, Row } from "../kit";
import { bound } from "./fields";

const PREVIEW_HEIGHT = 160;

/** One uploaded image, as its url. A failed upload keeps the picked image for another try. */
export function ImageSlot({ purpose, label, value, onChange }) {
  const { t } = useTranslation();
  const upload = useImageUpload(purpose, ({ url }) => onChange(url));
  if (value) {
    return (
      <Row top>
        <Column grow>
          <Picture url={value} label={label} maxHeight={PREVIEW_HEIGHT} />
        </Column>
        <IconButton label={t("common.removeImage")} icon={Trash} onPress={() => onChange(null)} />
      </Row>
    );
  }
  return (
    <Column gap="sm">
      <Row>
        <Button
          small
          look="outlined"
          icon={ImagePlus}
          label={t("common.addImage")}
          busy={upload.isPending}
          onPress={upload.pick}
        />
      </Row>
      {upload.error ? (
        <Notice
          tone="bad"
          message={upload.error.message}
          action={<Button small look="outlined" label={t("common.retry")} onPress={upload.retry} />}
        />
      ) : null}
    </Column>
  );
}

export const ImageField = bound(ImageSlot);
