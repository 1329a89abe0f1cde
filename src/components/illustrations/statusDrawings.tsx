import {Circle, G, Path, Rect} from 'react-native-svg';

import type {Palette} from './palette';

const LIST_ROWS = [38, 60, 82];

export function MagnifierDrawing({paper, faint, main, amber}: Palette) {
  return (
    <>
      <Rect x={56} y={20} width={84} height={80} rx={12} fill={paper} />
      {LIST_ROWS.map(y => (
        <G key={y}>
          <Circle cx={73} cy={y} r={6} fill={faint} />
          <Path d={`M88 ${y}h36`} stroke={faint} strokeWidth={6} />
        </G>
      ))}
      <Path d="M153 79l17 17" stroke={amber} strokeWidth={10} />
      <Circle cx={134} cy={60} r={24} fill={paper} stroke={main} strokeWidth={7} />
      <Path d="M121 58a13 13 0 0 1 11-11" stroke={faint} strokeWidth={4} />
    </>
  );
}

export function SignpostDrawing({paper, soft, main, green, amber}: Palette) {
  return (
    <>
      <Path d="M110 16v86M66 103h88" stroke={soft} strokeWidth={7} />
      <Path d="M86 26h56l12 11-12 11H86z" fill={main} stroke={main} strokeWidth={5} />
      <Path d="M134 58H78L66 69l12 11h56z" fill={amber} stroke={amber} strokeWidth={5} />
      <Path d="M98 37h36M86 69h36" stroke={paper} strokeWidth={4} strokeDasharray="0.5 9" />
      <Path d="M136 98l-3-8M142 98l3-11M84 98l-2-7" stroke={green} strokeWidth={3.5} />
    </>
  );
}

export function BrokenLinkDrawing({main, amber, violet}: Palette) {
  return (
    <G transform="rotate(-18 110 60)">
      <Path d="M94 43H68a17 17 0 0 0 0 34h26M76 60h22" stroke={main} strokeWidth={10} />
      <Path d="M126 43h26a17 17 0 0 1 0 34h-26M144 60h-22" stroke={violet} strokeWidth={10} />
      <Path
        d="M110 20v10M96 22l4 7M124 22l-4 7M110 100V90M96 98l4-7M124 98l-4-7"
        stroke={amber}
        strokeWidth={4}
      />
    </G>
  );
}

export function CloudDrawing({paper, soft, main, amber}: Palette) {
  return (
    <>
      <Path d="M134 58a14 14 0 0 1 4-27 19 19 0 0 1 35 4 12 12 0 0 1 0 23z" fill={soft} />
      <Path d="M72 92a22 22 0 0 1-2-44 32 32 0 0 1 62 2 21 21 0 0 1 6 42z" fill={paper} />
      <Path d="M82 61a29 29 0 0 1 40 0M91 71a16 16 0 0 1 22 0" stroke={main} strokeWidth={5} />
      <Circle cx={102} cy={80} r={4} fill={main} />
      <Path d="M83 44l39 39" stroke={amber} strokeWidth={5} />
    </>
  );
}

export function ConeDrawing({paper, soft, main, amber}: Palette) {
  return (
    <>
      <Path
        d="M28 86c16 0 22 12 40 12M152 98c18 0 22-14 40-14"
        stroke={soft}
        strokeWidth={5}
        strokeDasharray="0.5 10"
      />
      <Path d="M105 20h10l22 76H83z" fill={amber} stroke={amber} strokeWidth={5} />
      <Path d="M97 39h26l3.7 13H93.3zM89.4 65h41.2l3.8 13H85.6z" fill={paper} />
      <Rect x={72} y={93} width={76} height={11} rx={5} fill={main} />
    </>
  );
}
