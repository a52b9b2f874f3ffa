import { useQuery } from "@tanstack/react-query";
import ImageOff from "lucide-react-native/icons/image-off";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { color } from "../../constants/tokens";
import { localImage } from "../../services/api/media";
import { IconButton } from "./Button";

const MAX_HEIGHT = 360;

function useNaturalSize(uri) {
  const [natural, setNatural] = useState();
  useEffect(() => {
    if (uri)
      Image.getSize(
        uri,
        (width, height) => setNatural({ width, height }),
        () => setNatural(undefined),
      );
  }, [uri]);
  return natural;
}

/** A stored image (`url`) or one on the device (`uri`). It keeps its own shape, unless `style` gives it one to fill. */
export function Picture({
  url,
  uri: ownUri,
  label,
  maxHeight = MAX_HEIGHT,
  style,
  resizeMode = "cover",
}) {
  const { t } = useTranslation();
  const {
    data: uri = ownUri,
    error,
    refetch,
  } = useQuery({ ...localImage(url), enabled: Boolean(url) });
  const natural = useNaturalSize(style ? undefined : uri);
  const aspectRatio = natural ? natural.width / natural.height : 2;
  const shape = style ?? {
    width: "100%",
    aspectRatio,
    maxWidth: Math.min(natural?.width ?? Infinity, maxHeight * aspectRatio),
  };
  if (uri)
    return (
      <Image
        source={{ uri }}
        alt={label ?? t("common.image")}
        aria-label={label ?? t("common.image")}
        resizeMode={resizeMode}
        style={shape}
      />
    );
  return (
    <View style={[shape, styles.waiting]}>
      {error ? (
        <IconButton label={t("common.imageFailed")} icon={ImageOff} onPress={refetch} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { backgroundColor: color.navyTint, alignItems: "center", justifyContent: "center" },
});
