import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig, AxiosResponseHeaders } from 'axios';
import { useRef, useState } from 'react';
import { queryClient } from '../../services/api';

export const EXPORT_HISTORY_KEY = ['exports', 'history'];

/** The browser reads an object URL only after the click, and signals no end. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export type Download = ReturnType<typeof useDownload>;

/** Returns an archive as a named file, and problem details as the object that the client expects. */
function decodeResponse(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const contentType = String(headers.get('Content-Type'));
  if (contentType === 'application/problem+json') return JSON.parse(new TextDecoder().decode(body));
  const fileName = /filename="(.+)"/.exec(String(headers.get('Content-Disposition')))?.[1];
  return fileName ? new File([body], fileName, { type: contentType }) : null;
}

function saveFile(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Downloads an archive, and hands it to the browser only once it has fully arrived. */
export function useDownload(requestArchive: (config: AxiosRequestConfig) => Promise<unknown>) {
  const [byteCount, setByteCount] = useState(0);
  const controller = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: async () => {
      controller.current = new AbortController();
      setByteCount(0);
      const file = await requestArchive({
        timeout: 0,
        responseType: 'arraybuffer',
        transformResponse: decodeResponse,
        signal: controller.current.signal,
        onDownloadProgress: ({ loaded }) => setByteCount(loaded),
      });
      if (!(file instanceof File)) throw new Error('The response has no Content-Disposition');
      saveFile(file);
      return { fileName: file.name, byteCount: file.size };
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: EXPORT_HISTORY_KEY }),
  });
  return {
    byteCount,
    isPending: mutation.isPending,
    error: mutation.error,
    saved: mutation.data,
    start: () => mutation.mutate(),
    cancel: () => {
      controller.current?.abort();
      mutation.reset();
    },
  };
}
