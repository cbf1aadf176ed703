import { fireEvent } from '@testing-library/react-native';

import { createFakeDependencies } from '../fakes';
import { findControl, flushUpdates, pressControls, queryControl } from '../support';
import { openNewRecordForm } from '../support/recordForm';

it('asks once after a double tap on 戻る, so no second dialog can discard the kept draft', async () => {
  await openNewRecordForm(await createFakeDependencies());
  await pressControls('カメラで撮る');
  const backButton = await findControl('戻る');

  fireEvent.press(backButton);
  fireEvent.press(backButton);
  await flushUpdates();
  await pressControls('下書きを残す');

  expect(queryControl('破棄する')).toBeNull();
});
