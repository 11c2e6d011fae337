import { t } from 'i18next';
import { useEffect } from 'react';

const parts = { status: '', page: '' };

function setTitlePart(name: keyof typeof parts, text: string) {
  parts[name] = text;
  document.title = [parts.status, parts.page, t('appName')].filter(Boolean).join(' · ');
}

/** Sets one part of the browser tab's title, which is all that a background tab shows. */
export function useTitlePart(name: keyof typeof parts, text: string) {
  useEffect(() => {
    setTitlePart(name, text);
    return () => setTitlePart(name, '');
  }, [name, text]);
}
