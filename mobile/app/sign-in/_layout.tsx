import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { STACK_OPTIONS } from '../../components/shell/stackOptions';

export default function SignInLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
