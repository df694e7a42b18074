// The MapLibre style: the base map, with the app's polylines on top.

import { featureCollection, lineString } from '@turf/helpers';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { Locale } from '../../../src/config/locales';
import { convertToGeoJsonPosition } from '../../../src/helpers/geo';
import type { MapPolylineProps } from '../../../src/services/device/mapTypes';
import type { ColorScheme } from '../../../src/theme/palettes';
import { PREVIEW_API_URL } from '../apiUrl';
import {
  buildLabelLayers,
  buildShapeLayers,
  MAP_COLORS,
} from './baseMapLayers';

interface MapStyleOptions {
  colorScheme: ColorScheme;
  isBaseMapVisible: boolean;
  locale: Locale;
  polylines: MapPolylineProps[];
}

function buildPolylineLayer(isDashed: boolean): LayerSpecification {
  return {
    id: isDashed ? 'dashed-polylines' : 'solid-polylines',
    type: 'line',
    source: 'polylines',
    filter: ['==', ['get', 'isDashed'], isDashed],
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
    },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      ...(isDashed && { 'line-dasharray': [0, 2] }),
    },
  };
}

export function buildMapStyle({
  colorScheme,
  isBaseMapVisible,
  locale,
  polylines,
}: MapStyleOptions): StyleSpecification {
  if (!isBaseMapVisible) {
    return { version: 8, sources: {}, layers: [] };
  }
  const colors = MAP_COLORS[colorScheme];
  const lines = polylines
    .filter(({ points }) => points.length > 1)
    .map(({ points, color, width, isDashed = false }) =>
      lineString(points.map(convertToGeoJsonPosition), {
        color,
        width,
        isDashed,
      })
    );
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      region: { type: 'geojson', data: `${PREVIEW_API_URL}/dev/map` },
      polylines: { type: 'geojson', data: featureCollection(lines) },
    },
    layers: [
      ...buildShapeLayers(colors),
      ...buildLabelLayers(colors, locale),
      buildPolylineLayer(false),
      buildPolylineLayer(true),
    ],
  };
}
