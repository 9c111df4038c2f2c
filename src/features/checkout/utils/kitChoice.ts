import type { KitQuote, OrderResponse, QuoteResponse } from '@/lib/generated/api';

export interface KitChoice {
  option: OrderResponse['kitOption'];
  omitOrderedCables: boolean;
  /** The quote's `cablesFingerprint` when the builder confirmed the lengths. */
  confirmedFingerprint: string | null;
}

export function findKit(
  quote: QuoteResponse,
  option: OrderResponse['kitOption'],
): KitQuote | undefined {
  return quote.kits.find((kit) => kit.option === option);
}

/** Returns the message that says why `choice` cannot be ordered, or null. */
export function validateKitChoice(choice: KitChoice, quote: QuoteResponse): string | null {
  if (findKit(quote, choice.option)?.refusal) return 'This kit can’t be ordered at the moment';
  if (quote.shortages.some(({ isKitMaterial }) => isKitMaterial)) {
    return 'We’re short of materials for this kit. You can order it later';
  }
  if (
    choice.option === 'madeToMeasure' &&
    choice.confirmedFingerprint !== quote.cablesFingerprint
  ) {
    return 'Confirm your cable lengths before we cut';
  }
  return null;
}
