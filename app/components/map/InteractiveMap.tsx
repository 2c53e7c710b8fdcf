import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import type {Point, Size} from '../../domain/geometry/bounds';
import {
  panCamera,
  toWorldPoint,
  zoomCamera,
} from '../../domain/geometry/camera';
import {findPlaceAt, type MapHit} from '../../domain/geometry/hitTest';
import {useServices} from '../../providers/ServicesContext';
import {getCountryOutlines} from '../../services/reference/outlines';
import {SPACING} from '../../styles/tokens';
import {getMapCenter, getOpeningCamera, getWorldCamera} from './cameraPresets';
import {MapButtons} from './MapButtons';
import {MapCanvas} from './MapCanvas';
import type {StatusFilter} from './mapStatuses';
import {MapStatusSheet} from './MapStatusSheet';
import {useMapCamera} from './useMapCamera';
import {useMapContent} from './useMapContent';
import {usePreloadCitiesTab} from './usePreloadCitiesTab';

/** A finger that moves farther than this many points is panning. */
const MAX_TAP_DISTANCE = 10;
/** The points at the bottom of the map that the status sheet and its snackbar cover at the default text size. */
const SHEET_COVER_HEIGHT = 330;
/** On a shorter map, a column of buttons above the footer would reach under the header. */
const MIN_HEIGHT_FOR_BUTTON_COLUMN = 620;

interface InteractiveMapProps {
  size: Size;
  filter: StatusFilter;
  /** Drawn at the bottom, under the map's buttons. */
  footer: ReactNode;
}

export function InteractiveMap({
  size,
  filter,
  footer,
}: InteractiveMapProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device} = useServices();
  const {fontScale} = useWindowDimensions();
  const content = useMapContent(filter);
  usePreloadCitiesTab(content.cityPoints);
  const [openingCamera] = useState(() =>
    getOpeningCamera(device.getRegionCode(), size),
  );
  const camera = useMapCamera(openingCamera, size);
  const {liveCamera, cameraGesture, moveCamera} = camera;
  const [selectedPlace, setSelectedPlace] = useState<MapHit | null>(null);

  function findPlace(screenPoint: Point): MapHit | null {
    const viewport = {...liveCamera.get(), ...size};
    return findPlaceAt(
      getCountryOutlines(),
      toWorldPoint(screenPoint, viewport),
      {
        resolution: viewport.resolution,
        hiddenIso2s: content.hiddenIso2s,
      },
    );
  }

  function selectPlace(screenPoint: Point): void {
    const place = findPlace(screenPoint);
    setSelectedPlace(place);
    const coverHeight = SHEET_COVER_HEIGHT * Math.max(fontScale, 1);
    const maxY = Math.max(size.height - coverHeight, 0.4 * size.height);
    if (place && screenPoint.y > maxY) {
      moveCamera(
        panCamera(liveCamera.get(), {x: 0, y: maxY - screenPoint.y}, size),
      );
    }
  }

  function openCountry(screenPoint: Point): void {
    const place = findPlace(screenPoint);
    if (place) {
      device.playLightHaptic();
      navigation.navigate('CountryDetail', {iso2: place.countryIso2});
    }
  }

  function zoomAtCenter(factor: number): void {
    moveCamera(zoomCamera(liveCamera.get(), factor, getMapCenter(size), size));
  }

  function openChecklist(): void {
    navigation.navigate('CountryChecklist');
  }

  const gesture = Gesture.Race(
    cameraGesture,
    Gesture.LongPress()
      .withTestId('map-long-press')
      .runOnJS(true)
      .onStart(openCountry),
    Gesture.Tap()
      .withTestId('map-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .runOnJS(true)
      .onStart(selectPlace),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('map.label')}
          accessibilityHint={t('map.hint')}
          accessibilityActions={[
            {name: 'activate', label: t('map.checklist.title')},
          ]}
          onAccessibilityAction={openChecklist}
          // VoiceOver's double tap does not perform the `activate` action.
          onAccessibilityTap={openChecklist}
          collapsable={false}
          style={styles.map}>
          <MapCanvas
            size={size}
            camera={camera}
            content={content}
            selectedId={selectedPlace?.refId}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        {selectedPlace === null && (
          <MapButtons
            isHorizontal={size.height < MIN_HEIGHT_FOR_BUTTON_COLUMN}
            onZoom={zoomAtCenter}
            onShowWorld={() => moveCamera(getWorldCamera(size))}
            onOpenChecklist={openChecklist}
          />
        )}
        {footer}
      </View>
      {selectedPlace && (
        <MapStatusSheet
          place={selectedPlace}
          onClose={() => setSelectedPlace(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: {position: 'absolute', inset: 0, overflow: 'hidden'},
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
