import { isDeletionConfirmed } from '../../src/domain/deletionConfirmation';

it.each(['削除', ' 削除 ', '\u3000削除\n', '削 除', '削除。'])('accepts %j', (typedText) => {
  expect(isDeletionConfirmed(typedText)).toBe(true);
});

it.each(['', ' ', '削', 'さくじょ', '削除しない'])('rejects %j', (typedText) => {
  expect(isDeletionConfirmed(typedText)).toBe(false);
});
