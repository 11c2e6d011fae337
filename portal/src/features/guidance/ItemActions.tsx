import type { Schema } from '@calendula/common';
import { ActionIcon, Alert, Menu } from '@mantine/core';
import { mdiCellphone, mdiDotsVertical } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../services/api';
import { useErrorMessage } from '../../services/errors';
import { ConfirmModal, Icon, IconButton, showErrorToast } from '../../ui';
import { ApprovalModal } from './ApprovalModal';
import { PreviewModal } from './PreviewModal';
import { useLibraryMutation } from './queries';

interface Props {
  item: Schema<'GuidanceItem'>;
  symptomName: string;
  leavesGapIfRetired: boolean;
}

export function ItemActions({ item, symptomName, leavesGapIfRetired }: Props) {
  const { t } = useTranslation(['guidance', 'common']);
  const getErrorMessage = useErrorMessage('guidance');
  const [dialog, setDialog] = useState<'preview' | 'retirement'>();
  // The version on screen when the dialog opens is the one that is approved.
  const [itemToApprove, setItemToApprove] = useState<Schema<'GuidanceItem'>>();
  const { id, version, content } = item;
  const publishing = useLibraryMutation(
    () =>
      api.put('/guidance/items/{guidanceId}', {
        path: { guidanceId: id },
        body: { baseVersion: version, content, shouldPublish: true },
      }),
    () => t('item.published'),
  );
  const publishItem = () =>
    publishing.mutate(undefined, {
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  const closeDialog = () => setDialog(undefined);
  return (
    <>
      <IconButton
        label={t('item.previewNamed', { title: content.title })}
        icon={mdiCellphone}
        onClick={() => setDialog('preview')}
      />
      <Menu position="bottom-end" shadow="md">
        <Menu.Target>
          <ActionIcon
            aria-label={t('item.more', { title: content.title })}
            variant="subtle"
            size="lg"
            loading={publishing.isPending}
          >
            <Icon path={mdiDotsVertical} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item component={Link} to={`/content/items/${id}`}>
            {t('common:actions.edit')}
          </Menu.Item>
          {item.publishedVersion !== version && (
            <Menu.Item onClick={publishItem}>{t('item.publish')}</Menu.Item>
          )}
          <Menu.Item onClick={() => setItemToApprove(item)}>{t('review.action')}</Menu.Item>
          {item.status !== 'retired' && (
            <Menu.Item c="var(--color-danger)" onClick={() => setDialog('retirement')}>
              {t('item.retire')}
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {dialog === 'preview' && (
        <PreviewModal content={content} symptomName={symptomName} onClose={closeDialog} />
      )}
      {dialog === 'retirement' && (
        <RetirementModal item={item} leavesGap={leavesGapIfRetired} onClose={closeDialog} />
      )}
      {itemToApprove && (
        <ApprovalModal items={[itemToApprove]} onClose={() => setItemToApprove(undefined)} />
      )}
    </>
  );
}

function RetirementModal({
  item,
  leavesGap,
  onClose,
}: {
  item: Schema<'GuidanceItem'>;
  leavesGap: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('guidance');
  return (
    <ConfirmModal
      title={t('item.retireTitle', { title: item.content.title })}
      message={t('item.retireText')}
      submitLabel={t('item.retire')}
      successMessage={t('item.retired')}
      isDestructive
      namespace="guidance"
      event="guidance:changed"
      save={() =>
        api.post('/guidance/items/{guidanceId}/retirement', { path: { guidanceId: item.id } })
      }
      onClose={onClose}
    >
      {leavesGap && <Alert color="yellow">{t('item.retireGap')}</Alert>}
    </ConfirmModal>
  );
}
