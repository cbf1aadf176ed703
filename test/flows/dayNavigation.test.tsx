import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { findControl, flushUpdates, pressControl, renderApp } from '../support';
import { addDose, createPartnerDependencies } from '../support/doseBuilders';
import { addReminder, buildWallTime } from '../support/reminderBuilders';

test.each(['投与を追加', '9:40の投与', '22:00 皮膚科の受診'])(
  'a double tap on %s opens one form',
  async (controlName) => {
    const dependencies = await createPartnerDependencies();
    await addDose(dependencies, '2027-01-10', '09:40');
    await addReminder(dependencies, { dueAt: buildWallTime('2027-01-10', '22:00') });
    await renderApp({ dependencies, initialUrl: '/calendar' });
    const control = await findControl(controlName);

    act(() => {
      fireEvent.press(control);
      fireEvent.press(control);
    });
    await flushUpdates();

    await pressControl('戻る');
    expect(screen).toHavePathname('/calendar');
  },
);
