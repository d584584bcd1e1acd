import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCallerSubnet } from './callerSubnet';

const EXPECTED_SUBNETS = {
  '203.0.113.7': '203.0.113.7',
  '198.51.100.1, 198.51.100.2,203.0.113.7': '203.0.113.7',
  'forged, 203.0.113.7': '203.0.113.7',
  '::ffff:203.0.113.7': '203.0.113.7',
  '2001:db8:0:1:aaaa:bbbb:cccc:dddd': '2001:db8:0:1::/64',
  '2001:DB8::1': '2001:db8:0:0::/64',
  'not-an-address': 'unknown',
};

for (const [header, expectedSubnet] of Object.entries(EXPECTED_SUBNETS)) {
  test(`getCallerSubnet returns ${expectedSubnet} for X-Forwarded-For "${header}"`, () => {
    assert.equal(getCallerSubnet({ 'x-forwarded-for': header }), expectedSubnet);
  });
}

test('getCallerSubnet returns unknown without X-Forwarded-For', () => {
  assert.equal(getCallerSubnet({}), 'unknown');
});
