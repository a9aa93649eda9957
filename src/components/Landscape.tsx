import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { SCENES, type SceneName } from "./theme";

const RIDGE_OUTLINES = [
  "M0 96Q14 82 26 90T52 100Q70 84 84 86T112 104Q130 98 146 100Q172 86 194 70Q204 80 216 82T244 80Q258 72 270 84T298 98Q310 94 320 92",
  "M0 112Q18 104 34 112T70 118Q88 106 102 108T136 124Q160 118 178 112T214 116Q236 104 254 110T290 122Q306 116 320 118",
  "M0 138Q24 126 48 132T96 140Q120 130 142 136T190 144Q214 132 238 134T284 142Q304 136 320 134",
  "M0 156Q30 162 60 156T120 158Q150 166 182 158T246 156Q284 166 320 158",
];

/** An illustration that covers its parent, which sets the size and clips the corners. */
export function Landscape({ scene }: { scene: SceneName }) {
  const gradientId = useId();
  const { sky, sun, ridges } = SCENES[scene];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 320 180" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.6">
            {sky.map((color, index) => (
              <Stop key={color} offset={index / (sky.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="320" height="180" fill={`url(#${gradientId})`} />
        <Circle cx="178" cy="68" r="17" fill={sun} />
        {RIDGE_OUTLINES.map((outline, index) => (
          <Path key={outline} d={`${outline}V180H0Z`} fill={ridges[index]} />
        ))}
      </Svg>
    </View>
  );
}
