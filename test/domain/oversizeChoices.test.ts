import { listOversizeChoices, type OversizeChoices } from '../../src/domain/oversizeChoices';
import type { ShareOptions } from '../../src/types/share';
import type { OversizeStep } from '../../src/types/shareStep';
import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { addLargeRecords, buildShareOptions, runShare } from '../support/shareBuilders';

let dependencies: FakeDependencies;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
});

async function reachOversizeStep(options: Partial<ShareOptions> = {}): Promise<OversizeStep> {
  const step = await runShare(dependencies, { options: buildShareOptions(options) });
  if (step?.kind !== 'oversize') throw new Error(`Expected an oversize step, got ${step?.kind}`);
  return step;
}

async function listChoices(options: Partial<ShareOptions> = {}): Promise<OversizeChoices> {
  return listOversizeChoices(await reachOversizeStep(options));
}

test('offers Strong with its estimated size', async () => {
  await addLargeRecords(dependencies, 3, 4_000_000);

  expect((await listChoices()).strongBytes).toBe(3_350_000);
});

test('does not offer Strong when it is already selected', async () => {
  await addLargeRecords(dependencies, 10, 4_000_000);

  expect((await listChoices({ compression: 'strong' })).strongBytes).toBeNull();
});

test.each([
  [27, true],
  [28, false],
])(
  'allows one file only up to an estimated 30 MB: %i MB of images',
  async (megabytes, expected) => {
    await addLargeRecords(dependencies, megabytes, 1_000_000);

    expect((await listChoices()).canSendWhole).toBe(expected);
  },
);

test('offers 20 parts', async () => {
  await addLargeRecords(dependencies, 20, 8_000_000);

  expect((await listChoices()).parts).toHaveLength(20);
});

test('refuses 21 parts', async () => {
  await addLargeRecords(dependencies, 21, 8_000_000);

  expect(await listChoices()).toMatchObject({ parts: null, refusedPartCount: 21 });
});

test('does not offer to split a single record', async () => {
  await addLargeRecords(dependencies, 1, 12_000_000);

  expect(await listChoices()).toMatchObject({ parts: null, refusedPartCount: null });
});

test('plans parts from the real size when the estimate was too low', async () => {
  await addLargeRecords(dependencies, 4, 1_000_000);
  dependencies.pdfRenderer.outputByteCount = 12_000_000;

  const { parts } = await listChoices();

  expect(parts?.map((part) => part.records.length)).toEqual([3, 1]);
});

test('offers only to send a later part as it is, because earlier parts are sent', async () => {
  await addLargeRecords(dependencies, 3, 4_000_000);
  const step = await reachOversizeStep();

  const choices = listOversizeChoices({ ...step, part: { ...step.part, partNumber: 2 } });

  expect(choices).toEqual({
    strongBytes: null,
    canOmitPhotos: false,
    parts: null,
    refusedPartCount: null,
    canSendWhole: true,
  });
});
