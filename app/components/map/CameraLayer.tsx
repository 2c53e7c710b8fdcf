import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getLayerTransform,
  type Camera,
  type Viewport,
} from '../../domain/geometry/camera';

interface CameraLayerProps {
  /** What `children` are drawn for. */
  viewport: Viewport;
  /** The camera of the parent view's coordinate system. */
  parentCamera: Camera;
  children: ReactNode;
}

/** Places a drawing of `viewport` over the same part of the world in its parent. */
export function CameraLayer({
  viewport,
  parentCamera,
  children,
}: CameraLayerProps): ReactElement {
  const {width, height} = viewport;
  return (
    <View style={styles.centering}>
      <View
        style={{
          width,
          height,
          transform: getLayerTransform(viewport, parentCamera),
        }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centering: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
