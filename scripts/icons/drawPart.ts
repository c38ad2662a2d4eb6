import { projectPath, type Frame } from './geometry';
import type { Mark } from './marks';

/** A coloured mark in canvas coordinates. */
export type Layer = Mark & { color: string };

/** A filled outline, in canvas coordinates, with its layers clipped to it. */
type Part = {
  id: string;
  outline: string;
  color: string;
  layers: Layer[];
  outlineWidth: number;
};

export const OUTLINE_COLOR = '#2b2014';
export const WASH_FILTER =
  '<filter id="wash" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="1.6"/></filter>';

export function drawFill(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function drawStroke(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function createLayer(mark: Mark, frame: Frame, color: string): Layer {
  const path = projectPath(mark.path, frame);
  return mark.style === 'line'
    ? { ...mark, path, color, width: mark.width * frame.strokeScale }
    : { ...mark, path, color };
}

function drawLayer(layer: Layer): string {
  switch (layer.style) {
    case 'line':
      return drawStroke(layer.path, layer.color, layer.width);
    case 'wash':
      return `<g filter="url(#wash)">${drawFill(layer.path, layer.color)}</g>`;
    case 'patch':
    case 'appendage':
      return drawFill(layer.path, layer.color);
  }
}

export function drawPart({ id, outline, color, layers, outlineWidth }: Part): string {
  const appendages = layers.filter((layer) => layer.style === 'appendage');
  const silhouettePaths = [outline, ...appendages.map((layer) => layer.path)];
  return [
    // The fills cover the inner half of each stroke, which merges the paths into one silhouette.
    ...silhouettePaths.map((path) => drawStroke(path, OUTLINE_COLOR, 2 * outlineWidth)),
    // A clipPath would leave holes where paths of opposite winding overlap.
    `<mask id="${id}">${silhouettePaths.map((path) => drawFill(path, 'white')).join('')}</mask>`,
    `<g mask="url(#${id})">${drawFill(outline, color)}${layers.map(drawLayer).join('')}</g>`,
  ].join('');
}
