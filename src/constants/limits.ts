/** Text limits count Unicode code points. */
export const MAX_RECORD_NOTE_LENGTH = 1000;
export const MAX_DOSE_NOTE_LENGTH = 200;
export const MAX_DRESSING_NAME_LENGTH = 40;
export const MAX_DRESSING_SIZE_LENGTH = 20;
export const MAX_REMINDER_TITLE_LENGTH = 60;

export const MAX_PHOTOS_PER_RECORD = 6;
export const MAX_DRESSING_USE_COUNT = 99;
export const MAX_TYPED_QUANTITY = 9999;

/** How far ahead of the clock a record or dose may be dated. */
export const MAX_FUTURE_MINUTES = 5;
