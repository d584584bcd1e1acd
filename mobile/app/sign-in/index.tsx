import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProductCollage } from '../../components/signIn/ProductCollage';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { RetryNotice } from '../../components/ui/RetryNotice';
import { ScreenLayout, ScrollContent } from '../../components/ui/ScreenLayout';
import { TextField } from '../../components/ui/TextField';
import { useSession } from '../../lib/session/sessionContext';
import { useEmailForm } from '../../lib/signIn/useEmailForm';
import { spacing } from '../../lib/theme';

export default function SignInScreen(): ReactElement {
  const { signOutReason } = useSession();
  const form = useEmailForm();

  return (
    <ScreenLayout>
      <ScrollContent>
        <ProductCollage />
        <AppText variant="headline" color="accentDark" role="heading">
          Freguesia
        </AppText>
        <AppText variant="input" color="muted" style={styles.tagline}>
          Suas clientes, suas vendas e sua loja, tudo fora do caderninho.
        </AppText>
        {signOutReason === 'sessionExpired' && (
          <Notice tone="warning" icon="lock" message="Entre de novo para continuar. O que você anotou está guardado." />
        )}
        {signOutReason === 'accountDeleted' && <Notice icon="check" message="Sua conta foi excluída." />}
        <TextField
          label="Seu e-mail"
          kind="email"
          value={form.emailText}
          onChangeText={form.changeEmailText}
          error={form.fieldError}
          returnKeyType="send"
          onSubmitEditing={form.requestCode}
        />
        {form.requestError ? <RetryNotice message={form.requestError} onRetry={form.requestCode} /> : null}
        <Button label="Receber código" isBusy={form.isRequesting} onPress={form.requestCode} />
        <AppText variant="caption" color="muted" align="center">
          Sem senha: enviamos um código de 6 dígitos.
        </AppText>
        <AppText variant="caption" color="subtle" align="center" style={styles.disclaimer}>
          Aplicativo independente, sem vínculo com as marcas de venda direta.
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tagline: { maxWidth: 280, marginTop: -spacing.sm, marginBottom: spacing.sm },
  disclaimer: { alignSelf: 'center', maxWidth: 270, marginTop: 'auto' },
});
