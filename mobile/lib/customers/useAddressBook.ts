import { toCalendarDate } from '@freguesia/domain/calendarDate';
import { useEffect, useRef, useState } from 'react';
import { useShowToast } from '../overlays/toastContext';
import type { Services } from '../services';
import { useServices } from '../servicesContext';
import { useAppResume } from '../useAppResume';
import { listContactCandidates, type ContactCandidate } from './contactCandidates';

interface AddressBookState {
  status: 'loading' | 'granted' | 'limited' | 'denied' | 'failed';
  candidates: readonly ContactCandidate[];
}

export interface AddressBook extends AddressBookState {
  reloadContacts(): Promise<void>;
  /** Opens the system settings, and reloads when she returns. */
  openSettings(): Promise<void>;
  extendLimitedAccess(): Promise<void>;
}

async function readAddressBook({ contacts, clock }: Services): Promise<AddressBookState> {
  try {
    const status = await contacts.requestPermission();
    const deviceContacts = status === 'denied' ? [] : await contacts.listContacts();
    return { status, candidates: listContactCandidates(deviceContacts, toCalendarDate(clock.now())) };
  } catch {
    return { status: 'failed', candidates: [] };
  }
}

/** Asks for the contacts permission, and keeps the contacts in memory only. */
export function useAddressBook(): AddressBook {
  const services = useServices();
  const showToast = useShowToast();
  const [state, setState] = useState<AddressBookState>({ status: 'loading', candidates: [] });
  const hasOpenedSettings = useRef(false);

  async function reloadContacts(): Promise<void> {
    setState(await readAddressBook(services));
  }

  function reportOpenFailure(): void {
    showToast({ message: 'Não foi possível abrir. Libere os contatos nos ajustes do celular.', isError: true });
  }

  useEffect(() => {
    void readAddressBook(services).then(setState);
  }, [services]);

  // Android's permission dialog also resumes the app, so reloading on every resume would ask in a loop.
  useAppResume(() => {
    if (hasOpenedSettings.current) void reloadContacts();
    hasOpenedSettings.current = false;
  });

  return {
    ...state,
    reloadContacts,
    openSettings() {
      hasOpenedSettings.current = true;
      return services.device.openSystemSettings().catch(reportOpenFailure);
    },
    extendLimitedAccess: () => services.contacts.extendLimitedAccess().then(reloadContacts, reportOpenFailure),
  };
}
