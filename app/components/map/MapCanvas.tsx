import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {Size} from '../../domain/geometry/bounds';
import {getLayerTransform, type Camera} from '../../domain/geometry/camera';
import {CameraLayer} from './CameraLayer';
import {DetailLayer} from './DetailLayer';
import {getDetailViewport, WORLD_LAYER_VIEWPORT} from './mapScenes';
import type {MapCamera} from './useMapCamera';
import type {MapContent} from './useMapContent';
import {WorldLayer} from './WorldLayer';

interface MapCanvasProps {
  size: Size;
  camera: MapCamera;
  content: MapContent;
  selectedId: string | undefined;
}

/**
 * The coordinate system of the animated view. It never changes, so a newly drawn detail layer
 * and its position arrive in one React commit, with no animated value to reset in the same frame.
 */
const CANVAS_CAMERA: Camera = {x: 0, y: 0, resolution: 200};

export function MapCanvas({
  size,
  camera,
  content,
  selectedId,
}: MapCanvasProps): ReactElement {
  const {liveCamera, settledCamera} = camera;
  const viewport = useMemo(
    () => getDetailViewport(settledCamera, size),
    [settledCamera, size],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getLayerTransform(CANVAS_CAMERA, liveCamera.get()),
  }));

  return (
    <Animated.View aria-hidden style={[styles.canvas, animatedStyle]}>
      <CameraLayer viewport={WORLD_LAYER_VIEWPORT} parentCamera={CANVAS_CAMERA}>
        <WorldLayer statuses={content.statuses} />
      </CameraLayer>
      <CameraLayer viewport={viewport} parentCamera={CANVAS_CAMERA}>
        <DetailLayer
          viewport={viewport}
          content={content}
          selectedId={selectedId}
        />
      </CameraLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
