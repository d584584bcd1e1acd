import type { Customer } from '@freguesia/domain/documents/customer';
import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '../ui/Notice';

interface PhoneOwnerNoticeProps extends Pick<ComponentProps<typeof Notice>, 'action'> {
  phoneOwner: Customer;
}

/** Warns of a likely duplicate. It blocks nothing, since two customers can share a phone. */
export function PhoneOwnerNotice({ phoneOwner, action }: PhoneOwnerNoticeProps): ReactElement {
  return (
    <Notice tone="warning" icon="user-check" message={`Esse telefone já é de ${phoneOwner.name}.`} action={action} />
  );
}
