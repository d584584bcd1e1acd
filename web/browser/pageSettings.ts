/** `renderDocument` sets these on the body. */
export const { basePath = '', storeSlug = '' } = document.body.dataset;
