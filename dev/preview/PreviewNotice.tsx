import { useEffect, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Notice } from './notices';

const NOTICE_DURATION_MS = 6000;
const MAX_TEXT_LENGTH = 600;

/** CSS draws the text from attributes, so that a test's text locators match only the app's own content. */
export function PreviewNotice({ noticeStore }: { noticeStore: StoreApi<Notice | null> }): ReactElement | null {
  const notice = useStore(noticeStore);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => noticeStore.setState(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, noticeStore]);

  if (!notice) return null;
  return <div className="preview-notice" data-title={notice.title} data-text={notice.text.slice(0, MAX_TEXT_LENGTH)} />;
}
