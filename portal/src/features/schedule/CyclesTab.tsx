import { Button } from '@mantine/core';
import { mdiCalendarRangeOutline, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { EmptyPanel, Icon, Panel, QueryView } from '../../ui';
import { CancelCyclesModal } from './CancelCyclesModal';
import { EditCycleModal, PlanCyclesModal } from './CycleFormModals';
import { CycleTable, type CycleAction } from './CycleTable';
import { PostponeModal } from './PostponeModal';
import { useParticipantCycles } from './queries';

export function CyclesTab({ participantId }: { participantId: string }) {
  const { t } = useTranslation('schedule');
  const { isCoordinator } = useStaff();
  const query = useParticipantCycles(participantId);
  const [dialog, setDialog] = useState<CycleAction | { name: 'plan' }>();
  const shared = { participantId, cycles: query.data ?? [], onClose: () => setDialog(undefined) };
  const planButton = isCoordinator && (
    <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setDialog({ name: 'plan' })}>
      {t('cycles.plan')}
    </Button>
  );
  return (
    <>
      <QueryView query={query} skeletonHeights={[320]}>
        {(cycles) =>
          cycles.length === 0 ? (
            <EmptyPanel
              icon={mdiCalendarRangeOutline}
              title={t('cycles.empty')}
              message={t(isCoordinator ? 'cycles.emptyHint' : 'cycles.readOnly')}
            >
              {planButton}
            </EmptyPanel>
          ) : (
            <Panel title={t('cycles.title')} aside={planButton}>
              <CycleTable cycles={cycles} onAction={isCoordinator ? setDialog : undefined} />
            </Panel>
          )
        }
      </QueryView>
      {dialog?.name === 'plan' && <PlanCyclesModal {...shared} />}
      {dialog?.name === 'edit' && <EditCycleModal {...shared} cycle={dialog.cycle} />}
      {dialog?.name === 'postpone' && <PostponeModal {...shared} cycle={dialog.cycle} />}
      {dialog?.name === 'cancel' && <CancelCyclesModal {...shared} cycle={dialog.cycle} />}
    </>
  );
}
