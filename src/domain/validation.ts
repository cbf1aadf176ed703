import * as v from 'valibot';

import { t } from '../i18n';
import { formatInteger } from './labels';

/** The longest address that SMTP accepts. */
const MAX_EMAIL_LENGTH = 254;

/** Trims `text` and converts full-width digits and letters to ASCII. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').trim();
}

function countCodePoints(text: string): number {
  return [...text].length;
}

/** Accepts text of at most `maxLength` code points, unchanged. `field` is its visible label. */
export function createTextSchema(field: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => countCodePoints(text) <= maxLength,
      ({ input }) =>
        t('common.validation.tooLong', {
          field,
          limit: formatInteger(maxLength),
          length: formatInteger(countCodePoints(input)),
        }),
    ),
  );
}

/** Accepts a name that is not blank, without its surrounding spaces. */
export function createNameSchema(field: string, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(t('common.validation.required', { field })),
    createTextSchema(field, maxLength),
  );
}

/** Parses a typed integer such as `12`, `１２` or `1,000`. */
export function createIntegerSchema(
  field: string,
  minimum: number,
  maximum: number,
): v.GenericSchema<string, number> {
  const message = t('common.validation.integerRange', {
    field,
    minimum: formatInteger(minimum),
    maximum: formatInteger(maximum),
  });
  return v.pipe(
    v.string(),
    v.transform(normalizeTypedText),
    v.regex(/^(\d+|\d{1,3}(,\d{3})+)$/, message),
    v.transform((text) => Number(text.replaceAll(',', ''))),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

/** Parses a typed e-mail address. A blank field gives null. */
export const OptionalEmailSchema: v.GenericSchema<string, string | null> = v.pipe(
  v.string(),
  v.transform((text) => normalizeTypedText(text) || null),
  v.nullable(
    v.pipe(
      v.string(),
      v.maxLength(MAX_EMAIL_LENGTH, t('common.validation.email')),
      v.rfcEmail(t('common.validation.email')),
      v.regex(/@.+\./, t('common.validation.email')),
    ),
  ),
);

/** One message for each invalid field, keyed in the order in which the form shows the fields. */
export type FieldMessages<Field extends string> = Partial<Record<Field, string>>;

export type FormResult<Output, Field extends string> =
  { isValid: true; output: Output } | { isValid: false; messages: FieldMessages<Field> };

/** Validates `values` against an object schema whose keys are the form's fields. */
export function parseForm<Input extends object, Output>(
  schema: v.GenericSchema<Input, Output>,
  values: Input,
): FormResult<Output, keyof Input & string> {
  const result = v.safeParse(schema, values);
  if (result.success) return { isValid: true, output: result.output };

  const messages: FieldMessages<keyof Input & string> = {};
  for (const issue of result.issues) {
    const field = issue.path?.[0].key as keyof Input & string;
    messages[field] ??= issue.message;
  }
  return { isValid: false, messages };
}
