import { getErrorCode } from '@freguesia/domain/codedError';
import { parseStoreSlug, STORE_SLUG_ERROR_MESSAGES, suggestStoreSlug } from '@freguesia/domain/storeSlug';
import { buildStoreUrl, formatDisplayUrl } from '@freguesia/domain/storeUrls';
import { slugifyText } from '@freguesia/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { describeCallableError } from '../../lib/callableMessages';
import { createParsedField } from '../../lib/forms/fieldSchemas';
import { useServices } from '../../lib/servicesContext';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { RetryNotice } from '../ui/RetryNotice';
import { OnboardingStep } from './OnboardingStep';

const formSchema = z.object({ storeSlug: createParsedField(parseStoreSlug, STORE_SLUG_ERROR_MESSAGES) });

/** Has the server claim the slug and create the account. It stays busy until the account document arrives. */
export function StoreSlugStep({ displayName, onBack }: { displayName: string; onBack(): void }): ReactElement {
  const { callFunction, settings } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { storeSlug: suggestStoreSlug(displayName) },
  });
  const storeUrl = buildStoreUrl(settings.storeBaseUrl, slugifyText(useWatch({ control, name: 'storeSlug' })));
  const { isSubmitting, isSubmitSuccessful, errors } = formState;

  const createAccount = handleSubmit(async ({ storeSlug }) => {
    try {
      await callFunction('createAccount', { displayName, storeSlug });
    } catch (error) {
      setError(getErrorCode(error) === 'slugTaken' ? 'storeSlug' : 'root', { message: describeCallableError(error) });
    }
  });

  return (
    <OnboardingStep
      stepNumber={2}
      icon="shopping-bag"
      title="O link da sua loja"
      description="Por ele, a cliente monta o carrinho e o pedido chega aqui."
      submitButton={{ label: 'Criar minha loja', isBusy: isSubmitting || isSubmitSuccessful, onPress: createAccount }}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="storeSlug"
        label="Link da loja"
        hint="Escolha com calma: depois ele não muda."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Notice icon="link" message={formatDisplayUrl(storeUrl)} />
      {errors.root?.message ? <RetryNotice message={errors.root.message} onRetry={createAccount} /> : null}
    </OnboardingStep>
  );
}
