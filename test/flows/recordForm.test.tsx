import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/recordForm/SaveButtons';
import { MINUTE_MS } from '../../src/domain/time';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import {
  advanceTime,
  findControl,
  flushUpdates,
  pressControls,
  renderApp,
  typeText,
} from '../support';
import { addRecord, buildZonedTime } from '../support/recordBuilders';
import { openEditRecordForm, openNewRecordForm, readAllRecords } from '../support/recordForm';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

describe('sites', () => {
  it('saves only the other site that was chosen in place of the preselection', async () => {
    await addRecord(dependencies, { bodySites: ['left_knee', 'right_elbow'] });
    await openNewRecordForm(dependencies);
    expect(screen.getByText('前回と同じ部位を選んでいます')).toBeOnTheScreen();

    await pressControls('背中', '痛み3', '保存');

    expect((await readAllRecords(dependencies))[1].bodySites).toEqual(['back']);
  });

  it('takes sites from the full picker', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('ほかの部位を選ぶ', '頭と首', '口の中', '首', '決定', '痛み1', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([{ bodySites: ['mouth', 'neck'] }]);
  });
});

describe('saving', () => {
  it('stores the note, itch level and skin conditions', async () => {
    await openNewRecordForm(dependencies);
    await typeText('メモ', 'お風呂のあと');

    await pressControls('左手', '痛み0', 'かゆみと皮膚の様子', 'かゆみ4', '赤み', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([
      { painLevel: 0, note: 'お風呂のあと', itchLevel: 4, skinConditions: ['erythema'] },
    ]);
  });

  it('confirms with a toast and haptics', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('左手', '痛み1', '保存');

    expect(screen.getByText('記録を保存しました')).toBeOnTheScreen();
    expect(dependencies.haptics.successCount).toBe(1);
  });

  it('saves once on a double tap', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('左手', '痛み1');
    const saveButton = await findControl('保存');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readAllRecords(dependencies)).toHaveLength(1);
  });

  it('shows no error on the next form after a double tap on 保存して次へ', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('左手', '痛み1');

    await pressControls('保存して次へ', '保存して次へ');

    expect(screen.queryAllByRole('alert')).toHaveLength(0);
  });

  it('clears only the error of the field that was corrected', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('保存', '左手');

    expect(screen.getByRole('alert')).toHaveTextContent('痛みの強さを選んでください。');
  });

  it('opens an empty form after 保存して次へ', async () => {
    await openNewRecordForm(dependencies);

    await pressControls('左手', '痛み1', 'カメラで撮る', '保存して次へ');

    expect(await readAllRecords(dependencies)).toHaveLength(1);
    expect(await findControl('左手')).not.toBeSelected();
    expect(await findControl('痛み1')).not.toBeSelected();
    expect(screen.getByText('0 / 6枚')).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown recordId', async () => {
    await renderApp({ dependencies, initialUrl: '/record-form?recordId=9' });

    expect(screen.getByText('この記録は見つかりません')).toBeOnTheScreen();
  });
});

describe('date and time', () => {
  it('dates an untouched form at the moment of saving', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('左手', '痛み1');
    await advanceTime(dependencies, 40 * MINUTE_MS);

    await pressControls('保存');

    const [record] = await readAllRecords(dependencies);
    expect(record.recordedAt).toEqual(buildZonedTime(dependencies, '2027-01-10', '20:55'));
  });

  it('keeps a date that was set manually after 保存して次へ', async () => {
    await openNewRecordForm(dependencies);
    await pressControls('日時を変える', '前の日', '決定', '左手', '痛み1', '保存して次へ');
    await advanceTime(dependencies, DOUBLE_TAP_INTERVAL_MS);

    await pressControls('右手', '痛み2', '保存');

    const records = await readAllRecords(dependencies);
    expect(records.map(({ recordedAt }) => recordedAt.localDate)).toEqual([
      '2027-01-09',
      '2027-01-09',
    ]);
  });

  it('keeps the stored offset when an edit in another time zone does not change the time', async () => {
    const recordedAt = buildZonedTime(dependencies, '2027-01-10', '08:00');
    const recordId = await addRecord(dependencies, { recordedAt });
    dependencies.clock.setTimeZone('Pacific/Honolulu');
    await openEditRecordForm(dependencies, recordId);

    await pressControls('痛み5', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([{ painLevel: 5, recordedAt }]);
  });

  it('starts with the date and site of its route parameters', async () => {
    await renderApp({ dependencies, initialUrl: '/record-form?date=2027-01-03&bodySite=neck' });

    await pressControls('痛み1', '保存');

    expect(await readAllRecords(dependencies)).toMatchObject([
      { bodySites: ['neck'], recordedAt: { localDate: '2027-01-03' } },
    ]);
  });
});
