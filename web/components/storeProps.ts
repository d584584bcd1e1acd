import type { Site } from '../site';
import type { StoreProfile } from '../storeApi';

export interface StoreProps {
  site: Site;
  profile: StoreProfile;
}
