import { within } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { advanceTime, findControl, pressControl, queryControl, renderApp } from '../support';
import { addDose, createPartnerDependencies } from '../support/doseBuilders';
import { addRecord, buildZonedTime } from '../support/recordBuilders';
import { addClinicVisit } from '../support/reminderBuilders';

function renderCalendar(dependencies?: FakeDependencies): Promise<FakeDependencies> {
  return renderApp({ dependencies, initialUrl: '/calendar' });
}

describe('the month', () => {
  test.each([
    ['前の月', '2026年12月'],
    ['次の月', '2027年2月'],
  ])('%s shows %s', async (label, expectedTitle) => {
    await renderCalendar();

    await pressControl(label);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('今月 returns to today', async () => {
    await renderCalendar();
    await pressControl('前の月');

    await pressControl('今月');

    expect(screen.getByRole('heading', { name: '1月10日（日）' })).toBeOnTheScreen();
  });

  test('年月を選ぶ jumps to another year and month', async () => {
    await renderCalendar();
    await pressControl('年月を選ぶ');
    await pressControl('前の年');

    await pressControl('7月');

    expect(screen.getByRole('heading', { name: '2026年7月' })).toBeOnTheScreen();
  });

  test('follows today into the next month at midnight', async () => {
    const dependencies = await createFakeDependencies();
    dependencies.clock.setTime('2027-03-31T23:59:00+09:00');
    await renderCalendar(dependencies);

    await advanceTime(dependencies, 60_000);

    expect(screen.getByRole('heading', { name: '2027年4月' })).toBeOnTheScreen();
  });

  test('a record at 00:10 on 1 April has its dot on 1 April', async () => {
    const dependencies = await createFakeDependencies();
    dependencies.clock.setTime('2027-04-01T00:10:00+09:00');
    await addRecord(dependencies, { painLevel: 4 });

    await renderCalendar(dependencies);

    expect(within(await findControl('1日')).getByText('4')).toBeOnTheScreen();
  });

  test("a day's hint counts its reminders", async () => {
    const dependencies = await createFakeDependencies();
    await addClinicVisit(dependencies, '2027-01-14');

    await renderCalendar(dependencies);

    expect(queryControl('14日')).toHaveProp('accessibilityHint', '木曜日、予定1件');
  });
});

describe('the selected day', () => {
  test('a record opens Record Detail', async () => {
    const dependencies = await createFakeDependencies();
    const recordedAt = buildZonedTime(dependencies, '2027-01-05', '08:00');
    const recordId = await addRecord(dependencies, { recordedAt });
    await renderCalendar(dependencies);
    await pressControl('5日');

    await pressControl('1月5日 8:00');

    expect(screen).toHavePathname(`/record/${recordId}`);
  });

  test('a reminder opens its form', async () => {
    const dependencies = await createFakeDependencies();
    await addClinicVisit(dependencies, '2027-01-14');
    await renderCalendar(dependencies);
    await pressControl('14日');

    await pressControl('10:30 皮膚科の受診');

    expect(screen.getByDisplayValue('皮膚科の受診')).toBeOnTheScreen();
  });

  test('新しい記録 starts a record on that day', async () => {
    await renderCalendar();
    await pressControl('5日');

    await pressControl('新しい記録');

    expect(screen).toHavePathnameWithParams('/record-form?date=2027-01-05');
  });

  test('a future day offers neither a record nor a dose', async () => {
    await renderCalendar(await createPartnerDependencies());

    await pressControl('11日');

    expect(queryControl('新しい記録')).toBeNull();
    expect(queryControl('投与を追加')).toBeNull();
  });

  test('予定を追加 adds a reminder on a future day', async () => {
    await renderCalendar();
    await pressControl('20日');
    await pressControl('予定を追加');
    await pressControl('皮膚科の受診');

    await pressControl('保存');

    expect(queryControl('10:00 皮膚科の受診')).toBeOnTheScreen();
    expect(queryControl('20日')).toHaveProp('accessibilityHint', '水曜日、予定1件');
  });

  test('a missed dose can be added on a past day', async () => {
    await renderCalendar(await createPartnerDependencies());
    await pressControl('3日');
    await pressControl('投与を追加');

    await pressControl('保存');

    expect(queryControl('20:15の投与')).toBeOnTheScreen();
    expect(queryControl('3日')).toHaveProp('accessibilityHint', '日曜日、記録なし、投与1回');
  });
});

describe('with the partner switch off', () => {
  test('an earlier dose is still marked and listed', async () => {
    const dependencies = await createFakeDependencies();
    await addDose(dependencies, '2027-01-03', '09:40');
    await renderCalendar(dependencies);

    await pressControl('3日');

    expect(queryControl('3日')).toHaveProp('accessibilityHint', '日曜日、記録なし、投与1回');
    expect(queryControl('9:40の投与')).toBeOnTheScreen();
  });

  test('no dose can be added', async () => {
    await renderCalendar();

    await findControl('新しい記録');
    expect(queryControl('投与を追加')).toBeNull();
  });
});
