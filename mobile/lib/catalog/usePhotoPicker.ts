import { useEffect, useState } from 'react';
import type { ResizedPhoto } from '../services';
import { useServices } from '../servicesContext';

export type PhotoChange = { type: 'none' } | { type: 'remove' } | { type: 'replace'; photo: ResizedPhoto };

export interface PhotoPicker {
  change: PhotoChange;
  errorCode: 'denied' | 'unreadable' | null;
  pickPhoto(source: 'camera' | 'library'): Promise<void>;
  removePhoto(): void;
}

/** Holds the form's photo until it is saved. */
export function usePhotoPicker(): PhotoPicker {
  const { photos } = useServices();
  const [change, setChange] = useState<PhotoChange>({ type: 'none' });
  const [errorCode, setErrorCode] = useState<PhotoPicker['errorCode']>(null);

  useEffect(() => {
    photos.recoverPendingPhoto().then(
      (photo) => photo && setChange({ type: 'replace', photo }),
      () => setErrorCode('unreadable'),
    );
  }, [photos]);

  async function pickPhoto(source: 'camera' | 'library'): Promise<void> {
    setErrorCode(null);
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === 'picked') setChange({ type: 'replace', photo: result.photo });
      if (result.status === 'denied') setErrorCode('denied');
    } catch {
      setErrorCode('unreadable');
    }
  }

  return { change, errorCode, pickPhoto, removePhoto: () => setChange({ type: 'remove' }) };
}
