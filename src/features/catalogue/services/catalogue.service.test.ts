import AsyncStorage from '@react-native-async-storage/async-storage';

import { httpClient } from '@/lib/httpClient';
import { getCatalogue, loadStoredCatalogue, useCatalogueStore } from '@/stores/catalogueStore';

import { revalidateCatalogue } from './catalogue.service';

const STORAGE_KEY = 'vanloom/catalogue';
const snapshot = getCatalogue();
const serverItems = snapshot.items.map((item) => ({ ...item, unitPricePence: 123 }));
const getSpy = jest.spyOn(httpClient, 'get');

function resetCatalogue() {
  useCatalogueStore.setState(useCatalogueStore.getInitialState());
}

async function restartApp() {
  resetCatalogue();
  await loadStoredCatalogue();
}

beforeEach(async () => {
  resetCatalogue();
  getSpy.mockResolvedValue({
    status: 200,
    headers: { etag: '"v2"' },
    data: { items: serverItems },
  });
  await revalidateCatalogue();
});

it('replaces the snapshot with the items of a 200 response', () => {
  expect(getCatalogue().items).toEqual(serverItems);
});

it('sends the stored ETag', async () => {
  await revalidateCatalogue();

  expect(getSpy.mock.lastCall[1].headers).toEqual({ 'If-None-Match': '"v2"' });
});

it('keeps the catalogue identity on a 304 response', async () => {
  const previousCatalogue = getCatalogue();
  getSpy.mockResolvedValue({ status: 304, headers: {} });

  await revalidateCatalogue();

  expect(getCatalogue()).toBe(previousCatalogue);
});

it('restores the fetched items after a restart', async () => {
  await restartApp();

  expect(getCatalogue().items).toEqual(serverItems);
});

it('uses the snapshot when another build stored the catalogue', async () => {
  await AsyncStorage.mergeItem(STORAGE_KEY, JSON.stringify({ appBuild: '0.9.0+1' }));

  await restartApp();

  expect(getCatalogue()).toBe(snapshot);
});

it('uses the snapshot when the stored catalogue is truncated', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"items":[');

  await restartApp();

  expect(getCatalogue()).toBe(snapshot);
});
