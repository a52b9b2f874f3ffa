import { useFormikContext } from "formik";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { POST_MAX_IMAGES } from "../../../rules/community.js";
import { mediaUrlOf } from "../../../rules/media.js";
import { size } from "../../constants/tokens";
import { usePostImages } from "../../hooks/usePostImages";
import { Field } from "../form";
import { Button, Column, Detail, IconButton, Picture, Row } from "../kit";

function ImageRow({ url, uri, onRemove, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Picture url={url} uri={uri} style={styles.thumbnail} />
      <Column grow gap="xs">
        {children}
      </Column>
      <IconButton
        label={t("common.removeImage")}
        icon={Trash}
        disabled={!onRemove}
        onPress={onRemove}
      />
    </Row>
  );
}

export function PostImagesField({ queue, setQueue }) {
  const { t } = useTranslation();
  const { errors } = useFormikContext();
  const images = usePostImages(queue, setQueue);
  return (
    <Field label={t("timeline.images", { limit: POST_MAX_IMAGES })} error={errors.imageKeys}>
      {images.keys.map((key) => (
        <ImageRow key={key} url={mediaUrlOf(key)} onRemove={() => images.remove(key)}>
          <Detail tone="good">{t("timeline.uploaded")}</Detail>
        </ImageRow>
      ))}
      {queue.map(({ uri, error }) => (
        <ImageRow key={uri} uri={uri} onRemove={error && (() => images.discard(uri))}>
          {error ? (
            <>
              <Detail role="alert" tone="bad">
                {error.message}
              </Detail>
              <Button
                small
                look="outlined"
                label={t("common.retry")}
                onPress={() => images.retry(uri)}
              />
            </>
          ) : (
            <Detail role="status">{t("timeline.uploading")}</Detail>
          )}
        </ImageRow>
      ))}
      {images.hasRoom ? (
        <Row>
          <Button
            small
            look="outlined"
            icon={ImagePlus}
            label={t("common.addImage")}
            onPress={images.pick}
          />
        </Row>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: size.tabBar, height: size.tabBar } });
