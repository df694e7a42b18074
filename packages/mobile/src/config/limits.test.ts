import openApi from '../../../server/openapi.json';
import * as limits from './limits';

test.each([
  ['MAX_NAME_LENGTH', 'ProfileUpdateRequest', 'displayName', 'maxLength'],
  ['MAX_PHONE_LENGTH', 'ProfileUpdateRequest', 'phone', 'maxLength'],
  ['MAX_MESSAGE_LENGTH', 'MessageSendEvent', 'text', 'maxLength'],
  ['MAX_TITLE_LENGTH', 'OutingDetails', 'title', 'maxLength'],
  ['MAX_PLACE_QUERY_LENGTH', 'PlaceSearchRequest', 'query', 'maxLength'],
  ['MAX_ERRAND_TEXT_LENGTH', 'ErrandCreateRequest', 'text', 'maxLength'],
  ['MAX_ERRAND_ITEM_COUNT', 'ErrandCreateRequest', 'items', 'maxItems'],
  ['MAX_ERRAND_ITEM_LENGTH', 'ErrandCreateRequest', 'items', 'items.maxLength'],
  ['MAX_CHILD_AGE_YEARS', 'ChildCodeRequest', 'birthYear', 'x-maxAgeYears'],
  ['MIN_SHARE_MINUTES', 'TripStartRequest', 'customMinutes', 'minimum'],
  ['MAX_SHARE_MINUTES', 'TripStartRequest', 'customMinutes', 'maximum'],
])(
  '%s equals the limit of %s.%s',
  (constantName, schemaName, propertyName, keyword) => {
    const property =
      openApi.components.schemas[schemaName].properties[propertyName];

    expect(property.anyOf?.[0] ?? property).toHaveProperty(
      keyword,
      limits[constantName]
    );
  }
);
