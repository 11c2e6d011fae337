import { Button, Center } from '@mantine/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useTitlePart } from '../services/documentTitle';
import { EmptyState } from './EmptyState';

/** Stands in for a page that cannot be shown. Without `children`, its action leads to Patients. */
export function MessagePage({ children, ...props }: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation();
  useTitlePart('page', props.title);
  return (
    <Center mih="70vh">
      <EmptyState {...props}>
        {children ?? (
          <Button component={Link} to="/patients">
            {t('actions.goToPatients')}
          </Button>
        )}
      </EmptyState>
    </Center>
  );
}
