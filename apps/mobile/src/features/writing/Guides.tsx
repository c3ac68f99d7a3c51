import { getDistance, interpolatePoint, type Point, resamplePolyline, type Stroke } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { AnimatedStroke, getStrokeDuration } from '../../components/glyph/AnimatedStroke';
import { createPolylinePath } from '../../components/glyph/paths';
import { colors, PINYIN_FONT_FAMILY } from '../../theme/tokens';

const DOT_RADIUS = 38;
const ARROW_GAP = 34;
const ARROW_LENGTH = 56;
const ARROW_HALF_WIDTH = 30;

/** A triangle just past the end of `median`. Its size is fixed, so it reads on the shortest dot too. */
function createArrowheadPath(median: readonly Point[]): string {
  const [previous, end] = resamplePolyline(median, 12).slice(-2);
  const step = Math.max(1, getDistance(previous, end));
  const base = interpolatePoint(previous, end, 1 + ARROW_GAP / step);
  const tip = interpolatePoint(previous, end, 1 + (ARROW_GAP + ARROW_LENGTH) / step);
  const x = ((end[1] - previous[1]) / step) * ARROW_HALF_WIDTH;
  const y = ((previous[0] - end[0]) / step) * ARROW_HALF_WIDTH;
  return `${createPolylinePath([[base[0] + x, base[1] + y], tip, [base[0] - x, base[1] - y]])}Z`;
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
