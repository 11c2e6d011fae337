import { t } from 'i18next';
import { useEffect } from 'react';

/** `session` and `status` are set only while something needs attention. */
const parts = { status: '', session: '', page: '' };

function setTitlePart(name: keyof typeof parts, text: string) {
  parts[name] = text;
  document.title = [...Object.values(parts), t('appName')].filter(Boolean).join(' · ');
  // Among many tabs, only the icon is visible.
  const iconName = parts.status || parts.session ? 'favicon-attention.svg' : 'favicon.svg';
  const link = document.querySelector<HTMLLinkElement>('link[rel="icon"]');
  if (link && !link.href.endsWith(iconName)) link.href = import.meta.env.BASE_URL + iconName;
}

/** Sets one part of the browser tab's title, which is all that a background tab shows. */
export function useTitlePart(name: keyof typeof parts, text: string) {
  useEffect(() => {
    setTitlePart(name, text);
    return () => setTitlePart(name, '');
  }, [name, text]);
}
