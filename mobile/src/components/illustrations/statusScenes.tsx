import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { OUTLINE, PALETTE } from './palette';
import { Backdrop, Branch, Cloud, Coneflower, Lawn, Leaf, MusicNote, Sparkle } from './scenery';
import { Wren } from './Wren';

export function EmptyLibraryScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.sageBackground}>
      <Cloud x={232} y={62} color={PALETTE.white} />
      <Branch />
      <G {...OUTLINE}>
        <Path d="M176 168 l-11 5 M254 146 l11 -9 M252 161 l13 -1 M188 134 l-6 -9 M232 133 l8 -9" />
        <Path d="M166 148 C164 200 256 200 256 148Z" fill={PALETTE.wood} />
        <Path
          d="M165 149 Q163 138 178 137 Q188 129 201 132 Q214 127 225 133 Q240 130 246 138 Q260 140 256 150 Q252 160 239 158 Q228 166 215 161 Q202 166 192 160 Q172 162 165 149Z"
          fill={PALETTE.buff}
        />
        <Ellipse cx={211} cy={146} rx={33} ry={7.5} fill={PALETTE.bark} />
        <Path
          d="M176 166 L204 174 M186 175 L206 168 M214 168 L236 173 M222 176 L246 164 M200 180 h16 M174 150 l14 5 M232 154 l14 -3"
          fill="none"
          stroke={PALETTE.chestnut}
          strokeWidth={2}
        />
      </G>
      <Wren x={112} y={187} scale={0.7} tiltDegrees={3} />
      <Leaf x={250} y={112} scale={0.75} tiltDegrees={-40} color={PALETTE.gold} />
    </Backdrop>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.skyBackground}>
      <Lawn />
      <Ellipse cx={226} cy={198} rx={36} ry={7} fill={PALETTE.rain} />
      <G {...OUTLINE} strokeWidth={1.7}>
        <Cloud x={228} y={68} scale={1.5} color={PALETTE.cloud} />
      </G>
      <Path
        d="M206 96 l-3 10 M232 96 l-3 10 M257 96 l-3 10 M216 122 l-3 10 M243 122 l-3 10 M204 150 l-3 10 M229 150 l-3 10 M254 146 l-3 10 M238 174 l-2 8"
        {...OUTLINE}
        stroke={PALETTE.rain}
        strokeWidth={3.5}
      />
      <Path d="M210 198 h18 M236 198 h5" {...OUTLINE} stroke={PALETTE.glass} strokeWidth={2} />
      <Wren x={118} y={202} eye="worried">
        <G {...OUTLINE} strokeWidth={3.6}>
          <Path d="M84 44 C84 2 150 -4 176 34 C146 26 116 46 84 44Z" fill={PALETTE.leaf} />
          <Path d="M72 52 Q104 18 152 23" fill="none" strokeWidth={3} />
        </G>
      </Wren>
    </Backdrop>
  );
}

export function ContributionScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.skyBackground}>
      <Cloud x={120} y={46} scale={0.85} color={PALETTE.white} />
      <Lawn />
      <G {...OUTLINE}>
        <Rect x={243} y={130} width={14} height={70} rx={2} fill={PALETTE.darkWood} />
        <Path d="M230 88 H270 C282 88 288 98 288 108 V134 H230Z" fill={PALETTE.teal} />
        <Path d="M213 134 V108 C213 82 247 82 247 108 V134Z" fill={PALETTE.darkTeal} />
        <Path d="M264 112 V62 H282 V76 H264" fill={PALETTE.terracotta} />
        <Circle cx={264} cy={113} r={3} fill={PALETTE.gold} />
      </G>
      <Wren x={104} y={202} />
      <G transform="translate(158 109) rotate(14)" {...OUTLINE}>
        <Rect width={50} height={35} rx={4} fill={PALETTE.white} />
        <Path d="M2 2 L25 20 L48 2" fill="none" strokeWidth={2} />
        <Path
          d="M25 28 C11 19 19 9 25 16 C31 9 39 19 25 28Z"
          fill={PALETTE.terracotta}
          strokeWidth={2}
        />
      </G>
      <MusicNote x={188} y={82} scale={0.85} tiltDegrees={8} color={PALETTE.gold} />
    </Backdrop>
  );
}

export function CelebrationScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.sandBackground}>
      <Circle cx={160} cy={122} r={78} fill={PALETTE.sun} opacity={0.6} />
      <Lawn />
      <Ellipse cx={164} cy={208} rx={30} ry={5} fill={PALETTE.leaf} />
      <G {...OUTLINE} fill="none" strokeWidth={4.5}>
        <Path
          d="M72 52 l6 7 M262 134 l8 -4 M232 52 q10 2 9 -7 q0 -8 10 -7"
          stroke={PALETTE.terracotta}
        />
        <Path
          d="M46 150 l8 -3 M276 88 l5 7 M104 46 q-9 -2 -5 -9 q3 -6 -4 -9"
          stroke={PALETTE.teal}
        />
        <Path
          d="M208 32 l-3 7 M238 162 l6 6 M52 112 q-4 -9 -10 -4 q-6 4 -10 -4"
          stroke={PALETTE.leaf}
        />
      </G>
      <Sparkle x={250} y={98} scale={1.4} color={PALETTE.gold} />
      <Sparkle x={76} y={164} color={PALETTE.gold} />
      <Sparkle x={50} y={76} scale={0.8} color={PALETTE.gold} />
      <Wren x={168} y={194} scale={0.78} tiltDegrees={-7} eye="closed" bill="open" wing="raised">
        <G {...OUTLINE} strokeWidth={3.6}>
          <Path d="M102 35 L113 -6 L140 28 Q122 38 102 35Z" fill={PALETTE.teal} />
          <Path d="M111 21 Q119 21 126 17" fill="none" stroke={PALETTE.cream} />
          <Circle cx={113} cy={-7} r={6.5} fill={PALETTE.terracotta} />
        </G>
      </Wren>
    </Backdrop>
  );
}

export function SearchScene(): ReactElement {
  return (
    <Backdrop color={PALETTE.peachBackground}>
      <Cloud x={108} y={48} scale={0.8} color={PALETTE.white} />
      <Coneflower x={278} y={150} scale={0.75} tiltDegrees={8} color={PALETTE.gold} />
      <Lawn />
      <Wren x={110} y={202} />
      <G transform="translate(228 106) rotate(16)" {...OUTLINE}>
        <Rect x={-4} y={40} width={8} height={16} fill={PALETTE.gold} />
        <Rect x={-7.5} y={54} width={15} height={52} rx={7} fill={PALETTE.chestnut} />
        <Circle r={43} fill={PALETTE.gold} />
        <Circle r={34} fill={PALETTE.glass} />
        <Path
          d="M-2 17 C-18 6 -12 -16 7 -25 C13 -17 14 -9 13 -4 L7 0 L12 2 C10 9 5 15 -2 17Z"
          fill={PALETTE.teal}
        />
        <Path d="M-4 26 Q-2 6 3 -11" fill="none" strokeWidth={2} />
      </G>
    </Backdrop>
  );
}
