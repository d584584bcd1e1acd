/** São Paulo. The functions are deployed there, and clients call them there. */
export const FUNCTIONS_REGION = 'southamerica-east1';
