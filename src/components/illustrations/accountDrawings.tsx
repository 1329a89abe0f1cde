import {Circle, Path, Rect} from 'react-native-svg';

import type {Palette} from './palette';

export function PeopleDrawing({paper, main, green, amber, violet}: Palette) {
  return (
    <>
      <Circle cx={68} cy={54} r={12} fill={green} />
      <Path d="M44 96a24 25 0 0 1 48 0z" fill={green} />
      <Circle cx={152} cy={54} r={12} fill={violet} />
      <Path d="M128 96a24 25 0 0 1 48 0z" fill={violet} />
      <Circle cx={110} cy={46} r={16} fill={main} />
      <Path d="M78 102a32 35 0 0 1 64 0z" fill={main} />
      <Rect x={99} y={80} width={22} height={15} rx={3} fill={paper} />
      <Path d="M110 12v7M90 18l4 6M130 18l-4 6" stroke={amber} strokeWidth={4} />
    </>
  );
}

export function BellDrawing({paper, soft, main, green, amber}: Palette) {
  return (
    <>
      <Circle cx={110} cy={92} r={11} fill={main} />
      <Circle cx={110} cy={22} r={6} fill={amber} />
      <Path
        d="M76 88c7-8 9-16 9-34a25 27 0 0 1 50 0c0 18 2 26 9 34z"
        fill={amber}
        stroke={amber}
        strokeWidth={6}
      />
      <Path d="M95 54c0-7 3-13 9-16" stroke={paper} strokeWidth={4} />
      <Path d="M66 40c-6 10-7 21-4 31M52 36c-7 13-8 27-4 40" stroke={soft} strokeWidth={4} />
      <Path d="M154 40c6 10 7 21 4 31M168 36c7 13 8 27 4 40" stroke={soft} strokeWidth={4} />
      <Circle cx={133} cy={33} r={8} fill={green} stroke={paper} strokeWidth={3} />
    </>
  );
}

export function ShieldDrawing({paper, soft, main, green}: Palette) {
  return (
    <>
      <Path
        d="M26 78c14 0 22-14 40-14M154 58c16 0 22-12 38-12"
        stroke={soft}
        strokeWidth={5}
        strokeDasharray="0.5 10"
      />
      <Path
        d="M110 16l35 12v28c0 22-13 39-35 48-22-9-35-26-35-48V28z"
        fill={main}
        stroke={main}
        strokeWidth={5}
      />
      <Path d="M110 38l18 15v23H92V53z" fill={paper} stroke={paper} strokeWidth={4} />
      <Path d="M104 78V66a6 6 0 0 1 12 0v12z" fill={green} />
    </>
  );
}

export function EnvelopeDrawing({paper, faint, soft, main, green}: Palette) {
  return (
    <>
      <Path d="M30 60h22M38 76h16" stroke={soft} strokeWidth={5} />
      <Path d="M66 54l46-34 46 34v40H66z" fill={soft} />
      <Rect x={78} y={20} width={68} height={66} rx={7} fill={paper} />
      <Path d="M90 35h44M90 47h30" stroke={faint} strokeWidth={5} />
      <Path d="M66 54l46 27 46-27v41a9 9 0 0 1-9 9H75a9 9 0 0 1-9-9z" fill={main} />
      <Circle cx={112} cy={81} r={8} fill={green} stroke={paper} strokeWidth={3} />
    </>
  );
}

export function PadlockDrawing({paper, soft, main, amber}: Palette) {
  return (
    <>
      <Path d="M76 54V40a18 18 0 0 1 36 0v14" stroke={soft} strokeWidth={9} />
      <Rect x={62} y={50} width={64} height={52} rx={12} fill={main} />
      <Circle cx={94} cy={71} r={7} fill={paper} />
      <Path d="M94 73v13" stroke={paper} strokeWidth={6} />
      <Circle cx={154} cy={46} r={11} stroke={amber} strokeWidth={7} />
      <Path d="M154 58v38h11M154 83h8" stroke={amber} strokeWidth={7} />
    </>
  );
}

export function ArchiveDrawing({paper, faint, soft, main, green, amber}: Palette) {
  return (
    <>
      <Rect x={76} y={24} width={40} height={46} rx={6} fill={soft} transform="rotate(-12 96 47)" />
      <Rect x={102} y={14} width={42} height={52} rx={6} fill={paper} />
      <Path d="M111 26h24" stroke={faint} strokeWidth={4} />
      <Path d="M111 44l8-7 7 4 9-7" stroke={green} strokeWidth={3} />
      <Rect x={70} y={60} width={80} height={44} rx={9} fill={main} />
      <Rect x={64} y={52} width={92} height={16} rx={6} fill={amber} />
      <Path d="M99 82h22" stroke={paper} strokeWidth={7} />
    </>
  );
}
