import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/database/settings';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControl, queryControl, renderApp, typeText } from '../support';
import { addPhoto, addRecord } from '../support/recordBuilders';
import { addClinicVisit } from '../support/reminderBuilders';
import { addLargeRecords } from '../support/shareBuilders';

const ADDRESS_LABEL = '医師のメールアドレス';
const SENSITIVE_SWITCH = 'デリケートな写真も含める';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  await addRecord(dependencies);
});

async function openShare(): Promise<void> {
  await renderApp({ dependencies, initialUrl: '/share' });
}

function setDoctorEmail(doctorEmail: string): Promise<void> {
  return dependencies.database.write((sql) => updateSettings(sql, { doctorEmail }));
}

describe('the period', () => {
  test('is the last 30 days at first', async () => {
    await openShare();

    expect(await findControl('開始日')).toHaveTextContent(/2026年12月12日/);
  });

  test('starts on the day of the last past clinic visit with 前回の受診から', async () => {
    await addClinicVisit(dependencies, '2026-11-20');
    await addClinicVisit(dependencies, '2026-12-18');
    await openShare();

    await pressControl('前回の受診から');

    expect(await findControl('開始日')).toHaveTextContent(/2026年12月18日/);
  });

  test('has no 前回の受診から while the only visit is ahead', async () => {
    await addClinicVisit(dependencies, '2027-01-14');
    await openShare();
    await findControl('30日間');

    expect(queryControl('前回の受診から')).toBeNull();
  });

  test('is not sent when it starts after its end', async () => {
    await openShare();
    await pressControl('終了日');
    await pressControl('前の月');
    await pressControl('決定');

    await pressControl('メールで送る');

    expect(screen.getByRole('alert')).toHaveTextContent(/開始日が終了日よりあと/);
    expect(dependencies.pdfRenderer.renderedHtml).toEqual([]);
  });
});

describe('the content', () => {
  test('changes the estimate with the compression', async () => {
    await addLargeRecords(dependencies, 1, 4_000_000);
    await openShare();

    await pressControl('強め');

    expect(screen.getByText('1.2MB')).toBeOnTheScreen();
  });

  test('is limited to the chosen site', async () => {
    await addRecord(dependencies, { bodySites: ['back'] });
    await openShare();

    await pressControl('部位で絞る');
    await pressControl('胴体');
    await pressControl('背中');

    expect(screen.getByText('記録 1件')).toBeOnTheScreen();
  });

  test('says under a site filter that unassigned photos are included', async () => {
    await openShare();

    await pressControl('部位で絞る');
    await pressControl('胴体');
    await pressControl('背中');

    expect(await findControl('部位で絞る')).toHaveTextContent(/部位を選んでいない写真も入ります/);
  });

  test('has no sensitive switch if the period has no such photo', async () => {
    await openShare();
    await findControl('写真を含める');

    expect(queryControl(SENSITIVE_SWITCH)).toBeNull();
  });
});

describe('a sensitive photo', () => {
  beforeEach(async () => {
    await addRecord(dependencies, {
      photos: [await addPhoto(dependencies, { isSensitive: true })],
    });
    await openShare();
  });

  test('has its switch off at first, with the count', async () => {
    const control = await findControl(SENSITIVE_SWITCH);

    expect(control).not.toBeChecked();
    expect(control).toHaveTextContent(/1枚あります/);
  });

  test('is included once its switch is on', async () => {
    await pressControl(SENSITIVE_SWITCH);
    await pressControl('メールで送る');

    expect(dependencies.pdfRenderer.renderedHtml[0]).toContain('data:image/jpeg');
  });

  test('is excluded again after the period changes', async () => {
    await pressControl(SENSITIVE_SWITCH);

    await pressControl('7日間');
    await pressControl('メールで送る');

    expect(dependencies.pdfRenderer.renderedHtml[0]).not.toContain('data:image/jpeg');
  });

  test('is excluded again after the site changes', async () => {
    await pressControl(SENSITIVE_SWITCH);

    await pressControl('部位で絞る');
    await pressControl('腕と手');
    await pressControl('左手');
    await pressControl('メールで送る');

    expect(dependencies.pdfRenderer.renderedHtml[0]).not.toContain('data:image/jpeg');
  });
});

describe("the doctor's address", () => {
  test('comes from Settings', async () => {
    await setDoctorEmail('dr@example.jp');
    await openShare();

    await pressControl('メールで送る');

    expect(dependencies.mailComposer.composedMails).toMatchObject([{ recipient: 'dr@example.jp' }]);
  });

  test('may be typed in full-width characters', async () => {
    await openShare();

    await typeText(ADDRESS_LABEL, 'ｄｒ＠ｅｘａｍｐｌｅ．ｊｐ');
    await pressControl('メールで送る');

    expect(dependencies.mailComposer.composedMails).toMatchObject([{ recipient: 'dr@example.jp' }]);
  });

  test('stops the mail if it is invalid', async () => {
    await openShare();

    await typeText(ADDRESS_LABEL, 'doctor@');
    await pressControl('メールで送る');

    expect(screen.getByRole('alert')).toHaveTextContent(/メールアドレスの形/);
    expect(dependencies.mailComposer.composedMails).toEqual([]);
  });

  test('does not stop the share sheet if it is invalid', async () => {
    await openShare();

    await typeText(ADDRESS_LABEL, 'doctor@');
    await pressControl('ほかの方法で共有');

    expect(dependencies.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('can be copied after the share sheet opens in place of mail', async () => {
    await setDoctorEmail('dr@example.jp');
    dependencies.mailComposer.hasAccount = false;
    await openShare();

    await pressControl('メールで送る');

    expect(screen.getByText('dr@example.jp')).toHaveProp('selectable', true);
  });
});
