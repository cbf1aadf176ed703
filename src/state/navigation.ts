import { router, useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

/** Goes back, or to Home if the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns the route's parameters parsed by `schema`, or null if they are invalid. */
export function useRouteParameters<Schema extends v.GenericSchema>(
  schema: Schema,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(schema, useLocalSearchParams());
  return result.success ? result.output : null;
}
