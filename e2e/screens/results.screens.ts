import { buildKettle } from '@/engine/testing/buildProject';

import { captureScreen } from '../support/captureScreen';
import {
  enterOwnedBattery,
  getBatteryCard,
  getButton,
  openProjectScreen,
  scrollToElement,
} from '../support/planning';
import { test } from '../support/test';

test('results', async ({ page }) => {
  await openProjectScreen(page, 'system', { usage: 'offgrid' });
  await captureScreen(page, 'results');
  await scrollToElement(page, page.getByRole('heading', { name: 'Ways to save' }));
  await captureScreen(page, 'results-savings');
  await scrollToElement(page, page.getByRole('heading', { name: 'Fuses, busbars and isolators' }));
  await captureScreen(page, 'results-supporting');
});

test('results sheets', async ({ page }) => {
  await openProjectScreen(page, 'system', { usage: 'offgrid' });
  await getButton(page, /all match up/).click();
  await captureScreen(page, 'results-checks');
  await getButton(page, 'Close').click();
  await getBatteryCard(page).click();
  await captureScreen(page, 'results-detail');
  await getButton(page, 'Choose another').click();
  await captureScreen(page, 'choose-part');
});

test('results with warnings', async ({ page }) => {
  await openProjectScreen(page, 'system', {
    usage: 'fulltime',
    climate: 'winter',
    cooking: 'induction',
  });
  await captureScreen(page, 'results-warnings');
});

test('results with a long name and large figures', async ({ page }) => {
  const name = 'Workshop dust extractor with the extra-long flexible hose 22';
  await openProjectScreen(page, 'system', {
    appliances: [buildKettle({ name, watts: 5000, hoursPerDay: 24, qty: 9 })],
  });
  await captureScreen(page, 'results-large');
  await scrollToElement(page, page.getByText('1,200,000 Wh', { exact: true }));
  await captureScreen(page, 'results-large-totals');
});

test('results without solar or an inverter', async ({ page }) => {
  await openProjectScreen(page, 'system', { roofAreaM2: 0 });
  await scrollToElement(page, getButton(page, /^No solar panels/));
  await captureScreen(page, 'results-omitted');
});

test('owned part and its error', async ({ page }) => {
  await openProjectScreen(page, 'system', { appliances: [buildKettle()] });
  await getBatteryCard(page).click();
  await getButton(page, 'I already have this').click();
  await captureScreen(page, 'owned-part');
  await enterOwnedBattery(page, 100, 100);
  await captureScreen(page, 'owned-part-other-brand');
  await getButton(page, 'Plan around it').click();
  await captureScreen(page, 'results-error');
});
