import { SimpleGrid, Stack } from '@mantine/core';
import { useStaff } from '../../services/account';
import { QueryView } from '../../ui';
import { useEnrolment } from '../enrolment/queries';
import { AbsencesPanel } from './manage/AbsencesPanel';
import { AccessPanel } from './manage/AccessPanel';
import { CareTeamPanel } from './manage/CareTeamPanel';
import { ContactPanel } from './manage/ContactPanel';
import { StatusPanel } from './manage/StatusPanel';

export function ManageTab({ participantId }: { participantId: string }) {
  const { isCoordinator } = useStaff();
  return (
    <QueryView query={useEnrolment(participantId)} skeletonHeights={[240, 160]}>
      {(enrolment) => (
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <Stack>
            <ContactPanel enrolment={enrolment} />
            <CareTeamPanel participantId={participantId} />
          </Stack>
          <Stack>
            <StatusPanel enrolment={enrolment} />
            <AbsencesPanel participantId={participantId} />
            {isCoordinator && <AccessPanel enrolment={enrolment} />}
          </Stack>
        </SimpleGrid>
      )}
    </QueryView>
  );
}
