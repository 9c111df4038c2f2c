import type { OrderResponse, QuoteResponse } from '@/lib/generated/api';

export const FUSE_SKU = '0287010';

export const TEST_ADDRESS = {
  recipientName: 'Sam Carter',
  line1: '12 Harbour Road',
  line2: '',
  city: 'Bristol',
  postcode: 'BS1 4DJ',
  country: 'GB',
};

const TOTALS = {
  lines: [
    {
      sku: FUSE_SKU,
      name: 'ATOF blade fuse 10A',
      category: 'fuse',
      qty: 2,
      packQuantity: 1,
      unitPricePence: 60,
      discountPct: 0,
      discountPence: 0,
      totalPence: 120,
    },
  ],
  partsPence: 120,
  discountPence: 0,
  kitPence: 0,
  totalPence: 120,
  vatPence: 20,
  currency: 'GBP' as const,
};

export function buildQuote(overrides: Partial<QuoteResponse> = {}): QuoteResponse {
  const kit = { cableCount: 28, omittedCableCount: 0, refusal: null };
  return {
    ...TOTALS,
    kits: [
      { ...kit, option: 'madeToMeasure', totalPence: 41280 },
      { ...kit, option: 'raw', totalPence: 28610 },
    ],
    shortages: [],
    cablesFingerprint: 'fingerprint-1',
    unlocksSchematic: true,
    isOrderingAvailable: true,
    pendingOrderId: null,
    ...overrides,
  };
}

/** A paid order for two fuses. */
export function buildOrder(overrides: Partial<OrderResponse> = {}): OrderResponse {
  return {
    ...TOTALS,
    id: 'order-1',
    number: 'VL-10482',
    userId: 'user-1',
    projectId: 'project-1',
    projectName: 'Highlands tourer',
    status: 'paid',
    failureReason: null,
    isCharging: false,
    paymentUrl: null,
    paymentRef: null,
    trackingRef: null,
    kitOption: 'none',
    kitCableCount: 0,
    address: TEST_ADDRESS,
    createdAt: '2026-01-04T12:10:00Z',
    paidAt: '2026-01-04T12:12:00Z',
    failedAt: null,
    shippedAt: null,
    deliveredAt: null,
    refundedAt: null,
    ...overrides,
  };
}

export function buildPendingOrder(overrides: Partial<OrderResponse> = {}): OrderResponse {
  return buildOrder({
    status: 'pending',
    paidAt: null,
    paymentUrl: 'https://pay.example/order-1',
    ...overrides,
  });
}

export function buildFailedOrder(failureReason: OrderResponse['failureReason']): OrderResponse {
  return buildOrder({
    status: 'failed',
    failureReason,
    paidAt: null,
    failedAt: '2026-01-04T12:12:00Z',
  });
}
