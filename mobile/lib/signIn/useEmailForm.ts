import { emailSchema } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import { router } from 'expo-router';
import { useState } from 'react';
import { describeCallableError } from '../callableMessages';
import { useServices } from '../servicesContext';

interface EmailForm {
  emailText: string;
  changeEmailText(text: string): void;
  fieldError: string | undefined;
  requestError: string | undefined;
  isRequesting: boolean;
  requestCode(): Promise<void>;
}

function openCodeScreen(email: string, resendAfterSeconds: number): void {
  router.navigate({ pathname: '/sign-in/code', params: { email, resendAfterSeconds } });
}

export function useEmailForm(): EmailForm {
  const { callFunction } = useServices();
  const [emailText, setEmailText] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const [requestError, setRequestError] = useState<string>();
  const [isRequesting, setIsRequesting] = useState(false);

  function changeEmailText(text: string): void {
    setEmailText(text);
    setFieldError(undefined);
  }

  async function requestCode(): Promise<void> {
    const email = emailSchema.safeParse(emailText).data;
    if (!email) return setFieldError('Digite o e-mail completo, com o @.');

    setRequestError(undefined);
    setIsRequesting(true);
    try {
      const { resendAfterSeconds } = await callFunction('requestCode', { email });
      openCodeScreen(email, resendAfterSeconds);
    } catch (error) {
      // A code sent in the last minute is still valid.
      if (error instanceof CodedError && error.errorCode === 'resendTooSoon') {
        openCodeScreen(email, Number(error.details.retryAfterSeconds));
      } else {
        setRequestError(describeCallableError(error));
      }
    }
    setIsRequesting(false);
  }

  return { emailText, changeEmailText, fieldError, requestError, isRequesting, requestCode };
}
