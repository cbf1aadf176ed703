import { useRouter } from 'expo-router';

import type { BodySite } from '../types/bodySite';
import type { LocalDate } from '../types/time';

/** Returns the handler of every 新しい記録 button. The form itself asks about an existing draft. */
export function useStartRecord(): (options?: { date?: LocalDate; bodySite?: BodySite }) => void {
  const router = useRouter();
  return (options) => router.navigate({ pathname: '/record-form', params: options });
}
