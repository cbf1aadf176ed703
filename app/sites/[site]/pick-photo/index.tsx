import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { SitePhotoPicker } from '../../../../src/components/siteHistory/SitePhotoPicker';
import { NotFoundScreen } from '../../../../src/components/ui/NotFoundScreen';
import { StackScreen } from '../../../../src/components/ui/StackScreen';
import { BodySiteSchema } from '../../../../src/domain/routeParameters';
import { useRouteParameters } from '../../../../src/state/navigation';

const ParametersSchema = v.object({ site: BodySiteSchema, slot: v.picklist(['older', 'newer']) });

/** Replaces one photo of a site's comparison. */
export default function PickPhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useRouteParameters(ParametersSchema);
  if (!parameters) return <NotFoundScreen />;
  return (
    <StackScreen title={t(`siteHistory.comparison.pick.${parameters.slot}`)}>
      <SitePhotoPicker bodySite={parameters.site} slot={parameters.slot} />
    </StackScreen>
  );
}
