import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { getWrenLayers, type WrenPose } from './wrenLayers';

type WrenProps = Partial<WrenPose> & {
  /** Scene coordinates of the point between the feet. */
  x: number;
  y: number;
  scale?: number;
  tiltDegrees?: number;
  /** Accessories, in the character's own coordinates. */
  children?: ReactNode;
};

export function Wren({
  x,
  y,
  scale = 0.74,
  tiltDegrees = 0,
  eye = 'open',
  bill = 'closed',
  wing = 'folded',
  children,
}: WrenProps): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${tiltDegrees}) scale(${scale}) translate(-110 -190)`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {getWrenLayers({ eye, bill, wing }).map((layer, layerIndex) => (
        <Path key={layerIndex} {...layer} />
      ))}
      {children}
    </G>
  );
}
