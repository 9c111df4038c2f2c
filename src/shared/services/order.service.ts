import type {
  OrderResponse,
  OrderListResponse,
  OrderRequest,
  QuoteResponse,
  QuoteRequest,
} from '@/lib/generated/api';
import { httpClient } from '@/lib/httpClient';

/** `orderId` can come from a deep link. */
function getOrderPath(orderId: string): string {
  return `/orders/${encodeURIComponent(orderId)}`;
}

export async function fetchQuote(request: QuoteRequest): Promise<QuoteResponse> {
  return (await httpClient.post<QuoteResponse>('/orders/quote', request)).data;
}

export async function createOrder(
  request: OrderRequest,
  idempotencyKey: string,
): Promise<OrderResponse> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await httpClient.post<OrderResponse>('/orders', request, { headers })).data;
}

/** Idempotent: repeating it never charges twice. */
export async function chargeOrder(orderId: string): Promise<OrderResponse> {
  return (await httpClient.post<OrderResponse>(`${getOrderPath(orderId)}/charge`)).data;
}

export async function cancelOrder(orderId: string): Promise<OrderResponse> {
  return (await httpClient.post<OrderResponse>(`${getOrderPath(orderId)}/cancel`)).data;
}

export async function fetchOrder(orderId: string): Promise<OrderResponse> {
  return (await httpClient.get<OrderResponse>(getOrderPath(orderId))).data;
}

export async function fetchOrderPage(params: {
  cursor?: OrderListResponse['nextCursor'];
  limit?: number;
}): Promise<OrderListResponse> {
  return (await httpClient.get<OrderListResponse>('/orders', { params })).data;
}
