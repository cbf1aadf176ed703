import * as v from 'valibot';

import { BODY_SITES } from '../constants/bodySites';

/** A row id or an index in a route. */
export const IntegerParameterSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

export const LocalDateSchema = v.pipe(v.string(), v.isoDate());

export const BodySiteSchema = v.picklist(BODY_SITES);
