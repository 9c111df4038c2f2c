import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { testCatalogue } from '@/engine/testing/testCatalogue';
import { httpClient } from '@/lib/httpClient';

import { selectItemDrawing } from './productDrawings/selectDrawing';
import { ProductImage } from './ProductImage';

describe('ProductImage', () => {
  it('has a drawing for every catalogue item', () => {
    expect(testCatalogue.items.filter((item) => !selectItemDrawing(item))).toEqual([]);
  });

  it('loads a photo relative to the API base URL', () => {
    httpClient.defaults.baseURL = 'https://api.example.com';

    render(
      <ProductImage item={{ ...testCatalogue.items[0]!, imageUrl: '/catalogue/images/a.webp' }} />,
    );

    expect(screen.UNSAFE_getByType(Image).props.source).toBe(
      'https://api.example.com/catalogue/images/a.webp',
    );
  });
});
