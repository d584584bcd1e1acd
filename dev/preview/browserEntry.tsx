import { App } from '@freguesia/mobile/App';
import { registerRootComponent } from 'expo';
import { createStore } from 'zustand/vanilla';
import { addNotices, type Notice } from './notices';
import './preview.css';
import { PreviewDialogs } from './PreviewDialogs';
import { PreviewNotice } from './PreviewNotice';
import { createPreviewServices } from './previewServices';

async function startPreview(): Promise<void> {
  const url = new URL(window.location.href);
  const preview = createPreviewServices(url.searchParams.get('scenario'), window.previewOptions);
  const noticeStore = createStore<Notice | null>(() => null);
  const services = addNotices(preview.services, noticeStore.setState);
  Object.assign(window, { preview: preview.controls });

  const signInToken = url.searchParams.get('signInToken');
  if (signInToken) {
    await services.auth.signInWithToken(signInToken);
    // The router has already read the URL, and would keep the token in it. A reload must restore the stored session.
    url.searchParams.delete('signInToken');
    return window.location.replace(url);
  }

  registerRootComponent(() => (
    <>
      <App services={services} />
      <PreviewDialogs openDialogs={preview.controls.openDialogs} />
      <PreviewNotice noticeStore={noticeStore} />
    </>
  ));
}

void startPreview();
