import openApi from '../../../server/openapi.json';
import * as limits from './limits';

test.each([
  ['MAX_NAME_LENGTH', 'ProfileUpdateRequest', 'displayName', 'maxLength'],
  ['MAX_PHONE_LENGTH', 'ProfileUpdateRequest', 'phone', 'maxLength'],
  ['MAX_TITLE_LENGTH', 'OutingDetails', 'title', 'maxLength'],
  ['MAX_PLACE_QUERY_LENGTH', 'PlaceSearchRequest', 'query', 'maxLength'],
  ['MIN_SHARE_MINUTES', 'TripStartRequest', 'customMinutes', 'minimum'],
  ['MAX_SHARE_MINUTES', 'TripStartRequest', 'customMinutes', 'maximum'],
])(
  '%s equals the limit of %s.%s',
  (constantName, schemaName, propertyName, keyword) => {
    const property =
      openApi.components.schemas[schemaName].properties[propertyName];

    expect(limits[constantName]).toBe(
      (property.anyOf?.[0] ?? property)[keyword]
    );
  }
);
