import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeCartChanges, describeOrderFailure } from './orderMessages';

const lines = [{ productRef: 'candle', name: 'Vela', unitPriceCents: 3800, thumbnailUrl: null, quantity: 2 }];

for (const [currentPriceCents, expected] of [
  [4000, 'Vela subiu de R$\u00a038,00 para R$\u00a040,00.'],
  [3000, 'Vela baixou de R$\u00a038,00 para R$\u00a030,00.'],
  [null, 'Vela saiu da loja e do seu carrinho.'],
]) {
  test(`describeCartChanges describes a change from 3800 to ${currentPriceCents}`, () => {
    assert.deepEqual(describeCartChanges(lines, [{ productRef: 'candle', currentPriceCents }]), [expected]);
  });
}

test('describeOrderFailure rounds the wait up to a minute', () => {
  assert.match(describeOrderFailure({ errorCode: 'tooManyOrders', retryAfterSeconds: 5 }), /em 1 minuto\.$/);
});
