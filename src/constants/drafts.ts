/** The `record_id` of the draft of a record that is not saved yet. Record ids start at 1. */
export const NEW_RECORD_DRAFT_ID = 0;
