/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { formatStepperLabels } from '../stepperLabels';

/** browser/steppers.ts sets its quantity. */
export function Stepper({ productName }: { productName: string }): VNode {
  const labels = formatStepperLabels(productName);
  return (
    <div className="stepper">
      <button type="button" data-step="-1" aria-label={labels.decrement} />
      <span aria-live="polite" />
      <button type="button" data-step="1" aria-label={labels.increment} />
    </div>
  );
}
