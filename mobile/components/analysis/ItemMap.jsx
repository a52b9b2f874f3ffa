import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Rect, Text } from "react-native-svg";
import { EASY_ABOVE, HARD_BELOW, WEAK_BELOW } from "../../../rules/analysis/hints.js";
import { color, font, textSize } from "../../constants/tokens";
import { doubtsKey, fixed, needsLook, percent } from "./figures";

const HEIGHT = 320;
const MARGIN = { left: 36, right: 18, top: 32, bottom: 48 };
const DOT = 10;

const Label = (text) => (
  <Text
    fontFamily={font.body}
    fontSize={textSize.xs}
    fill={color.muted}
    textAnchor="middle"
    {...text}
  />
);

/** Every question by difficulty and discrimination. Those that need a look are numbered, and drawn on top. */
export function ItemMap({ items }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const floor = items.some(({ discrimination }) => discrimination < -0.5) ? -1 : -0.5;
  const x = (share) => MARGIN.left + share * (width - MARGIN.left - MARGIN.right);
  const y = (value) =>
    MARGIN.top + ((1 - value) / (1 - floor)) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const drawn = [...items].sort((a, b) => needsLook(a) - needsLook(b));
  return (
    <View
      accessible
      role="img"
      aria-label={t("analysis.map")}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            x={x(0)}
            y={y(1)}
            width={x(1) - x(0)}
            height={y(WEAK_BELOW) - y(1)}
            fill={color.greenTint}
          />
          <Label x={0} y={textSize.xs} textAnchor="start">
            {t("analysis.discrimination")}
          </Label>
          {[floor, 0, WEAK_BELOW, 0.6, 1].map((value) => (
            <G key={value}>
              <Line x1={x(0)} x2={x(1)} y1={y(value)} y2={y(value)} stroke={color.rule} />
              <Label x={MARGIN.left - DOT} y={y(value) + 4} textAnchor="end">
                {fixed(value, 1)}
              </Label>
            </G>
          ))}
          {[0, HARD_BELOW, EASY_ABOVE, 1].map((share) => (
            <G key={share}>
              <Line x1={x(share)} x2={x(share)} y1={y(1)} y2={y(floor)} stroke={color.rule} />
              <Label x={x(share)} y={y(floor) + 22}>
                {percent(share)}
              </Label>
            </G>
          ))}
          {Object.entries({ hard: 0.15, medium: 0.5, easy: 0.85 }).map(([level, share]) => (
            <Label key={level} x={x(share)} y={HEIGHT - 6}>
              {t(`analysis.levels.${level}`)}
            </Label>
          ))}
          {drawn.map((item) => {
            const [cx, cy] = [x(item.difficulty), y(item.discrimination)];
            if (!needsLook(item))
              return (
                <Circle
                  key={item.id}
                  cx={cx}
                  cy={cy}
                  r={DOT / 2}
                  fill={color.navy}
                  stroke={color.cream}
                />
              );
            return (
              <G key={item.id}>
                <Circle
                  cx={cx}
                  cy={cy}
                  r={DOT}
                  fill={doubtsKey(item) ? color.red : color.amber}
                  stroke={color.cream}
                />
                <Label x={cx} y={cy + 4} fill={color.white}>
                  {item.number}
                </Label>
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
