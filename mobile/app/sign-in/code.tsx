import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeInput } from '../../components/signIn/CodeInput';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/IconCircle';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { RetryNotice } from '../../components/ui/RetryNotice';
import { ScreenLayout, ScrollContent } from '../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../components/ui/ScreenTitle';
import { useCodeForm } from '../../lib/signIn/useCodeForm';

export default function SignInCodeScreen(): ReactElement {
  const { email = '', resendAfterSeconds = '0' } = useLocalSearchParams<{
    email?: string;
    resendAfterSeconds?: string;
  }>();
  const form = useCodeForm(email, Number(resendAfterSeconds));
  if (!email) return <Redirect href="/sign-in" />;

  return (
    <ScreenLayout
      header={<NavigationBar />}
      footer={<Button label="Entrar" isBusy={form.isVerifying} onPress={form.verifyCode} />}
    >
      <ScrollContent>
        <IconCircle icon="mail" tone="accent" size={56} />
        <ScreenTitle title="Confira seu e-mail" />
        <AppText color="muted">
          Enviamos um código para <AppText variant="bodyStrong">{email}</AppText>. Ele vale por 10 minutos.
        </AppText>
        <CodeInput value={form.code} onChangeText={form.changeCodeText} error={form.fieldError} />
        {form.requestError ? <RetryNotice message={form.requestError} onRetry={form.verifyCode} /> : null}
        {form.resendWaitSeconds > 0 ? (
          <AppText
            variant="caption"
            color="muted"
            align="center"
          >{`Não chegou? Olhe no spam ou peça outro em ${form.resendWaitSeconds}\u00a0s.`}</AppText>
        ) : (
          <Button variant="link" label="Enviar outro código" onPress={form.resendCode} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
