import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { SitePicker } from '../../../src/components/recordForm/SitePicker';
import { useActiveFormStore } from '../../../src/state/recordForm/form';

/** The open form's site picker. */
export default function SitePickerRoute(): ReactElement {
  const { form } = useActiveFormStore();
  return form ? <SitePicker form={form} /> : <Redirect href="/record-form" />;
}
