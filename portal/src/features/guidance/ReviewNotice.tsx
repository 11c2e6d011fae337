import type { Schema } from '@calendula/common';
import { Alert, Button, Group, Text } from '@mantine/core';
import { mdiFileEyeOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import { ApprovalModal } from './ApprovalModal';
import { isUnreviewed } from './itemState';

/** Says how many of `items` are unreviewed, and records one approval for them all. */
export function ReviewNotice({ items }: { items: Schema<'GuidanceItem'>[] }) {
  const { t } = useTranslation('guidance');
  const [selected, setSelected] = useState<Schema<'GuidanceItem'>[]>();
  const unreviewed = items.filter(isUnreviewed);
  return (
    <>
      {unreviewed.length > 0 && (
        <Alert role="status" color="yellow" radius="lg" icon={<Icon path={mdiFileEyeOutline} />}>
          <Group justify="space-between">
            <div>
              <Text size="sm" fw={700}>
                {t('review.title', { count: unreviewed.length })}
              </Text>
              <Text size="sm">{t('review.message')}</Text>
            </div>
            <Button variant="default" onClick={() => setSelected(unreviewed)}>
              {t('review.action')}
            </Button>
          </Group>
        </Alert>
      )}
      {selected && <ApprovalModal items={selected} onClose={() => setSelected(undefined)} />}
    </>
  );
}
