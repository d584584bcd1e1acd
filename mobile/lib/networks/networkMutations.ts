import type { NetworkLinkFields } from '@freguesia/domain/documents/catalog';
import { buildAccountWrite } from '../account/accountWrites';
import type { MutationDraft } from '../sync/syncState';

export function buildNetworkLinkMutation(
  network: { id: string; name: string },
  fields: NetworkLinkFields,
  storeVersion: string,
): MutationDraft {
  return {
    description: fields.enabled ? `Desconto da marca ${network.name}` : `Remover a marca ${network.name}`,
    writes: [
      { type: 'merge', collection: 'networkLinks', documentId: network.id, fields },
      buildAccountWrite({ storeVersion }),
    ],
  };
}
