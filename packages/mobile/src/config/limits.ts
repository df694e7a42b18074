// Input limits that forms check before the server does. A test compares them with the OpenAPI file.

export const MAX_NAME_LENGTH = 40;
export const MAX_PHONE_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PLACE_QUERY_LENGTH = 200;
export const MIN_SHARE_MINUTES = 5;
export const MAX_SHARE_MINUTES = 24 * 60;
export const MAX_ERRAND_TEXT_LENGTH = 200;
export const MAX_ERRAND_ITEM_LENGTH = 80;
export const MAX_ERRAND_ITEM_COUNT = 50;
export const MAX_CHILD_AGE_YEARS = 18;
