import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AccountContext';
import { useToday } from '../../hooks/useToday';
import { buildMission, listRecordedSymptoms, matchMissions } from '../../utils/missions';
import { useCatalogue, useDiary } from '../record/queries';
import { useUrgency } from '../record/urgency';
import { useLocalWrites } from '../sync/hooks';

export function useGuidanceLibrary() {
  const api = useApi();
  return useQuery({
    queryKey: ['guidance'],
    queryFn: () => api.get('/guidance'),
    meta: { refetchOn: ['guidance:changed'] },
  });
}

export function useMissionCompletions() {
  const api = useApi();
  return useQuery({
    queryKey: ['missionCompletions'],
    queryFn: () => api.get('/missions'),
    meta: { refetchOn: ['/missions', 'mission:changed'] },
  });
}

/** Matches today's entry against the cached library, on the phone. `query.data` is the missions. */
export function useTodayMissions() {
  const date = useToday();
  const { entries, query: diary } = useDiary();
  const catalogue = useCatalogue();
  const library = useGuidanceLibrary();
  const completions = useMissionCompletions();
  const writes = useLocalWrites('/missions');
  const entry = entries.get(date);
  const { causes } = useUrgency(entry?.items);

  // Without the catalogue an alerting symptom would look harmless, and be given self-care.
  const symptomQueries = entry?.items.length ? [catalogue, library] : [];
  const missingQueries = (entry ? symptomQueries : [diary]).filter(({ data }) => !data);
  const missions = matchMissions(
    library.data ?? [],
    listRecordedSymptoms(entry?.items ?? [], causes),
  ).map((match) => buildMission(match, date, completions.data ?? [], writes));

  return {
    date,
    entry,
    causes,
    /** True if any revision of today's entry alerted, even one that was corrected since. */
    hasAlerted: diary.data?.some((stored) => stored.date === date && stored.alertStatus) ?? false,
    query: {
      data: missingQueries.length === 0 ? missions : undefined,
      error: missingQueries.find(({ error }) => error)?.error ?? null,
      refetch: () =>
        Promise.all([diary, catalogue, library, completions].map(({ refetch }) => refetch())),
    },
  };
}
