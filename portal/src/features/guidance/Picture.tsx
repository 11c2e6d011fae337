import { colorsByScheme } from '@calendula/common';
import { Center, type CenterProps } from '@mantine/core';
import { mdiHandHeartOutline } from '@mdi/js';
import { Icon } from '../../ui';
import { getMediaUrl } from './queries';

/** A card's image or a poster. As on the phone, its ground is white in both themes. */
export function Picture({ imageId, ...props }: CenterProps & { imageId: string | undefined }) {
  const { surface, accentText } = colorsByScheme.light;
  return (
    <Center
      bg={surface}
      c={accentText}
      bdrs="md"
      flex="none"
      pos="relative"
      style={{ aspectRatio: '4 / 3', overflow: 'hidden' }}
      {...props}
    >
      {imageId ? (
        <img
          src={getMediaUrl(imageId)}
          alt=""
          loading="lazy"
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
        />
      ) : (
        <Icon path={mdiHandHeartOutline} size={32} />
      )}
    </Center>
  );
}
