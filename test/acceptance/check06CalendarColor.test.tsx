import { within } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

import { PainDot } from '../../src/components/records/PainDot';
import { PAIN_COLORS } from '../../src/constants/colors';
import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, queryControl, renderApp } from '../support';
import { addRecord, buildZonedTime } from '../support/recordBuilders';

beforeEach(async () => {
  const dependencies = await createFakeDependencies();
  await addRecord(dependencies, {
    recordedAt: buildZonedTime(dependencies, '2027-01-05', '08:00'),
    painLevel: 5,
  });
  await addRecord(dependencies, {
    recordedAt: buildZonedTime(dependencies, '2027-01-05', '19:30'),
    painLevel: 1,
  });
  await renderApp({ dependencies, initialUrl: '/calendar' });
});

test('a day with pain 1 and pain 5 has a dot in the pain-5 colour', async () => {
  const day = await findControl('5日');

  const dot = within(day).UNSAFE_getByType(PainDot).findByType(View);
  expect(StyleSheet.flatten(dot.props.style).backgroundColor).toBe(PAIN_COLORS[5].fill);
});

test('tapping that day lists both records', async () => {
  await pressControl('5日');

  expect(queryControl('1月5日 8:00')).toHaveTextContent(/痛み5/);
  expect(queryControl('1月5日 19:30')).toHaveTextContent(/痛み1/);
});
