import type { PixKeyType } from '@freguesia/domain/documents/account';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PIX_KEY_TYPE_LABELS } from '../../lib/pix/pixDetails';
import type { PixForm } from '../../lib/pix/usePixForm';
import { ChipGroup } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import type { TextFieldProps } from '../ui/TextField';

const KEY_TYPE_OPTIONS = Object.entries(PIX_KEY_TYPE_LABELS).map(([value, label]) => ({ value, label }));

const KEY_INPUT_PROPS: Record<PixKeyType, Partial<TextFieldProps>> = {
  phone: { kind: 'phone' },
  cpf: { keyboardType: 'number-pad', placeholder: '000.000.000-00' },
  email: { kind: 'email' },
  // A CNPJ can have letters.
  cnpj: { autoCapitalize: 'characters', autoCorrect: false, placeholder: '00.000.000/0000-00' },
  random: { autoCapitalize: 'none', autoCorrect: false, placeholder: 'Cole a chave do seu banco' },
};

export function PixFields({ control }: Pick<PixForm, 'control'>): ReactElement {
  const { value: keyType, onChange: changeKeyType } = useController({
    control,
    name: 'key.type',
    rules: { deps: 'key.text' },
  }).field;
  return (
    <>
      <ChipGroup
        isStretched
        label="Tipo da chave"
        options={KEY_TYPE_OPTIONS}
        value={keyType}
        onChange={changeKeyType}
      />

      <FormTextField {...KEY_INPUT_PROPS[keyType]} control={control} name="key.text" label="Sua chave Pix" />
      <FormTextField
        control={control}
        name="city"
        kind="name"
        label="Sua cidade"
        hint="O código Pix leva o nome da cidade."
      />
    </>
  );
}
