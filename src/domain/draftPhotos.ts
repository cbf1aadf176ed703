import { SENSITIVE_BODY_SITES } from '../constants/bodySites';
import { MAX_PHOTOS_PER_RECORD } from '../constants/limits';
import type { BodySite } from '../types/bodySite';
import type { PhotoInput } from '../types/photo';
import type { PendingPhoto, RecordDraft } from '../types/recordDraft';

function listSensitiveSites(photo: PhotoInput, recordSites: readonly BodySite[]): BodySite[] {
  const photoSites = photo.bodySite === null ? recordSites : [photo.bodySite];
  return photoSites.filter((site) => SENSITIVE_BODY_SITES.includes(site));
}

/**
 * Clears each assignment to a site that `draft` lacks, and marks a photo as sensitive when it
 * gains a sensitive site. Comparing with `previousDraft` lets the user clear the mark afterwards.
 */
export function reconcilePhotos(previousDraft: RecordDraft, draft: RecordDraft): RecordDraft {
  const photos = draft.photos.map((photo) => {
    const bodySite = draft.bodySites.find((site) => site === photo.bodySite) ?? null;
    const previousPhoto = previousDraft.photos.find(({ fileName }) => fileName === photo.fileName);
    const previousSites = previousPhoto
      ? listSensitiveSites(previousPhoto, previousDraft.bodySites)
      : [];
    const hasGainedSensitiveSite = listSensitiveSites({ ...photo, bodySite }, draft.bodySites).some(
      (site) => !previousSites.includes(site),
    );
    return { ...photo, bodySite, isSensitive: photo.isSensitive || hasGainedSensitiveSite };
  });
  return { ...draft, photos };
}

export function countFreePhotoSlots({ photos, pendingPhotos }: RecordDraft): number {
  return MAX_PHOTOS_PER_RECORD - photos.length - pendingPhotos.length;
}

export function addPendingPhotos(draft: RecordDraft, photos: readonly PendingPhoto[]): RecordDraft {
  const acceptedPhotos = photos.slice(0, countFreePhotoSlots(draft));
  return { ...draft, pendingPhotos: [...draft.pendingPhotos, ...acceptedPhotos] };
}

/** Replaces the pending photo `source` with the `photo` that was imported from it. */
export function addImportedPhoto(
  draft: RecordDraft,
  source: PendingPhoto,
  photo: PhotoInput,
): RecordDraft {
  return reconcilePhotos(draft, {
    ...draft,
    photos: [...draft.photos, photo],
    pendingPhotos: draft.pendingPhotos.filter(({ fileName }) => fileName !== source.fileName),
  });
}
