export function formatStepperLabels(productName: string): { decrement: string; increment: string } {
  return { decrement: `Diminuir ${productName}`, increment: `Adicionar ${productName}` };
}
