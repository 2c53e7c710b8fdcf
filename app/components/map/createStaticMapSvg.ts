import type {Size} from '../../domain/geometry/bounds';
import {getViewBox} from '../../domain/geometry/pathData';
import {getFrameViewport, type MapFrame} from './mapFrame';
import {buildStaticMapLayers, type StaticMapContent} from './staticMapLayers';

export interface StaticMapSvgOptions extends StaticMapContent, Size {
  frame: MapFrame;
}

/** Returns the picture that `StaticMap` draws as an `<svg>` element. It has no ids, so a document can hold many. */
export function createStaticMapSvg(options: StaticMapSvgOptions): string {
  const {frame, width, height, colors} = options;
  const viewport = getFrameViewport(frame, options);
  const paths = buildStaticMapLayers(viewport, options).map(
    ({d, fill, stroke, strokeWidth}) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${getViewBox(viewport)}" stroke-linejoin="round">` +
    `<rect width="100%" height="100%" fill="${colors.ocean}"/>${paths.join('')}</svg>`
  );
}
