// The preview's map: MapLibre GL over the region's GeoJSON, with no tile server.

import type { Map as MapLibreMap } from 'maplibre-gl';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeoPoint } from '../../../src/helpers/geo';
import type {
  MapPolylineProps,
  MapViewProps,
} from '../../../src/services/device/mapTypes';
import type { ObservableValue } from '../../fakes/ObservableValue';
import { MAP_COLORS } from './baseMapLayers';
import { applyCamera } from './mapCamera';
import { MapContext } from './MapContext';
import { mapSettings } from './mapSettings';
import { buildMapStyle } from './mapStyle';

function useSetting<Value>(setting: ObservableValue<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.getValue);
}

export function BrowserMapView({
  camera,
  topInset,
  bottomInset,
  colorScheme,
  accessibilityLabel,
  onPress,
  onPan,
  onLoadFailure,
  children,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const hasAppliedCamera = useRef(false);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [mapHeight, setMapHeight] = useState(0);
  const [polylines, setPolylines] = useState<MapPolylineProps[]>([]);
  const isBaseMapVisible = useSetting(mapSettings.isBaseMapVisible);
  const hasLoadFailed = useSetting(mapSettings.hasLoadFailed);
  const locale = useSetting(mapSettings.locale);

  const handlePress = useEffectEvent(({ lat, lng }: GeoPoint) =>
    onPress?.({ lat, lng })
  );
  const handlePan = useEffectEvent(() => onPan?.());
  const handleLoadFailure = useEffectEvent(onLoadFailure);

  useEffect(() => {
    const newMap = new maplibregl.Map({
      container: containerRef.current as HTMLDivElement,
      style: { version: 8, sources: {}, layers: [] },
      attributionControl: false,
      fadeDuration: 0,
    });
    newMap.once('style.load', () => setMap(newMap));
    newMap.on('click', event => handlePress(event.lngLat));
    newMap.on('dragstart', () => handlePan());
    newMap.on('idle', () => newMap.getContainer().removeAttribute('aria-busy'));
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    if (map) {
      map.getContainer().setAttribute('aria-busy', 'true');
      map.setStyle(
        buildMapStyle({ colorScheme, isBaseMapVisible, locale, polylines })
      );
      map.triggerRepaint();
    }
  }, [map, colorScheme, isBaseMapVisible, locale, polylines]);

  useEffect(() => {
    if (map && camera && mapHeight > 0) {
      const animate =
        hasAppliedCamera.current && mapSettings.isBaseMapVisible.getValue();
      applyCamera(map, camera, { mapHeight, topInset, bottomInset, animate });
      hasAppliedCamera.current = true;
    }
  }, [map, camera, mapHeight, topInset, bottomInset]);

  useEffect(() => {
    if (hasLoadFailed) {
      handleLoadFailure();
    }
  }, [hasLoadFailed]);

  const addPolyline = useCallback((polyline: MapPolylineProps) => {
    setPolylines(current => [...current, polyline]);
    return () =>
      setPolylines(current => current.filter(other => other !== polyline));
  }, []);
  const context = useMemo(
    () => map && { map, addPolyline },
    [map, addPolyline]
  );

  return (
    <View
      testID="map"
      aria-label={accessibilityLabel}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: MAP_COLORS[colorScheme].land },
      ]}
      onLayout={event => {
        map?.resize();
        setMapHeight(event.nativeEvent.layout.height);
      }}
    >
      <div ref={containerRef} className="map" dir="ltr" aria-busy />
      {context && <MapContext value={context}>{children}</MapContext>}
    </View>
  );
}
