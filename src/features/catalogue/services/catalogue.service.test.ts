import AsyncStorage from '@react-native-async-storage/async-storage';

import { httpClient } from '@/lib/httpClient';
import { getCatalogue, loadStoredCatalogue, useCatalogueStore } from '@/stores/catalogueStore';

import { revalidateCatalogue } from './catalogue.service';

const STORAGE_KEY = 'vanloom/catalogue';
const snapshot = getCatalogue();
const serverItems = snapshot.items.map((item) => ({ ...item, unitPricePence: 123 }));
const getSpy = jest.spyOn(httpClient, 'get');

function mockCatalogueResponse(data: unknown) {
  getSpy.mockResolvedValue({ status: 200, headers: { etag: '"v2"' }, data });
}

async function restartApp() {
  useCatalogueStore.setState(useCatalogueStore.getInitialState());
  await loadStoredCatalogue();
}

beforeEach(async () => {
  mockCatalogueResponse({ items: serverItems });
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

it.each([
  ['is not a catalogue', { status: 'ok' }],
  ['has no items', { items: [] }],
  ['has no battery', { items: serverItems.filter(({ category }) => category !== 'battery') }],
  ['lacks a field', { items: serverItems.map(({ weightKg: _weightKg, ...item }) => item) }],
])('keeps the catalogue when the response %s', async (_description, data) => {
  mockCatalogueResponse(data);

  await expect(revalidateCatalogue()).rejects.toThrow();

  expect(getCatalogue().items).toEqual(serverItems);
});

it('accepts items with an unknown field', async () => {
  const items = serverItems.map((item) => ({ ...item, warrantyYears: 5 }));
  mockCatalogueResponse({ items });

  await revalidateCatalogue();

  expect(getCatalogue().items).toEqual(items);
});

it('omits an item of an unknown category', async () => {
  const turbine = { ...serverItems[0], sku: 'turbine', category: 'windTurbine' };
  mockCatalogueResponse({ items: [...serverItems, turbine] });

  await revalidateCatalogue();

  expect(getCatalogue().items).toEqual(serverItems);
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

it('uses the snapshot when the stored catalogue cannot be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk I/O error'));

  await restartApp();

  expect(getCatalogue()).toBe(snapshot);
});
