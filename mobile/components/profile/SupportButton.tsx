import type { ReactElement } from 'react';
import { useServices } from '../../lib/servicesContext';
import { useSharing } from '../../lib/useSharing';
import { Button } from '../ui/Button';

export function SupportButton(): ReactElement {
  const { supportEmail } = useServices().settings;
  const { openUrl } = useSharing();
  return (
    <Button variant="soft" icon="mail" label="Falar com o suporte" onPress={() => openUrl(`mailto:${supportEmail}`)} />
  );
}
