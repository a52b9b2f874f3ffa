import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polyline, Text } from "react-native-svg";
import { color, font, size, space, textSize } from "../../constants/tokens";
import { formatNumber, inSchoolTime } from "../../services/formats";
import { Select } from "../form";
import { Detail, Panel } from "../kit";

const HEIGHT = 190;
const MARGIN = { top: space.lg, bottom: space.lg, left: space.xl };
const GUIDES = [0, 25, 50, 75, 100];
const LABEL_WIDTH = 52;

const yOf = (score) => MARGIN.top + ((100 - score) / 100) * (HEIGHT - MARGIN.top - MARGIN.bottom);

const Label = (text) => (
  <Text
    fontFamily={font.body}
    fontSize={textSize.xs}
    fill={color.muted}
    textAnchor="middle"
    {...text}
  />
);

function Plot({ scores, width }) {
  const step = (width - MARGIN.left) / scores.length;
  const xOf = (index) => MARGIN.left + step * (index + 0.5);
  const labelEvery = Math.ceil(LABEL_WIDTH / step);
  return (
    <Svg width={width} height={HEIGHT}>
      {GUIDES.map((score) => (
        <G key={score}>
          <Line x1={MARGIN.left} x2={width} y1={yOf(score)} y2={yOf(score)} stroke={color.rule} />
          <Label x={MARGIN.left - space.xs} y={yOf(score) + space.xs} textAnchor="end">
            {score}
          </Label>
        </G>
      ))}
      <Polyline
        points={scores.map(({ score }, index) => `${xOf(index)},${yOf(score)}`).join(" ")}
        fill="none"
        stroke={color.sky}
        strokeWidth={size.outline}
      />
      {scores.map(({ id, score, date }, index) => (
        <G key={id}>
          <Circle cx={xOf(index)} cy={yOf(score)} r={space.xs} fill={color.navy} />
          {index % labelEvery === Math.floor(labelEvery / 2) ? (
            <>
              <Label
                x={xOf(index)}
                y={yOf(score) - space.sm}
                fill={color.navy}
                fontFamily={font.bold}
              >
                {formatNumber(score)}
              </Label>
              <Label x={xOf(index)} y={HEIGHT - space.xs}>
                {inSchoolTime(date).format("D MMM")}
              </Label>
            </>
          ) : null}
        </G>
      ))}
    </Svg>
  );
}

/** Scores in the order they were earned, for every subject or one. */
export function ScorePlot({ title, scores }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState(null);
  const subjects = [...new Set(scores.map(({ subjectName }) => subjectName))].sort();
  const subject = subjects.includes(chosen) ? chosen : null;
  const shown = scores.filter(({ subjectName }) => !subject || subjectName === subject);
  return (
    <Panel title={title}>
      {subjects.length > 1 ? (
        <Select
          label={t("common.subject")}
          none={t("teaching.allSubjects")}
          options={subjects.map((name) => ({ value: name, label: name }))}
          value={subject}
          onChange={setChosen}
        />
      ) : null}
      {shown.length ? (
        <View
          accessible
          role="img"
          aria-label={shown.map((work) => `${work.title}: ${formatNumber(work.score)}`).join("; ")}
          style={{ height: HEIGHT, overflow: "hidden" }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > MARGIN.left ? <Plot scores={shown} width={width} /> : null}
        </View>
      ) : null}
      <Detail>{t(shown.length ? "teaching.scoresHint" : "teaching.noScores")}</Detail>
    </Panel>
  );
}
