import { getErrorCode } from '@freguesia/domain/codedError';
import { SIGN_IN_CODE_LENGTH } from '@freguesia/domain/limits';
import { useRef, useState } from 'react';
import { describeCallableError } from '../callableMessages';
import { useShowToast } from '../overlays/toastContext';
import { useServices } from '../servicesContext';
import { extractSignInCode } from './extractSignInCode';
import { useCountdown } from './useCountdown';

interface CodeForm {
  code: string;
  /** Verifies the code as soon as it is complete. */
  changeCodeText(text: string): void;
  verifyCode(): Promise<void>;
  isVerifying: boolean;
  fieldError: string | undefined;
  requestError: string | undefined;
  resendWaitSeconds: number;
  resendCode(): Promise<void>;
}

export function useCodeForm(email: string, resendAfterSeconds: number): CodeForm {
  const { callFunction, auth } = useServices();
  const showToast = useShowToast();
  const countdown = useCountdown(resendAfterSeconds);
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [errors, setErrors] = useState<{ field?: string; request?: string }>({});
  // A code is valid once, so a retry after a failed sign-in reuses its token.
  const token = useRef<string>(null);

  async function verifyCode(submittedCode: string): Promise<void> {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH)
      return setErrors({ field: `Digite os ${SIGN_IN_CODE_LENGTH} números do código.` });

    setErrors({});
    setIsVerifying(true);
    try {
      token.current ??= (await callFunction('verifyCode', { email, code: submittedCode })).token;
      await auth.signInWithToken(token.current);
    } catch (error) {
      const message = describeCallableError(error);
      setErrors(getErrorCode(error) === 'unreachable' ? { request: message } : { field: message });
      setIsVerifying(false);
    }
  }

  function changeCodeText(text: string): void {
    // Text added after a complete code starts a new one.
    const isAppended = code.length === SIGN_IN_CODE_LENGTH && text.startsWith(code);
    const nextCode = extractSignInCode(isAppended ? text.slice(code.length) : text);
    setCode(nextCode);
    setErrors({});
    if (nextCode.length === SIGN_IN_CODE_LENGTH && !isVerifying) void verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    try {
      countdown.restart((await callFunction('requestCode', { email })).resendAfterSeconds);
      token.current = null;
      changeCodeText('');
      showToast({ message: 'Enviamos um código novo.' });
    } catch (error) {
      showToast({ message: describeCallableError(error), isError: true });
    }
  }

  return {
    code,
    changeCodeText,
    verifyCode: () => verifyCode(code),
    isVerifying,
    fieldError: errors.field,
    requestError: errors.request,
    resendWaitSeconds: countdown.remainingSeconds,
    resendCode,
  };
}
