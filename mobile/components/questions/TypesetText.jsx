import { NotoNaskhArabic_400Regular } from "@expo-google-fonts/noto-naskh-arabic/400Regular";
import { loadAsync } from "expo-font";
import { StyleSheet, Text, View } from "react-native";
import { hasArabic, linesOf, spokenOf } from "../../../rules/richText.js";
import { directedRunsOf, isRightToLeft, runsOf } from "../../../rules/writingDirection.js";
import { textSize } from "../../constants/tokens";
import { Body } from "../kit";
import { Formula } from "./Formula";

const ARABIC_FONT = "NotoNaskhArabic";

/** Gives the font's name once it can be used. */
export async function loadArabicFont() {
  await loadAsync(ARABIC_FONT, NotoNaskhArabic_400Regular);
  return ARABIC_FONT;
}

/** Vowel marks need a larger size and a taller line than Latin letters do. */
const Words = ({ text, arabicFont, style, ...body }) => (
  <Body
    selectable={false}
    style={[style, hasArabic(text) && styles.tall, isRightToLeft(text) && styles.fromRight]}
    {...body}
  >
    {directedRunsOf(text).map((run, index) =>
      run.isArabic ? (
        <Text key={index} style={[styles.arabic, { fontFamily: arabicFont }]}>
          {run.text}
        </Text>
      ) : (
        run.text
      ),
    )}
  </Body>
);

const wordsOf = (text) =>
  runsOf(text).flatMap((run) => (run.isArabic ? run.text : run.text.match(/\S+\s*|\s+/g)));

/** Word by word, since phones cannot set a drawing on the baseline within a text. */
function Line({ parts, ...body }) {
  const spoken = spokenOf(parts);
  if (!parts.some(({ tex }) => tex)) return <Words text={spoken || " "} {...body} />;
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      style={[styles.flow, isRightToLeft(spoken) && styles.flowFromRight]}
    >
      {parts.flatMap(({ text, tex }, at) =>
        tex ? (
          <Formula key={at} tex={tex} />
        ) : (
          wordsOf(text).map((word, index) => <Words key={`${at}:${index}`} text={word} {...body} />)
        ),
      )}
    </View>
  );
}

export const TypesetText = ({ text, ...body }) => (
  <View style={styles.lines}>
    {linesOf(text).map((parts, index) => (
      <Line key={index} parts={parts} {...body} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
  flow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  flowFromRight: { flexDirection: "row-reverse" },
  tall: { lineHeight: textSize.xl * 2 },
  arabic: { fontSize: textSize.xl },
  fromRight: { textAlign: "right", writingDirection: "rtl" },
});
