import type { AssistResponse, CallableRequest } from '@freguesia/domain/callableApi';
import { getErrorCode } from '@freguesia/domain/codedError';
import { useSignedInAccount } from '../account/syncHooks';
import { useServices } from '../servicesContext';
import { selectActiveConsentAt } from './useIsAssistantEnabled';

type AssistRequest = CallableRequest<'assist'>;

/** `errorCode` is a `CallableErrorCode`, or `offline`. */
type AssistResult<Request extends AssistRequest> =
  Extract<AssistResponse, { kind: Request['kind'] }> | { errorCode: string };

type RequestAssistance = <Request extends AssistRequest>(request: Request) => Promise<AssistResult<Request>>;

/** Makes no request while the assistant is off, and discards a reply if it was turned off meanwhile. */
export function useAssistant(): RequestAssistance {
  const { callFunction } = useServices();
  const { store } = useSignedInAccount().sync;

  return async <Request extends AssistRequest>(request: Request) => {
    const consentAt = selectActiveConsentAt(store.getState());
    if (consentAt === null) return { errorCode: 'assistantDisabled' };
    if (!store.getState().isOnline) return { errorCode: 'offline' };

    try {
      const response = (await callFunction('assist', request)) as AssistResult<Request>;
      return selectActiveConsentAt(store.getState()) === consentAt ? response : { errorCode: 'assistantDisabled' };
    } catch (error) {
      return { errorCode: getErrorCode(error) ?? 'unreachable' };
    }
  };
}
