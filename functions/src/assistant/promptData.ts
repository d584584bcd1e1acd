// Everything about an account that the model provider receives.

/** The `productName` of a product whose own name is not sent. */
export const UNNAMED_PRODUCT = 'Produto';

export interface PurchasedItem {
  productName: string;
  quantity: number;
}

export interface Purchase extends PurchasedItem {
  daysAgo: number;
}

/** `purchases` are newest first. `firstName` is '' when the customer's name has no letters. */
export type PromptData =
  | { kind: 'message'; firstName: string; purchases: Purchase[] }
  | { kind: 'suggestion'; firstName: string; purchases: Purchase[]; catalogNames: string[] }
  | { kind: 'weekly'; customers: { firstName: string; purchases: PurchasedItem[] }[] };
