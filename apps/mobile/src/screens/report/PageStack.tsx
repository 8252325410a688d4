import type { ReactNode } from 'react';
import { G, Rect, Svg } from 'react-native-svg';

import { lightColors } from '@/theme/colors';

const SIZE = { width: 132, height: 172 };
const SHEET = { x: 10, y: 10, width: 108, height: 152, rx: 3 };
const CENTER = '64 86';
const MAX_ROW_COUNT = 8;
const ROW_PITCH = 8;
/** The sheets behind the first, from the back to the front. */
const BACK_SHEET_TRANSFORMS = [`translate(5 1) rotate(7 ${CENTER})`, `rotate(3 ${CENTER})`];
/** Paper is white in both themes. */
const { surface: PAPER, divider: RULE, textPrimary: INK, controlBorder: FAINT_INK } = lightColors;

function TableRow({ y, nameWidth }: { y: number; nameWidth: number }): ReactNode {
  return (
    <>
      <Rect x={20} y={y} width={3} height={2.4} rx={1} fill={INK} />
      <Rect x={27} y={y} width={12} height={2.4} rx={1} fill={RULE} />
      <Rect x={43} y={y} width={nameWidth} height={2.4} rx={1} fill={FAINT_INK} />
      <Rect x={97} y={y} width={11} height={2.4} rx={1} fill={INK} />
      <Rect x={20} y={y + 5} width={88} height={0.5} fill={RULE} />
    </>
  );
}

/** A drawing of the report, with a row for each of the first expenses. */
export function PageStack(props: { rowCount: number; pageCount: number }): ReactNode {
  const rowCount = Math.min(props.rowCount, MAX_ROW_COUNT);
  return (
    <Svg aria-hidden {...SIZE} viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
      {BACK_SHEET_TRANSFORMS.slice(0, props.pageCount - 1).map((transform) => (
        <Rect key={transform} {...SHEET} fill={PAPER} stroke={RULE} transform={transform} />
      ))}
      <G transform={`rotate(-3 ${CENTER})`}>
        <Rect {...SHEET} fill={PAPER} stroke={RULE} />
        <Rect x={20} y={22} width={38} height={5} rx={2} fill={INK} />
        <Rect x={88} y={22} width={20} height={5} rx={2} fill={lightColors.successFill} />
        <Rect x={20} y={33} width={88} height={11} rx={2} fill={lightColors.surfaceMuted} />
        <Rect x={20} y={52} width={88} height={0.8} fill={INK} />
        {Array.from({ length: rowCount }, (_, index) => (
          <TableRow key={index} y={56 + index * ROW_PITCH} nameWidth={20 + ((index * 7) % 16)} />
        ))}
        <Rect x={86} y={58 + rowCount * ROW_PITCH} width={22} height={4} rx={2} fill={INK} />
      </G>
    </Svg>
  );
}
