/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { CheckoutFieldName } from '../checkoutFields';

export function CheckoutFields(): VNode {
  return (
    <>
      <Field name="shopperName" label="Seu nome">
        <input {...buildControlProps('shopperName')} autoComplete="name" autoCapitalize="words" required />
      </Field>
      <Field name="shopperPhone" label="Seu WhatsApp">
        <input
          {...buildControlProps('shopperPhone')}
          type="tel"
          autoComplete="tel"
          placeholder="DDD e número"
          required
        />
      </Field>
      <Field name="note" label="Recado (opcional)">
        <textarea {...buildControlProps('note')} rows={2} placeholder="Cor, entrega, forma de pagamento…" />
      </Field>
    </>
  );
}

function buildControlProps(name: CheckoutFieldName): Record<string, string> {
  return { id: name, name, 'aria-describedby': `${name}-error` };
}

function Field({
  name,
  label,
  children,
}: {
  name: CheckoutFieldName;
  label: string;
  children: ComponentChildren;
}): VNode {
  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      {children}
      <p id={`${name}-error`} className="field-error" aria-live="polite" />
    </div>
  );
}
