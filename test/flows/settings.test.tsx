import { screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import { readSettings, updateSettings } from '../../src/database/settings';
import type { Settings } from '../../src/types/settings';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { findControl, pressControl, renderApp, typeText } from '../support';

let dependencies: FakeDependencies;

async function openSettings(settings: Partial<Settings> = {}): Promise<void> {
  dependencies = await createFakeDependencies();
  await dependencies.database.write((sql) => updateSettings(sql, settings));
  await renderApp({ dependencies, initialUrl: '/settings' });
}

async function saveDoctorEmail(text: string): Promise<void> {
  await pressControl('医師のメールアドレス');
  await typeText('医師のメールアドレス', text);
  await pressControl('保存');
}

it('turns the partner switch on', async () => {
  await openSettings();

  await pressControl('提携企業の治療薬を使用中');

  expect(await findControl('提携企業の治療薬を使用中')).toBeChecked();
});

it('stores the theme', async () => {
  await openSettings();

  await pressControl('ダーク');

  expect((await dependencies.database.read(readSettings)).theme).toBe('dark');
});

it('opens Reminders', async () => {
  await openSettings();

  await pressControl('予定と通知');

  expect(await findControl('予定を追加')).toBeOnTheScreen();
});

it('shows the local date of the last backup', async () => {
  await openSettings({ lastBackupAt: Date.parse('2027-01-03T00:10+09:00') });

  expect(screen.getByText('前回 1月3日')).toBeOnTheScreen();
});

describe("the doctor's address", () => {
  it('is normalised from full-width text', async () => {
    await openSettings();

    await saveDoctorEmail(' ｄｒ＠ｅｘａｍｐｌｅ．ｊｐ ');

    expect(screen.getByText('dr@example.jp')).toBeOnTheScreen();
  });

  it('is kept when the new text is invalid', async () => {
    await openSettings({ doctorEmail: 'dr@example.jp' });

    await saveDoctorEmail('dr@example');

    expect(screen.getByText(/メールアドレスの形になっていません/)).toBeOnTheScreen();
    expect((await dependencies.database.read(readSettings)).doctorEmail).toBe('dr@example.jp');
  });

  it('is cleared by a blank field', async () => {
    await openSettings({ doctorEmail: 'dr@example.jp' });

    await saveDoctorEmail('');

    expect((await dependencies.database.read(readSettings)).doctorEmail).toBeNull();
  });
});

describe('About', () => {
  it("shows the app's version", async () => {
    await openSettings();

    await pressControl('このアプリについて');

    expect(screen.getByText(`バージョン ${appConfig.expo.version}`)).toBeOnTheScreen();
  });

  it('leads to the full text of a licence', async () => {
    await openSettings();
    await pressControl('このアプリについて');
    await pressControl('ライセンス');

    await pressControl('MITライセンス');

    expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  });
});
