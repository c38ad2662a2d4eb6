import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { OUTLINE, PALETTE } from './palette';
import {
  Backdrop,
  BeamedNotes,
  Branch,
  Cloud,
  Coneflower,
  Lawn,
  Leaf,
  MusicNote,
  Sparkle,
} from './scenery';
import { Wren } from './Wren';

const PICKET_POSITIONS = [4, 34, 64, 94, 168, 198, 228, 258, 288];
const WAVEFORM_HEIGHTS = [10, 24, 40, 20, 32, 12];

export function SingingScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.sandBackground}>
      <Circle cx={168} cy={104} r={84} fill={PALETTE.sun} opacity={0.35} />
      <Circle cx={168} cy={104} r={62} fill={PALETTE.sun} />
      <Cloud x={52} y={92} scale={0.75} color={PALETTE.white} />
      <Cloud x={276} y={118} scale={0.7} color={PALETTE.white} />
      <Path
        d="M0 140 C10 116 44 116 52 138 C68 128 90 136 92 154 C130 140 190 160 214 152 C222 132 250 130 260 146 C276 126 312 130 320 150 V240 H0Z"
        fill={PALETTE.paleLeaf}
      />
      <Path d="M0 186 H320 V240 H0Z" fill={PALETTE.leaf} />
      <G {...OUTLINE}>
        <Rect x={0} y={186} width={320} height={11} fill={PALETTE.wood} />
        {PICKET_POSITIONS.map((x) => (
          <Path key={x} d={`M${x} 244 V175 l11 -12 l11 12 V244Z`} fill={PALETTE.white} />
        ))}
        <Rect x={125} y={165} width={34} height={80} fill={PALETTE.wood} />
        <Rect x={118} y={158} width={48} height={10} rx={3} fill={PALETTE.darkWood} />
        <Path d="M135 177 v18 M149 186 v16 M139 205 v10" stroke={PALETTE.darkWood} />
      </G>
      <Coneflower x={48} y={150} tiltDegrees={-10} color={PALETTE.terracotta} />
      <Coneflower x={80} y={176} scale={0.85} tiltDegrees={8} color={PALETTE.gold} />
      <Coneflower x={252} y={160} tiltDegrees={10} color={PALETTE.gold} />
      <Leaf x={226} y={214} tiltDegrees={-124} color={PALETTE.leaf} />
      <Path
        d="M10 196 C24 182 46 186 50 200 C64 192 82 200 84 213 C98 206 114 214 116 226 C140 218 170 220 186 226 C190 210 210 204 222 212 C226 196 246 192 256 200 C264 182 296 182 304 196 V244 H10Z"
        fill={PALETTE.darkLeaf}
        {...OUTLINE}
      />
      <Wren x={141} y={156} scale={0.76} eye="closed" bill="open" />
      <MusicNote x={221} y={88} scale={0.85} tiltDegrees={8} color={PALETTE.terracotta} />
      <BeamedNotes x={226} y={54} scale={0.95} tiltDegrees={-6} color={PALETTE.teal} />
      <MusicNote x={267} y={85} tiltDegrees={14} color={PALETTE.gold} />
    </Backdrop>
  );
}

export function AnalysingScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.skyBackground}>
      <Branch />
      <Wren x={128} y={187} />
      <G {...OUTLINE} fill={PALETTE.white}>
        <Circle cx={170} cy={62} r={3.5} />
        <Circle cx={184} cy={55} r={5.5} />
        <Rect x={196} y={42} width={92} height={64} rx={28} />
      </G>
      {WAVEFORM_HEIGHTS.map((height, barIndex) => (
        <Rect
          key={barIndex}
          x={211 + barIndex * 11}
          y={74 - height / 2}
          width={7}
          height={height}
          rx={3.5}
          fill={height > 30 ? PALETTE.terracotta : PALETTE.teal}
        />
      ))}
      <Sparkle x={276} y={128} color={PALETTE.gold} />
      <Sparkle x={92} y={44} color={PALETTE.white} />
    </Backdrop>
  );
}

export function NoMatchScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.sandBackground}>
      <Cloud x={84} y={50} scale={0.8} color={PALETTE.white} />
      <Branch />
      <Wren x={140} y={187} tiltDegrees={-3} eye="worried" />
      <G {...OUTLINE} fill="none">
        <Path
          d="M212 58 C214 36 248 40 244 62 C242 74 227 72 225 87 M223 102 v0.5"
          stroke={PALETTE.teal}
          strokeWidth={9}
        />
        <Path
          d="M262 98 C267 86 285 93 279 104 C276 110 268 107 265 115 M262 124 v0.5"
          stroke={PALETTE.terracotta}
          strokeWidth={5.5}
        />
      </G>
    </Backdrop>
  );
}

export function MicrophoneDeniedScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.peachBackground}>
      <Lawn />
      <Wren x={114} y={202} eye="worried" />
      <G {...OUTLINE}>
        <Path d="M196 118 C196 166 256 166 256 118 M226 155 V194" fill="none" strokeWidth={4.5} />
        <Path d="M202 202 C202 187 250 187 250 202Z" fill={PALETTE.teal} />
        <Path d="M206 108 V84 C206 58 246 58 246 84 V108Z" fill={PALETTE.cloud} />
        <Path d="M206 108 V122 C206 149 246 149 246 122 V108Z" fill={PALETTE.teal} />
        <Path d="M207 86 h11 M207 97 h11 M234 97 h11" />
        <Circle cx={254} cy={70} r={19} fill={PALETTE.terracotta} />
        <Path d="M247 63 l14 14 M261 63 l-14 14" stroke={PALETTE.white} strokeWidth={4.5} />
      </G>
    </Backdrop>
  );
}

export function HeadphonesScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.sageBackground}>
      <Branch />
      <Wren x={152} y={187} scale={0.84} eye="closed">
        <G {...OUTLINE} strokeWidth={3.6}>
          <Path
            d="M96 58 C92 24 112 12 130 16 Q142 19 146 30 Q136 25 127 26 C113 27 107 40 108 58Z"
            fill={PALETTE.darkTeal}
          />
          <Circle cx={104} cy={69} r={21} fill={PALETTE.cream} />
          <Circle cx={101} cy={69} r={15} fill={PALETTE.teal} />
          <Path d="M94 68 Q95 62 101 61" fill="none" stroke={PALETTE.glass} strokeWidth={3} />
        </G>
      </Wren>
      <BeamedNotes x={240} y={70} tiltDegrees={8} color={PALETTE.terracotta} />
      <MusicNote x={258} y={128} scale={0.9} tiltDegrees={12} color={PALETTE.gold} />
      <MusicNote x={46} y={134} scale={0.9} tiltDegrees={-12} color={PALETTE.teal} />
      <Sparkle x={116} y={36} color={PALETTE.white} />
    </Backdrop>
  );
}
