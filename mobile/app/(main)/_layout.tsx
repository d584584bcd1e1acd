import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertScheduler } from '../../components/alerts/AlertScheduler';
import { PhotoSyncRunner } from '../../components/catalog/PhotoSyncRunner';
import { NewOrderNotifier } from '../../components/orders/NewOrderNotifier';
import { FORM_SCREEN_OPTIONS, STACK_OPTIONS } from '../../components/shell/stackOptions';

/** Keeps the tabs under a screen that a link or an alert opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="sales/new" options={FORM_SCREEN_OPTIONS} />
      </Stack>
      <NewOrderNotifier />
      <AlertScheduler />
      <PhotoSyncRunner />
    </>
  );
}
