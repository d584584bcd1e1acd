export interface NewSaleParameters {
  customerId?: string;
  /** With `customerId`, the sale starts with her last quantity of each product and her last payment method. */
  productRefs?: readonly string[];
  /** The order to convert. */
  orderId?: string;
}

function buildNewSaleRoute(parameters: NewSaleParameters = {}): string {
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return query ? `/sales/new?${query}` : '/sales/new';
}

/** The paths that one feature uses to open another's screens. Document ids need no escaping. */
export const routes = {
  today: '/',
  customers: '/customers',
  newCustomer: '/customers/new',
  contactImport: '/customers/import',
  customer: (customerId: string): string => `/customers/${customerId}`,
  editCustomer: (customerId: string): string => `/customers/${customerId}/edit`,
  repurchase: '/repurchase',
  /** `monthDate` is any date of the month to show. */
  sales: (monthDate: string): string => `/sales?monthDate=${monthDate}`,
  newSale: buildNewSaleRoute,
  sale: (saleId: string): string => `/sales/${saleId}`,
  editSale: (saleId: string): string => `/sales/${saleId}/edit`,
  debtors: '/debtors',
  catalog: '/catalog',
  newProduct: '/products/new',
  product: (productRef: string): string => `/products/${productRef}`,
  editProduct: (productRef: string): string => `/products/${productRef}/edit`,
  networks: '/networks',
  orders: '/orders',
  order: (orderId: string): string => `/orders/${orderId}`,
  profile: '/profile',
  accountDetails: '/profile/details',
  pixDetails: '/profile/pix',
  dataExport: '/profile/export',
  about: '/profile/about',
  accountDeletion: '/profile/delete-account',
  syncStatus: '/sync',
} as const;
