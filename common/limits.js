export const MIN_AGE = 18;
export const MIN_BIRTH_DATE = '1900-01-01';
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 500;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const MIN_CITY_QUERY_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

export const MAX_IMAGE_BYTES = 25 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 60_000_000;

export const PAGE_SIZE = 20;
