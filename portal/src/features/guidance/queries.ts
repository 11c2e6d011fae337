import { ApiError, type Schema } from '@calendula/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api, queryClient } from '../../services/api';
import { showSuccessToast } from '../../ui';

const MAX_UPLOAD_BYTES = { image: 10 * 2 ** 20, video: 200 * 2 ** 20 };

export const UPLOAD_KEY = ['guidanceUpload'];

export interface Library {
  catalogue: Schema<'Catalogue'>;
  /** Every item at its latest version. */
  items: Schema<'GuidanceItem'>[];
  /** What patients get now. */
  published: Schema<'Guidance'>[];
}

export function useLibrary() {
  return useQuery({
    queryKey: ['guidanceLibrary'],
    queryFn: async (): Promise<Library> => {
      const [catalogue, items, published] = await Promise.all([
        api.get('/catalogue'),
        api.get('/guidance/items'),
        api.get('/guidance'),
      ]);
      return { catalogue, items, published };
    },
    meta: { refetchOn: ['guidance:changed', 'catalogue:changed'] },
  });
}

/** A change made outside a dialog. It stays pending until the library has been refetched. */
export function useLibraryMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<Result>,
  getMessage?: (result: Result, variables: Variables) => string,
) {
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: async (result, variables) => {
      await queryClient.invalidateQueries({ queryKey: ['guidanceLibrary'] });
      const message = getMessage?.(result, variables);
      if (message) showSuccessToast(message);
    },
  });
}

/** Refuses an oversized file as the server would, without sending it. */
export async function uploadMedia(
  file: File,
  kind: Schema<'GuidanceMediaKind'>,
  onProgress: (fraction: number) => void,
) {
  if (file.size > MAX_UPLOAD_BYTES[kind]) {
    throw new ApiError(413, `${kind}_too_large`, `${kind} has ${file.size} bytes`, 'file');
  }
  const body = new FormData();
  body.append('file', file);
  return api.post('/guidance/media', {
    query: { kind },
    body,
    config: { timeout: 0, onUploadProgress: ({ progress = 0 }) => onProgress(progress) },
  });
}

export function getMediaUrl(mediaId: string): string {
  return `/guidance/media/${mediaId}`;
}
