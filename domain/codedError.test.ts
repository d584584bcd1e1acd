import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CodedError, getErrorCode } from './codedError';

test('getErrorCode returns the code of a CodedError', () => {
  assert.equal(getErrorCode(new CodedError('unreachable', 'The request timed out')), 'unreachable');
});

test('getErrorCode returns null for another error', () => {
  assert.equal(getErrorCode(new Error('unreachable')), null);
});
