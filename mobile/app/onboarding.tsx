import { useState, type ReactElement } from 'react';
import { NameStep } from '../components/onboarding/NameStep';
import { NetworksStep } from '../components/onboarding/NetworksStep';
import { PixStep } from '../components/onboarding/PixStep';
import { StoreSlugStep } from '../components/onboarding/StoreSlugStep';
import { WhatsappStep } from '../components/onboarding/WhatsappStep';
import { useCollection } from '../lib/account/syncHooks';
import { useConfirmedSignOut } from '../lib/session/useConfirmedSignOut';

export default function OnboardingScreen(): ReactElement {
  const hasAccount = useCollection('account').size > 0;
  const signOut = useConfirmedSignOut();
  const [step, setStep] = useState<'name' | 'storeSlug' | 'whatsapp' | 'pix' | 'networks'>('name');
  const [displayName, setDisplayName] = useState('');

  function submitName(name: string): void {
    setDisplayName(name);
    setStep('storeSlug');
  }

  // The first two steps create the account, and the others edit it.
  if (!hasAccount) {
    if (step === 'storeSlug') return <StoreSlugStep displayName={displayName} onBack={() => setStep('name')} />;
    return <NameStep displayName={displayName} onBack={signOut} onNext={submitName} />;
  }
  if (step === 'networks') return <NetworksStep onBack={() => setStep('pix')} />;
  if (step === 'pix') return <PixStep onBack={() => setStep('whatsapp')} onNext={() => setStep('networks')} />;
  return <WhatsappStep onNext={() => setStep('pix')} />;
}
