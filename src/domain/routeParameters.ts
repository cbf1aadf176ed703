import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { BODY_SITES } from '../constants/bodySites';

/** A row id or an index in a route. */
export const IntegerParameterSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

/** `isoDate` checks the format only, and would accept 31 February. */
export const LocalDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => isValid(parseISO(date))),
);

export const BodySiteSchema = v.picklist(BODY_SITES);
