import { screen } from '@testing-library/react-native';

import { createFakeDependencies, type FakeDependencies } from '../fakes';
import { pressControl, queryControl, readHint, renderApp } from '../support';
import { addDressingType, addDressingUse } from '../support/recordBuilders';
import { addClinicVisit } from '../support/reminderBuilders';

let dependencies: FakeDependencies;
let gauzeId: number;

beforeEach(async () => {
  dependencies = await createFakeDependencies();
  gauzeId = await addDressingType(dependencies, { name: 'ガーゼ', stock: 10 });
});

async function openApp(initialUrl = '/dressings'): Promise<void> {
  await renderApp({ dependencies, initialUrl });
}

describe('the clinic warning, with 2 days of stock', () => {
  beforeEach(() => addDressingUse(dependencies, gauzeId, 8, '2027-01-03'));

  it('appears for a visit in 4 days', async () => {
    await addClinicVisit(dependencies, '2027-01-14');

    await openApp();

    expect(screen.getByText('1月14日の受診の前になくなりそうです')).toBeOnTheScreen();
  });

  it('does not appear for a visit tomorrow', async () => {
    await addClinicVisit(dependencies, '2027-01-11');

    await openApp();

    expect(screen.queryByText(/受診の前になくなりそうです/)).toBeNull();
  });
});

describe("Home's low-stock notice", () => {
  it('is absent when nothing is low', async () => {
    await openApp('/');

    expect(queryControl('残りが少ない被覆材')).toBeNull();
  });

  it('names only the low types, with their stock', async () => {
    await addDressingType(dependencies, { name: '包帯', unit: 'roll', stock: 2, lowStockAt: 2 });

    await openApp('/');

    expect(await readHint('残りが少ない被覆材')).toBe('包帯\u3000あと2巻');
  });

  it('opens Dressings', async () => {
    await addDressingUse(dependencies, gauzeId, 10);
    await openApp('/');

    await pressControl('残りが少ない被覆材');

    expect(await readHint('ガーゼ')).toContain('在庫なし');
  });
});
