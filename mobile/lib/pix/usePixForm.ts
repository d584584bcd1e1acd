import { formatPixKey } from '@freguesia/domain/pixKey';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { buildAccountWrite } from '../account/accountWrites';
import { useAccount } from '../account/dataHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { getPixDetails } from './pixDetails';
import { pixFormSchema, type PixFormOutput, type PixFormValues } from './pixFormSchema';

export interface PixForm {
  control: Control<PixFormValues, unknown, PixFormOutput>;
  hasChanges: boolean;
  savePixDetails(onSaved: () => void): Promise<void>;
}

export function usePixForm(): PixForm {
  const details = getPixDetails(useAccount());
  const saveMutation = useSaveMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(pixFormSchema),
    defaultValues: {
      key: {
        type: details?.pixKeyType ?? 'phone',
        text: details ? formatPixKey(details.pixKey, details.pixKeyType) : '',
      },
      city: details?.city ?? '',
    },
  });

  async function savePixDetails(onSaved: () => void): Promise<void> {
    await handleSubmit(async ({ key, city }) => {
      if (await saveMutation({ description: 'Chave Pix', writes: [buildAccountWrite({ ...key, city })] })) onSaved();
    })();
  }

  return { control, hasChanges: formState.isDirty, savePixDetails };
}
