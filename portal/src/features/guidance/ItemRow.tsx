import { formatDate, formatNumber, type Schema } from '@calendula/common';
import { Anchor, Badge, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { ItemActions } from './ItemActions';
import { hasUnpublishedWork, isUnreviewed } from './itemState';
import { Picture } from './Picture';

const STATUS_COLORS = { draft: 'gray', published: 'green', retired: 'red' };

interface Props {
  item: Schema<'GuidanceItem'>;
  symptomName: string;
  leavesGapIfRetired: boolean;
  /** The buttons that reorder the item. */
  children: ReactNode;
}

export function ItemRow({ children, ...props }: Props) {
  const { t } = useTranslation(['guidance', 'common']);
  const { item } = props;
  const { title, purpose, minGrade, maxGrade, cards, video } = item.content;
  const details = [
    t(`purposes.${purpose}`),
    minGrade === maxGrade
      ? t('common:grade', { grade: minGrade })
      : t('gradeRange', { minGrade, maxGrade }),
    video
      ? t('videoLength', { seconds: formatNumber(video.durationSeconds) })
      : t('cardCount', { count: cards.length }),
    t('item.version', { version: item.version }),
  ];
  return (
    <Group component="article" aria-label={title} wrap="nowrap" gap="sm">
      <Picture imageId={video?.posterId ?? cards[0]?.imageId} w={92} />
      <Stack gap={4} flex={1} miw={0}>
        <Anchor
          component={Link}
          to={`/content/items/${item.id}`}
          fw={700}
          c="var(--color-text)"
          w="fit-content"
          style={{ overflowWrap: 'anywhere' }}
        >
          {title}
        </Anchor>
        <Text size="xs" c="dimmed">
          {details.join(' · ')}
        </Text>
        <Group gap={6}>
          <Badge variant="light" color={STATUS_COLORS[item.status]}>
            {t(`statuses.${item.status}`)}
          </Badge>
          {item.status === 'published' && hasUnpublishedWork(item) && (
            <Badge variant="light">{t('item.unpublishedChanges')}</Badge>
          )}
          {isUnreviewed(item) && (
            <Badge variant="light" color="yellow">
              {t('review.unreviewed')}
            </Badge>
          )}
          {item.approval && (
            <Text size="xs" c="dimmed">
              {t('review.approved', {
                name: item.approval.approverName,
                date: formatDate(item.approval.approvedOn, 'date'),
              })}
            </Text>
          )}
        </Group>
      </Stack>
      <Group gap={0} wrap="nowrap">
        {children}
        <ItemActions {...props} />
      </Group>
    </Group>
  );
}
