import type { ReactElement } from 'react';
import * as v from 'valibot';

import { SiteHistoryView } from '../../../src/components/siteHistory/SiteHistoryView';
import { NotFoundScreen } from '../../../src/components/ui/NotFoundScreen';
import { BodySiteSchema } from '../../../src/domain/routeParameters';
import { useRouteParameters } from '../../../src/state/navigation';

const ParametersSchema = v.object({ site: BodySiteSchema });

/** The history of the site that the route names. */
export default function SiteHistoryScreen(): ReactElement {
  const parameters = useRouteParameters(ParametersSchema);
  return parameters ? <SiteHistoryView bodySite={parameters.site} /> : <NotFoundScreen />;
}
