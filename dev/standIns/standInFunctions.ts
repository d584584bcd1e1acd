import {
  CALLABLE_REQUEST_SCHEMAS,
  type CallableErrorCode,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@freguesia/domain/callableApi';
import { CodedError, type ErrorDetails } from '@freguesia/domain/codedError';
import type { CallFunction } from '@freguesia/mobile/lib/services';
import type { MemoryNetwork } from './memoryNetwork';
import type { FunctionHandlers } from './standInHandlers';

/** `pending` is a call that never ends, and `default` restores the stand-in's own handler. */
type FunctionReply<Name extends CallableName> = CallableResponse<Name> | CodedError | 'pending' | 'default';

export interface FunctionControls {
  /** Every call, failed ones included, oldest first. */
  functionCalls: { name: CallableName; request: unknown }[];
  /** Sets the reply to every later call of `name`. */
  setFunctionReply<Name extends CallableName>(name: Name, reply: FunctionReply<Name>): void;
  /** Sets a `CodedError` as the reply. For `page.evaluate`, which cannot pass a class instance. */
  setFunctionError(name: CallableName, errorCode: CallableErrorCode, details?: ErrorDetails): void;
}

export function createStandInFunctions(
  handlers: FunctionHandlers,
  network: MemoryNetwork,
): { callFunction: CallFunction; controls: FunctionControls } {
  const repliesByName = new Map<CallableName, FunctionReply<CallableName>>();

  const controls: FunctionControls = {
    functionCalls: [],
    setFunctionReply(name, reply) {
      repliesByName.set(name, reply);
    },
    setFunctionError(name, errorCode, details) {
      repliesByName.set(name, new CodedError(errorCode, `injected failure of callable ${name}`, details));
    },
  };

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>> {
    controls.functionCalls.push({ name, request });
    network.throwIfOffline();
    const { error } = CALLABLE_REQUEST_SCHEMAS[name].safeParse(request);
    if (error) throw new CodedError('invalidRequest', `invalid request to callable ${name}: ${error.message}`);

    const reply = repliesByName.get(name);
    if (reply === undefined || reply === 'default') return handlers[name](request);
    if (reply === 'pending') return new Promise(() => {});
    if (reply instanceof CodedError) throw reply;
    return reply as CallableResponse<Name>;
  }

  return { callFunction, controls };
}
