import type { Schema } from '@calendula/common';
import { skipToken, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

/** A file may be 10 MB, which takes longer than the default timeout on a slow link. */
const FILE_CONFIG = { timeout: 120_000, headers: { 'Content-Type': 'application/octet-stream' } };

export interface Upload {
  /** Distinguishes two choices of one file, which may have been corrected in between. */
  id: number;
  file: File;
  dateOrder?: Schema<'RosterDateOrder'>;
}

function buildRequest({ file, dateOrder }: Upload) {
  return { body: file, query: { dateOrder }, config: FILE_CONFIG };
}

export function useRosterRows(query: { search: string; page: number }) {
  return useQuery({
    queryKey: ['roster', 'page', query],
    queryFn: () => api.get('/roster', { query }),
    placeholderData: (previous) => previous,
    meta: { refetchOn: ['site:changed', 'participant:changed'] },
  });
}

export function useImportPreview(upload: Upload | undefined) {
  return useQuery({
    queryKey: ['roster', 'preview', upload?.id, upload?.dateOrder],
    queryFn: upload ? () => api.post('/roster-imports/preview', buildRequest(upload)) : skipToken,
    // Every fetch uploads the file again.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function importRoster(upload: Upload) {
  return api.post('/roster-imports', buildRequest(upload));
}
