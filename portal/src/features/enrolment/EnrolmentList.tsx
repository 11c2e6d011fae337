import type { Schema } from '@calendula/common';
import { mdiAccountCheckOutline, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, EmptyPanel, PageControls, QueryView } from '../../ui';
import { DecisionModal, type Decision } from './DecisionModal';
import { EnrolmentRow } from './EnrolmentRow';
import { useEnrolments } from './queries';

interface Props {
  group: Schema<'EnrolmentGroup'>;
  search: string;
}

export function EnrolmentList({ group, search }: Props) {
  const { t } = useTranslation('enrolment');
  const [page, setPage] = useState(1);
  const [decision, setDecision] = useState<Decision>();
  const query = useEnrolments({ group, search, page });
  // A decision can remove the last page's only row.
  if (page > 1 && !query.isPlaceholderData && query.data?.items.length === 0) setPage(page - 1);
  return (
    <>
      <QueryView query={query} skeletonHeights={[72, 72, 72]}>
        {({ items, pageCount }) =>
          items.length === 0 ? (
            <EmptyList group={group} search={search} />
          ) : (
            <>
              <DataTable
                columns={[t('columns.participant'), t('columns.contact'), t('columns.status')]}
              >
                {items.map((enrolment) => (
                  <EnrolmentRow
                    key={enrolment.participantId}
                    enrolment={enrolment}
                    onDecide={setDecision}
                  />
                ))}
              </DataTable>
              <PageControls page={page} pageCount={pageCount} onChange={setPage} />
            </>
          )
        }
      </QueryView>
      {decision && <DecisionModal {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}

function EmptyList({ group, search }: Props) {
  const { t } = useTranslation('enrolment');
  const key = search ? 'noMatch' : (`empty.${group}` as const);
  return (
    <EmptyPanel
      icon={search ? mdiMagnify : mdiAccountCheckOutline}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    />
  );
}
