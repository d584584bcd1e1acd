import { CodedError } from '@freguesia/domain/codedError';
import { z } from 'zod';
import type { Dependencies, ModelPrompt } from '../dependencies';

interface ChatModelSettings {
  /** The full endpoint URL, which usually ends in `/chat/completions`. */
  url: string;
  apiKey: string;
  modelName: string;
  /** Covers the request and the whole response body. */
  timeoutMs: number;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

const CUT_OFF_FINISH_REASONS = ['length', 'content_filter'];

/** Returns a `completeChat` that calls a chat-completions endpoint. */
export function createChatModel(settings: ChatModelSettings): Dependencies['completeChat'] {
  return async (prompt) => {
    const response = await postPrompt(settings, prompt).catch(throwTransportError);
    if (!response.ok) {
      await response.body?.cancel();
      throw new CodedError('assistantFailed', `Model endpoint returned HTTP status ${response.status}`);
    }
    return extractReply(await response.json().catch(throwTransportError));
  };
}

function postPrompt(settings: ChatModelSettings, prompt: ModelPrompt): Promise<Response> {
  return fetch(settings.url, {
    method: 'POST',
    headers: { authorization: `Bearer ${settings.apiKey}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      model: settings.modelName,
      messages: [
        { role: 'system', content: prompt.instructions },
        { role: 'user', content: JSON.stringify(prompt.data) },
      ],
    }),
    // The consent covers the configured provider only.
    redirect: 'error',
    signal: AbortSignal.timeout(settings.timeoutMs),
  });
}

/** Omits `error.message`, which can quote the URL or the response body and would reach the caller. */
function throwTransportError(error: Error): never {
  throw new CodedError('assistantFailed', `Model request failed with ${error.name}`);
}

function extractReply(responseBody: unknown): string {
  const completion = completionSchema.safeParse(responseBody);
  if (!completion.success) throw new CodedError('assistantFailed', 'Model response has no choices[0].message');

  const [{ message, finish_reason: finishReason }] = completion.data.choices;
  if (finishReason && CUT_OFF_FINISH_REASONS.includes(finishReason)) {
    throw new CodedError('assistantFailed', `Model reply is incomplete: finish_reason is ${finishReason}`);
  }
  const reply = message.content?.trim();
  if (!reply) throw new CodedError('assistantFailed', 'Model reply is empty');
  return reply;
}
