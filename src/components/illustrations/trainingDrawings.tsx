import {Circle, G, Path, Rect} from 'react-native-svg';

import type {Palette} from './palette';

const CALENDAR_COLUMNS = [82, 101, 120, 139];
const CALENDAR_ROWS = [56, 73, 90];

export function ShoeDrawing({paper, ink, soft, main, green, amber}: Palette) {
  return (
    <>
      <Path d="M30 58h24M20 72h30M34 86h18" stroke={soft} strokeWidth={5} />
      <Circle cx={164} cy={34} r={11} fill={amber} />
      <G transform="rotate(8 118 70)">
        <Path
          d="M66 82c-2-16 0-30 5-44 7 8 19 9 27 1l7-7c9 17 27 30 52 35 10 2 15 8 15 15z"
          fill={main}
        />
        <Path d="M66 82c-1-9-1-17 1-26 10 4 16 13 18 26z" fill={green} />
        <Path d="M112 45l-8 7M122 54l-8 7M134 61l-7 7" stroke={paper} strokeWidth={3.5} />
        <Path d="M64 79h109c3 9-5 15-16 15H73c-8 0-11-7-9-15z" fill={paper} />
        <Path d="M73 95h84" stroke={ink} strokeWidth={4} />
      </G>
    </>
  );
}

export function CalendarDrawing({paper, faint, main, green, amber}: Palette) {
  return (
    <>
      <Rect x={66} y={20} width={89} height={85} rx={12} fill={paper} />
      <Path d="M66 43V32a12 12 0 0 1 12-12h65a12 12 0 0 1 12 12v11z" fill={main} />
      <Path d="M88 14v13M133 14v13" stroke={amber} strokeWidth={5} />
      {CALENDAR_ROWS.flatMap(y =>
        CALENDAR_COLUMNS.map(x => <Circle key={`${x},${y}`} cx={x} cy={y} r={5} fill={faint} />),
      )}
      <Circle cx={120} cy={73} r={8} fill={green} />
    </>
  );
}

export function ChartDrawing({paper, faint, main, green}: Palette) {
  return (
    <>
      <Rect x={52} y={18} width={116} height={86} rx={12} fill={paper} />
      <Rect x={66} y={76} width={16} height={16} rx={4} fill={faint} />
      <Rect x={90} y={66} width={16} height={26} rx={4} fill={faint} />
      <Rect x={114} y={70} width={16} height={22} rx={4} fill={faint} />
      <Rect x={138} y={50} width={16} height={42} rx={4} fill={main} />
      <Path d="M72 62l26-14 22 6 26-21" stroke={green} strokeWidth={4} />
      <Circle cx={146} cy={33} r={6} fill={green} />
    </>
  );
}

export function TrophyDrawing({paper, soft, main, green, amber, violet}: Palette) {
  return (
    <>
      <Path
        d="M88 28H74c0 15 6 23 18 25M132 28h14c0 15-6 23-18 25"
        stroke={amber}
        strokeWidth={5}
      />
      <Path d="M86 18h48v22c0 14-8 24-20 27v11h10v8H96v-8h10V67c-12-3-20-13-20-27z" fill={amber} />
      <Path d="M110 28l4 8 9 1-7 6 2 9-8-4-8 4 2-9-7-6 9-1z" fill={paper} />
      <Rect x={54} y={94} width={112} height={12} rx={5} fill={soft} />
      <Rect x={86} y={84} width={48} height={22} rx={5} fill={main} />
      <Path d="M52 46l-7-5M168 64l8 3" stroke={green} strokeWidth={4} />
      <Path d="M58 70l-8 3M166 40l6-6" stroke={violet} strokeWidth={4} />
    </>
  );
}

export function StopwatchDrawing({paper, ink, soft, main, green, violet}: Palette) {
  return (
    <>
      <Path d="M70 20h16M78 20v12M103 38l5-5" stroke={main} strokeWidth={6} />
      <Circle cx={78} cy={65} r={32} fill={paper} stroke={main} strokeWidth={6} />
      <Path d="M78 65V42a23 23 0 0 1 20 34z" fill={green} />
      <Path d="M78 65l17 10" stroke={ink} strokeWidth={4} />
      <Circle cx={78} cy={65} r={4} fill={ink} />
      <Rect x={124} y={52} width={14} height={40} rx={4} fill={violet} />
      <Rect x={141} y={80} width={12} height={12} rx={4} fill={soft} />
      <Rect x={156} y={52} width={14} height={40} rx={4} fill={violet} />
      <Rect x={173} y={80} width={12} height={12} rx={4} fill={soft} />
    </>
  );
}

export function SummitDrawing({paper, soft, main, green, amber}: Palette) {
  return (
    <>
      <Path d="M112 100l36-48 36 48z" fill={soft} stroke={soft} strokeWidth={6} />
      <Path d="M102 40V12" stroke={amber} strokeWidth={3} />
      <Path d="M102 12l24 8-24 8z" fill={amber} stroke={amber} strokeWidth={2} />
      <Path d="M50 100l52-60 52 60z" fill={main} stroke={main} strokeWidth={6} />
      <Path
        d="M76 94c18-2 42-4 42-12s-26-6-26-14c0-6 9-8 10-16"
        stroke={paper}
        strokeWidth={3}
        strokeDasharray="0.5 7"
      />
      <Circle cx={74} cy={94} r={6} fill={green} stroke={paper} strokeWidth={2} />
    </>
  );
}

export function MapDrawing({paper, faint, main, green, amber}: Palette) {
  return (
    <>
      <Path
        d="M52 34l38-10 40 10 38-10v70l-38 10-40-10-38 10z"
        fill={paper}
        stroke={paper}
        strokeWidth={4}
      />
      <Path d="M90 22l40 10v74L90 96z" fill={faint} />
      <Path
        d="M68 84c14 2 14-26 30-26s16 22 32 20c10-1 16-8 17-18"
        stroke={main}
        strokeWidth={4}
        strokeDasharray="0.5 8"
      />
      <Circle cx={68} cy={84} r={7} fill={green} />
      <Path d="M147 58c-10-11-15-19-15-27a15 15 0 0 1 30 0c0 8-5 16-15 27z" fill={amber} />
      <Circle cx={147} cy={31} r={5.5} fill={paper} />
    </>
  );
}

export function MealDrawing({paper, faint, main, green}: Palette) {
  return (
    <>
      <Circle cx={110} cy={60} r={43} fill={paper} />
      <Circle cx={110} cy={60} r={33} stroke={faint} strokeWidth={2} />
      <Path
        d="M110 50c10-7 21 0 20 13-1 12-9 21-20 17-11 4-19-5-20-17-1-13 10-20 20-13z"
        fill={green}
      />
      <Path d="M110 47c0-8 4-12 12-12 0 8-4 12-12 12z" fill={main} />
      <Path d="M42 30v16a8 8 0 0 0 16 0V30M50 30v62M168 30v62" stroke={main} strokeWidth={4} />
      <Path d="M168 28c10 6 13 22 11 38h-11z" fill={main} />
    </>
  );
}
