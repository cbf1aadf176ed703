import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { PhotoViewer } from '../../../src/components/photos/PhotoViewer';
import { SensitivePhotoSwitch } from '../../../src/components/photos/SensitivePhotoSwitch';
import { ViewerScreen } from '../../../src/components/photos/ViewerScreen';
import { NotFoundState } from '../../../src/components/ui/NotFoundState';
import { QueryContent } from '../../../src/components/ui/QueryContent';
import { formatDateTime } from '../../../src/domain/dateFormat';
import { formatBodySites } from '../../../src/domain/labels';
import { BodySiteSchema, IntegerParameterSchema } from '../../../src/domain/routeParameters';
import { toWallTime } from '../../../src/domain/time';
import { loadViewedPhoto, setPhotoSensitivity } from '../../../src/services/photoViewer';
import { useRouteParameters } from '../../../src/state/navigation';
import { useServiceMutation, useServiceQuery } from '../../../src/state/queries';
import { useToday } from '../../../src/state/time';
import { useAction } from '../../../src/state/useAction';

const ParametersSchema = v.object({ id: IntegerParameterSchema, site: v.optional(BodySiteSchema) });

/** The full-screen viewer for a saved photo. It steps through `site`'s photos, or the record's. */
export default function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const parameters = useRouteParameters(ParametersSchema);
  const query = useServiceQuery(
    ['viewedPhoto', parameters],
    async (dependencies) =>
      parameters && loadViewedPhoto(dependencies, parameters.id, parameters.site),
    { placeholderData: keepPreviousData },
  );
  const [changeSensitivity] = useAction(useServiceMutation(setPhotoSensitivity));

  if (!query.data) {
    return (
      <ViewerScreen title={t('records.detail.photos')}>
        <QueryContent query={query} skeletonHeights={[420]}>
          {() => <NotFoundState title={t('records.photo.notFoundTitle')} />}
        </QueryContent>
      </ViewerScreen>
    );
  }

  const { photo, bodySites, index, photoCount, previousId, nextId } = query.data;
  return (
    <PhotoViewer
      photo={photo}
      index={index}
      photoCount={photoCount}
      onIndexChange={(nextIndex) =>
        router.setParams({ id: String(nextIndex < index ? previousId : nextId) })
      }
      caption={`${formatDateTime(toWallTime(photo.takenAt), today)}\u3000${formatBodySites(bodySites)}`}
    >
      <SensitivePhotoSwitch
        isOn={photo.isSensitive}
        onChange={(isSensitive) => changeSensitivity({ id: photo.id, isSensitive })}
      />
    </PhotoViewer>
  );
}
