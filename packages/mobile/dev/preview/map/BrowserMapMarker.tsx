// A MapLibre marker that shows a React view.

import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import type { MapMarkerProps } from '../../../src/services/device/mapTypes';
import { useMapContext } from './MapContext';

function createMarkerElement(): HTMLElement {
  const element = document.createElement('div');
  element.role = 'img';
  element.dataset.testid = 'map-marker';
  return element;
}

export function BrowserMapMarker({
  point: { lat, lng },
  accessibilityLabel,
  zIndex = 0,
  children,
}: MapMarkerProps): ReactElement {
  const { map } = useMapContext();
  const [element] = useState(createMarkerElement);

  useEffect(() => {
    element.ariaLabel = accessibilityLabel;
    element.style.zIndex = String(zIndex);
    const marker = new maplibregl.Marker({ element })
      .setLngLat({ lat, lng })
      .addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, element, lat, lng, accessibilityLabel, zIndex]);

  return createPortal(<View>{children}</View>, element);
}
