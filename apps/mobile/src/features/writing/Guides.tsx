import { type Point, resamplePolyline, type Stroke } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { AnimatedStroke, getStrokeDuration } from '../../components/glyph/AnimatedStroke';
import { createPolylinePath } from '../../components/glyph/paths';
import { colors, PINYIN_FONT_FAMILY } from '../../theme/tokens';

const DOT_RADIUS = 38;
/** The corners of a notched arrowhead, as distances along and across the stroke from its end. */
const ARROWHEAD_CORNERS = [
  [118, 0],
  [34, 34],
  [54, 0],
  [34, -34],
];

/** An arrowhead just past the end of `median`. Its size is fixed, so it reads on the shortest dot too. */
function createArrowheadPath(median: readonly Point[]): string {
  const [previous, end] = resamplePolyline(median, 12).slice(-2);
  const angle = Math.atan2(end[1] - previous[1], end[0] - previous[0]);
  const corners = ARROWHEAD_CORNERS.map(([along, across]): Point => [
    end[0] + along * Math.cos(angle) - across * Math.sin(angle),
    end[1] + along * Math.sin(angle) + across * Math.cos(angle),
  ]);
  return `${createPolylinePath(corners)}Z`;
}

interface Props {
  stroke: Stroke;
  strokeNumber: number;
}

export function StrokeHint({ stroke, strokeNumber }: Props): ReactNode {
  return (
    <G testID={`hint-stroke-${strokeNumber}`}>
      <AnimatedStroke
        stroke={stroke}
        color={colors.hint}
        durationMs={1.5 * getStrokeDuration(stroke.median)}
      />
      <Path d={createArrowheadPath(stroke.median)} fill={colors.hint} />
    </G>
  );
}

export function StartDot({ stroke, strokeNumber }: Props): ReactNode {
  const [x, y] = stroke.median[0];
  return (
    <G testID={`start-dot-${strokeNumber}`}>
      <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.primary} stroke={colors.paper} strokeWidth={6} />
      <SvgText
        x={x}
        y={y + 16}
        fontSize={48}
        fontFamily={PINYIN_FONT_FAMILY}
        textAnchor="middle"
        fill={colors.onPrimary}
      >
        {strokeNumber}
      </SvgText>
    </G>
  );
}
