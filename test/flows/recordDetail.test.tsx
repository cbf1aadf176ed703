import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeDependencies } from '../fakes';
import { findControl, pressControl, renderApp } from '../support';
import {
  addDressingType,
  addPhoto,
  addRecord,
  buildZonedTime,
  readStoredRecord,
} from '../support/recordBuilders';

async function renderDetailWithPhotos(...photoOverrides) {
  const dependencies = await createFakeDependencies();
  const photos = await Promise.all(
    photoOverrides.map((overrides) => addPhoto(dependencies, overrides)),
  );
  const recordId = await addRecord(dependencies, { photos });
  await renderApp({ dependencies, initialUrl: `/record/${recordId}` });
  return { dependencies, recordId };
}

test('shows every field of the record', async () => {
  const dependencies = await createFakeDependencies();
  const dressingTypeId = await addDressingType(dependencies, {
    name: '包帯',
    size: '5cm',
    unit: 'roll',
  });
  const recordId = await addRecord(dependencies, {
    bodySites: ['left_knee', 'right_elbow'],
    painLevel: 3,
    itchLevel: 2,
    skinConditions: ['blister'],
    note: 'お風呂のあとに交換',
    dressingUses: [{ dressingTypeId, count: 2 }],
  });

  await renderApp({ dependencies, initialUrl: `/record/${recordId}` });

  for (const text of [
    '1月10日（日）20:15',
    '左ひざ・右ひじ',
    '痛み3',
    'かゆみ2',
    '水ぶくれ',
    'お風呂のあとに交換',
    '包帯 5cm',
    '2巻',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test.each(['/record/999', '/record/abc'])(
  '%s shows that the record is not found',
  async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(await screen.findByText('この記録は見つかりません')).toBeVisible();
  },
);

test('the delete confirmation names the amount that was really deducted', async () => {
  const dependencies = await createFakeDependencies();
  const dressingTypeId = await addDressingType(dependencies, { stock: 2 });
  const recordId = await addRecord(dependencies, { dressingUses: [{ dressingTypeId, count: 5 }] });
  await renderApp({ dependencies, initialUrl: `/record/${recordId}` });

  await pressControl('削除');

  expect(await screen.findByText(/在庫に戻します。\sガーゼ\s2枚/)).toBeVisible();
});

test('cancelling the delete keeps the record and its photo files', async () => {
  const { dependencies, recordId } = await renderDetailWithPhotos({});

  await pressControl('削除');
  await pressControl('キャンセル');

  expect((await readStoredRecord(dependencies, recordId)).photos).toHaveLength(1);
  expect(await dependencies.fileStore.listFileNames('photos')).toHaveLength(3);
});

test('a photo taken on another day is captioned with its own date', async () => {
  const exifTakenAt = buildZonedTime(await createFakeDependencies(), '2027-01-08');

  await renderDetailWithPhotos({ exifTakenAt });

  expect(await screen.findByText('1月8日に撮影')).toBeVisible();
});

test('a missing photo file shows a placeholder', async () => {
  await renderDetailWithPhotos({});
  await findControl('写真1');

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText('写真が見つかりません')).toBeVisible();
});

test('a sensitive photo is not drawn', async () => {
  await renderDetailWithPhotos({ isSensitive: true });

  expect(await screen.findByText('非表示の写真')).toBeVisible();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('the viewer draws a sensitive photo at full size', async () => {
  await renderDetailWithPhotos({ isSensitive: true });

  await pressControl('写真1');

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/\.full\.jpg$/);
});

test('次の写真 moves the viewer to the next photo', async () => {
  await renderDetailWithPhotos({}, {});
  await pressControl('写真1');

  await pressControl('次の写真');

  expect(await screen.findByText('写真 2 / 2')).toBeVisible();
  expect(await findControl('次の写真')).toBeDisabled();
});

test('拡大 offers buttons that move the photo', async () => {
  await renderDetailWithPhotos({});
  await pressControl('写真1');

  await pressControl('拡大');

  expect(await findControl('左へ')).toBeVisible();
});

test('the switch in the viewer marks the photo as sensitive', async () => {
  const { dependencies, recordId } = await renderDetailWithPhotos({});
  await pressControl('写真1');

  await pressControl('デリケートな写真');

  expect((await readStoredRecord(dependencies, recordId)).photos[0].isSensitive).toBe(true);
});

test('the next photo starts unzoomed', async () => {
  await renderDetailWithPhotos({}, {});
  await pressControl('写真1');
  await pressControl('拡大');

  await pressControl('次の写真');

  expect(await findControl('縮小')).toBeDisabled();
});

test('the back swipe is disabled while the photo is zoomed', async () => {
  await renderDetailWithPhotos({});
  await pressControl('写真1');
  expect(screen.UNSAFE_queryAllByProps({ gestureEnabled: false })).toHaveLength(0);

  await pressControl('拡大');

  expect(screen.UNSAFE_queryAllByProps({ gestureEnabled: false })).not.toHaveLength(0);
});
