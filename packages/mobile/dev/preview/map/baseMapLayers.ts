// The layers that draw the region's GeoJSON: parks, water, roads and labels.

import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import type { Locale } from '../../../src/config/locales';

const lightColors = {
  land: '#F1EFEA',
  park: '#CDE8C4',
  water: '#A9D7F5',
  road: '#FFFFFF',
  mainRoad: '#FDE9AE',
  roadCasing: '#D9D5CC',
  roadLabel: '#5F6368',
  placeLabel: '#56657A',
  labelHalo: '#FFFFFF',
};

type MapColors = typeof lightColors;

const darkColors: MapColors = {
  land: '#22272F',
  park: '#1F3A30',
  water: '#15304F',
  road: '#3C4450',
  mainRoad: '#5A6373',
  roadCasing: '#1A1E24',
  roadLabel: '#A9B1BD',
  placeLabel: '#B4C2D6',
  labelHalo: '#1A1E24',
};

export const MAP_COLORS = { light: lightColors, dark: darkColors };

const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary'];
const COLLECTOR_ROAD_CLASSES = ['secondary', 'tertiary'];

function matchKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function matchRoadClass(
  mainValue: number | string,
  collectorValue: number | string,
  localValue: number | string
): ExpressionSpecification {
  return [
    'match',
    ['get', 'roadClass'],
    MAIN_ROAD_CLASSES,
    mainValue,
    COLLECTOR_ROAD_CLASSES,
    collectorValue,
    localValue,
  ];
}

function buildRoadLayer(
  id: string,
  color: string | ExpressionSpecification,
  extraWidth: number
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'region',
    filter: matchKind('road'),
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': matchRoadClass(2, 1, 0),
    },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        11,
        ['+', matchRoadClass(2.2, 1.4, 0.5), extraWidth / 2],
        18,
        ['+', matchRoadClass(38, 32, 24), extraWidth],
      ],
    },
  };
}

function buildAreaLayer(kind: string, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: 'region',
    filter: matchKind(kind),
    paint: { 'fill-color': color },
  };
}

export function buildShapeLayers(colors: MapColors): LayerSpecification[] {
  return [
    buildAreaLayer('park', colors.park),
    buildAreaLayer('water', colors.water),
    {
      id: 'waterway',
      type: 'line',
      source: 'region',
      filter: matchKind('waterway'),
      paint: { 'line-color': colors.water, 'line-width': 2 },
    },
    buildRoadLayer('road-casing', colors.roadCasing, 2),
    buildRoadLayer(
      'road',
      matchRoadClass(colors.mainRoad, colors.road, colors.road),
      0
    ),
  ];
}

// The style has no `glyphs` URL, so MapLibre draws labels with local fonts.
export function buildLabelLayers(
  colors: MapColors,
  locale: Locale
): LayerSpecification[] {
  const layout: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', `name_${locale}`],
    'text-font': ['Roboto', 'Helvetica Neue', 'Arial'],
    'text-size': 11,
  };
  const paint = { 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.2 };
  return [
    {
      id: 'road-label',
      type: 'symbol',
      source: 'region',
      minzoom: 12.5,
      filter: matchKind('road'),
      layout: {
        ...layout,
        'symbol-placement': 'line',
        'symbol-sort-key': matchRoadClass(0, 1, 2),
        'text-padding': 10,
        'text-pitch-alignment': 'viewport',
      },
      paint: { ...paint, 'text-color': colors.roadLabel },
    },
    {
      id: 'place-label',
      type: 'symbol',
      source: 'region',
      filter: matchKind('place'),
      layout: { ...layout, 'text-max-width': 7, 'text-padding': 18 },
      paint: { ...paint, 'text-color': colors.placeLabel },
    },
  ];
}
