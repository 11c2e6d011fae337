import { NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { Panel } from '../../ui';
import { ScopeFields } from '../export/ScopeFields';
import type { AuditFilter } from './filter';
import { getResource, useAuditWording } from './wording';

const ACTION_SEPARATOR = ',';

interface Props {
  filter: AuditFilter;
  onChange: (change: AuditFilter) => void;
}

export function AuditFilterBar({ filter, onChange }: Props) {
  const { t } = useTranslation(['audit', 'common']);
  const query = useQuery({
    queryKey: ['audit', 'filters'],
    queryFn: () => api.get('/audit/filters'),
    // A new action would change the value of its resource's option while that is selected.
    enabled: filter.action === undefined,
  });
  const error = query.isLoadingError && t('common:loadFailed');
  return (
    <Panel>
      <SimpleGrid cols={{ base: 2, sm: 3, lg: 5 }} spacing="sm">
        <NativeSelect
          label={t('filters.action')}
          error={error}
          value={filter.action?.join(ACTION_SEPARATOR) ?? ''}
          onChange={({ currentTarget: { value } }) =>
            onChange({ action: value ? value.split(ACTION_SEPARATOR) : undefined })
          }
        >
          <option value="">{t('filters.anyAction')}</option>
          <ActionOptions actions={query.data?.actions ?? []} />
        </NativeSelect>
        <NativeSelect
          label={t('filters.staff')}
          error={error}
          value={filter.staffId ?? ''}
          onChange={(event) => onChange({ staffId: event.currentTarget.value || undefined })}
        >
          <option value="">{t('filters.anyone')}</option>
          {query.data?.staff.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </NativeSelect>
        <ScopeFields scope={filter} onChange={onChange} />
      </SimpleGrid>
      <Text size="xs" c="dimmed" mt="sm">
        {t('exportNote')}
      </Text>
    </Panel>
  );
}

function ActionOptions({ actions }: { actions: string[] }) {
  const { t } = useTranslation('audit');
  const { describeAction, describeResource } = useAuditWording();
  const getGroup = (action: string) => describeResource(getResource(action));
  const groups = [...new Set(actions.map(getGroup))].sort((a, b) => a.localeCompare(b));
  return groups.map((group) => {
    const groupActions = actions.filter((action) => getGroup(action) === group);
    return (
      <optgroup key={group} label={group}>
        {groupActions.length > 1 && (
          <option value={groupActions.join(ACTION_SEPARATOR)}>
            {t('filters.wholeGroup', { group })}
          </option>
        )}
        {groupActions.map((action) => (
          <option key={action} value={action}>
            {describeAction(action)}
          </option>
        ))}
      </optgroup>
    );
  });
}
