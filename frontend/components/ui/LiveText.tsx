import type { ComponentProps } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** Text that screen readers announce when it appears or changes. */
export function LiveText(props: Props) {
  useAnnouncement(props.children);
  return <Text aria-live="polite" {...props} />;
}
