import { InsufficientSpaceError } from '../../domain/backupErrors';
import { computeSpaceShortfall } from '../../domain/backupSize';
import type { AppDependencies } from '../dependencies';

export async function requireFreeSpace(
  { fileStore }: AppDependencies,
  bytes: number,
): Promise<void> {
  const shortfallBytes = computeSpaceShortfall(bytes, await fileStore.getAvailableBytes());
  if (shortfallBytes > 0) throw new InsufficientSpaceError(shortfallBytes);
}
