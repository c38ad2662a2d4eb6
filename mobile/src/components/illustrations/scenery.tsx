import { useId, type ReactElement, type ReactNode } from 'react';
import { ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { OUTLINE, PALETTE } from './palette';

const BACKDROP_PATH =
  'M10 128 C4 66 48 14 122 8 C160 5 186 12 222 12 C284 13 316 62 313 122 C310 190 268 233 188 234 C152 235 128 231 98 229 C44 225 15 184 10 128Z';

type Position = { x: number; y: number };
type OrnamentProps = Position & { color: string; scale?: number; tiltDegrees?: number };

function formatTransform({ x, y, scale = 1, tiltDegrees = 0 }: OrnamentProps): string {
  return `translate(${x} ${y}) rotate(${tiltDegrees}) scale(${scale})`;
}

/** Clips a scene to a light shape, which keeps its dark outlines visible on a dark page. */
export function Backdrop({
  color,
  children,
}: {
  color: string;
  children: ReactNode;
}): ReactElement {
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={BACKDROP_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d="M0 0 H320 V240 H0Z" fill={color} />
        {children}
      </G>
    </>
  );
}

export function Lawn(): ReactElement {
  return (
    <>
      <Path d="M0 196 Q150 168 320 194 V240 H0Z" fill={PALETTE.paleLeaf} />
      <Path
        d="M66 207 l-3 -7 M71 207 l2 -9 M168 223 l-3 -7 M173 223 l2 -9 M240 214 l-3 -6 M245 214 l2 -8"
        {...OUTLINE}
        stroke={PALETTE.leaf}
      />
    </>
  );
}

export function Leaf(props: OrnamentProps): ReactElement {
  return (
    <G transform={formatTransform(props)} {...OUTLINE}>
      <Path d="M0 0 C4 -12 20 -13 31 0 C20 13 4 12 0 0Z" fill={props.color} />
      <Path d="M-3 0 H17" strokeWidth={2} />
    </G>
  );
}

/** A perch whose upper edge is at y = 188 between x = 120 and x = 180. */
export function Branch(): ReactElement {
  return (
    <>
      <Leaf x={226} y={184} tiltDegrees={-58} color={PALETTE.leaf} />
      <Leaf x={208} y={195} tiltDegrees={34} color={PALETTE.darkLeaf} />
      <Leaf x={252} y={180} tiltDegrees={-20} color={PALETTE.leaf} />
      <Leaf x={62} y={189} tiltDegrees={-128} color={PALETTE.darkLeaf} />
      <Path
        d="M0 196 C70 184 180 194 250 178 Q255 180 251 184 C190 204 80 198 0 214Z"
        fill={PALETTE.darkWood}
        {...OUTLINE}
      />
    </>
  );
}

export function Cloud(props: OrnamentProps): ReactElement {
  return (
    <Path
      transform={formatTransform(props)}
      d="M-24 10 C-37 10 -37 -7 -23 -7 C-22 -22 0 -25 6 -12 C14 -17 24 -12 24 -5 C36 -5 36 10 24 10Z"
      fill={props.color}
    />
  );
}

export function MusicNote(props: OrnamentProps): ReactElement {
  return (
    <G transform={formatTransform(props)} {...OUTLINE} fill={props.color}>
      <Path d="M6 -1 V-25 C9 -20 18 -20 16 -10 C14 -15 10 -16 6 -16" />
      <Ellipse rx={6.5} ry={5.2} transform="rotate(-20)" />
    </G>
  );
}

export function BeamedNotes(props: OrnamentProps): ReactElement {
  return (
    <G transform={formatTransform(props)} {...OUTLINE} fill={props.color}>
      <Path d="M6 -1 V-18 M26 -5 V-22 M6 -25 L26 -29 V-22 L6 -18Z" />
      <Ellipse rx={6.5} ry={5.2} transform="rotate(-20)" />
      <Ellipse rx={6.5} ry={5.2} transform="translate(20 -4) rotate(-20)" />
    </G>
  );
}

export function Sparkle(props: OrnamentProps): ReactElement {
  return (
    <Path
      transform={formatTransform(props)}
      d="M0 -9 Q1.5 -1.5 9 0 Q1.5 1.5 0 9 Q-1.5 1.5 -9 0 Q-1.5 -1.5 0 -9Z"
      fill={props.color}
    />
  );
}

export function Coneflower(props: OrnamentProps): ReactElement {
  return (
    <G transform={formatTransform(props)} {...OUTLINE} strokeWidth={2.2}>
      <Path d="M0 0 Q-3 40 1 90" fill="none" />
      {[-72, 72, -36, 36, 0].map((degrees) => (
        <Path
          key={degrees}
          transform={`rotate(${degrees})`}
          d="M0 0 C-7 8 -6 21 0 21 C6 21 7 8 0 0Z"
          fill={props.color}
        />
      ))}
      <Path d="M-8 2 C-9 -11 9 -11 8 2 Q0 7 -8 2Z" fill={PALETTE.chestnut} />
    </G>
  );
}
