import type { AssistantContext } from './assistantContext';
import { readCustomerHistory } from './customerHistory';
import { MESSAGE_INSTRUCTIONS } from './instructions';
import { validateReplyText } from './modelReply';

/** Returns a draft WhatsApp message to the customer, who need not have purchases. */
export async function composeMessage(context: AssistantContext, customerId: string): Promise<string> {
  const { firstName, purchases } = await readCustomerHistory(context, customerId);
  return validateReplyText(await context.promptModel(MESSAGE_INSTRUCTIONS, { kind: 'message', firstName, purchases }));
}
