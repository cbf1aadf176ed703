import { reconcilePhotos } from '../../src/domain/draftPhotos';
import { EMPTY_DRAFT } from '../../src/domain/recordDraft';
import type { BodySite } from '../../src/types/bodySite';
import type { PhotoInput } from '../../src/types/photo';

const PHOTO: PhotoInput = {
  fileName: 'a',
  width: 4,
  height: 3,
  bytes: { full: 3, standard: 2, strong: 1 },
  exifTakenAt: null,
  bodySite: null,
  isSensitive: false,
};

function changeSites(photo: PhotoInput, before: BodySite[], after: BodySite[]): PhotoInput {
  const draft = { ...EMPTY_DRAFT, photos: [photo], bodySites: before };
  return reconcilePhotos(draft, { ...draft, bodySites: after }).photos[0];
}

it.each(['genital', 'buttocks'] as const)('marks a photo that gains the site %s', (site) => {
  expect(changeSites(PHOTO, ['back'], ['back', site]).isSensitive).toBe(true);
});

it('does not mark a photo that is assigned to another site', () => {
  const photo: PhotoInput = { ...PHOTO, bodySite: 'back' };

  expect(changeSites(photo, ['back'], ['back', 'genital']).isSensitive).toBe(false);
});

it('marks a photo whose cleared assignment leaves it with a sensitive site', () => {
  const photo: PhotoInput = { ...PHOTO, bodySite: 'back' };

  expect(changeSites(photo, ['back', 'genital'], ['genital']).isSensitive).toBe(true);
});

it('clears the assignment to a removed site, but not the sensitive mark', () => {
  const photo: PhotoInput = { ...PHOTO, bodySite: 'buttocks', isSensitive: true };

  expect(changeSites(photo, ['back', 'buttocks'], ['back'])).toMatchObject({
    bodySite: null,
    isSensitive: true,
  });
});

it('leaves a mark cleared when an ordinary site is added', () => {
  expect(changeSites(PHOTO, ['buttocks'], ['buttocks', 'back']).isSensitive).toBe(false);
});
