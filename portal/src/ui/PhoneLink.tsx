import { Anchor } from '@mantine/core';
import { mdiPhoneOutline } from '@mdi/js';
import { Icon } from './Icon';

export function PhoneLink({ phone }: { phone: string }) {
  if (!phone) return null;
  return (
    <Anchor
      href={`tel:${phone.replace(/[^\d+]/g, '')}`}
      display="inline-flex"
      inherit
      fw={600}
      mih={24}
      style={{ alignItems: 'center', gap: 4, whiteSpace: 'nowrap' }}
    >
      <Icon path={mdiPhoneOutline} size={16} />
      {phone}
    </Anchor>
  );
}
