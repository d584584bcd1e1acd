// firestore.rules repeats the limits of the fields that clients write.

export const MAX_NAME_LENGTH = 80;
export const MAX_CITY_LENGTH = 60;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PIX_KEY_LENGTH = 77;

export const MIN_STORE_SLUG_LENGTH = 3;
export const MAX_STORE_SLUG_LENGTH = 30;

export const MAX_PRODUCT_NAME_LENGTH = 160;
export const MAX_PRODUCT_CODE_LENGTH = 40;
export const MAX_BRAND_LENGTH = 60;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_PHOTO_URL_LENGTH = 1000;
export const MAX_PHOTO_BYTES = 300_000;
export const MAX_REPURCHASE_DAYS = 730;
export const MAX_DISCOUNT_PCT = 60;

/** R$ 9.999.999,99. */
export const MAX_AMOUNT_CENTS = 999_999_999;
export const MAX_LINE_COUNT = 50;
export const MAX_SALE_QUANTITY = 999;
export const MAX_INSTALMENT_COUNT = 12;
export const MAX_PAYMENT_COUNT = 200;

export const MAX_ORDER_QUANTITY = 99;
export const MAX_ORDER_NOTE_LENGTH = 500;

export const MAX_REMINDER_DATE_COUNT = 12;
export const MAX_WRITES_PER_MUTATION = 100;

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_ASSISTANT_REQUESTS_PER_DAY = 50;
