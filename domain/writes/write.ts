import type { AccountProfile } from '../documents/account';
import type { NetworkLinkFields, OwnProductFields, StoreItemFields } from '../documents/catalog';
import type { CustomerFields, RepurchasePreferenceFields } from '../documents/customer';
import type { SaleFields } from '../documents/sale';
import type { SaleCommand } from '../sales/saleCommands';

interface CreateWrite<Collection, Fields> {
  type: 'create';
  collection: Collection;
  documentId: string;
  fields: Fields;
}

/** Merges `fields` into the document. A missing document with a natural id is created. */
interface MergeWrite<Collection, Fields> {
  type: 'merge';
  collection: Collection;
  documentId: string;
  fields: Partial<Fields>;
}

interface CustomerPrecondition {
  /** The customer that the write was computed from. The write is refused if another change has altered her. */
  expectedCustomer?: CustomerFields;
}

interface DeleteWrite extends CustomerPrecondition {
  type: 'delete';
  collection: 'customers' | 'sales' | 'orders' | 'ownProducts';
  documentId: string;
  mergedIntoCustomerId?: string;
}

/** One change to one document. Queued mutations store it as JSON, so its shape is part of the format version. */
export type Write =
  | CreateWrite<'customers', CustomerFields>
  | CreateWrite<'sales', SaleFields>
  | CreateWrite<'ownProducts', OwnProductFields>
  | MergeWrite<'account', AccountProfile & { aiEnabled: false }>
  | (MergeWrite<'customers', CustomerFields> & CustomerPrecondition)
  | MergeWrite<'sales', Pick<SaleFields, 'customerId'>>
  | MergeWrite<'ownProducts', OwnProductFields>
  | MergeWrite<'storeItems', StoreItemFields>
  | MergeWrite<'networkLinks', NetworkLinkFields>
  | MergeWrite<'repurchasePreferences', RepurchasePreferenceFields>
  | { type: 'saleCommand'; collection: 'sales'; documentId: string; command: SaleCommand }
  | { type: 'resolveOrder'; collection: 'orders'; documentId: string; status: 'converted' | 'rejected' }
  | DeleteWrite;

/** The `errorCode` values with which `applyWrite` refuses a write. */
export type WriteErrorCode =
  | 'documentMissing'
  | 'documentDeleted'
  | 'documentExists'
  | 'invalidDocument'
  | 'customerChanged'
  | 'orderAlreadyResolved'
  | 'instalmentMissing'
  | 'instalmentPaidElsewhere'
  | 'paymentMissing'
  | 'paymentChanged'
  /** `details.balanceCents` is what is still owed. */
  | 'paymentExceedsBalance'
  /** `details.paidCents` is what was already paid. */
  | 'totalBelowPaid';
