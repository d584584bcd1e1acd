/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';

/** browser/steppers.ts sets its quantity and labels. */
export function Stepper(): VNode {
  return (
    <div className="stepper">
      <button type="button" data-step="-1" aria-label="Diminuir" />
      <span aria-live="polite" />
      <button type="button" data-step="1" aria-label="Adicionar" />
    </div>
  );
}
