import type { CallableErrorCode } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { collapseWhitespace, normalizeSearchText } from '@freguesia/domain/text';
import type { AssistantContext } from './assistantContext';
import { readCandidateProducts } from './candidateProducts';
import { readCustomerHistory } from './customerHistory';
import { SUGGESTION_INSTRUCTIONS } from './instructions';
import { createReplyError, parseSuggestionReply, validateReplyText } from './modelReply';
import { redactProductName } from './redactProductName';

/** Returns the catalog product that the model chooses for the customer. Any other choice is an `assistantFailed`. */
export async function suggestProduct(
  context: AssistantContext,
  customerId: string,
): Promise<{ productRef: string; reason: string }> {
  const { firstName, purchases, purchasedProductRefs, personNames } = await readCustomerHistory(context, customerId);
  if (purchases.length === 0) {
    throw new CodedError<CallableErrorCode>('noPurchases', `Customer ${customerId} has no sale lines`);
  }
  const candidates = await readCandidateProducts(context.accountReference, purchasedProductRefs);
  if (candidates.length === 0) {
    throw new CodedError<CallableErrorCode>('noSuggestion', `The catalog has no product new to customer ${customerId}`);
  }

  const candidateNames = candidates.map((candidate) => redactProductName(candidate, personNames));
  const reply = await context.promptModel(SUGGESTION_INSTRUCTIONS, {
    kind: 'suggestion',
    firstName,
    purchases,
    catalogNames: [...new Set(candidateNames)],
  });

  const { productName, reason } = parseSuggestionReply(reply);
  const chosenName = normalizeSearchText(collapseWhitespace(productName));
  const product = candidates[candidateNames.findIndex((name) => normalizeSearchText(name) === chosenName)];
  if (!product) throw createReplyError('names a product that is not in catalogNames');
  return { productRef: product.productRef, reason: validateReplyText(reason) };
}
