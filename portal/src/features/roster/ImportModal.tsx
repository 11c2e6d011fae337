import { formatNumber } from '@calendula/common';
import { Alert, Button, FileButton, Group, Radio, Stack, Text } from '@mantine/core';
import { mdiFileTableOutline } from '@mdi/js';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ErrorAlert, Icon, QueryView, showSuccessToast } from '../../ui';
import { ImportPreview } from './ImportPreview';
import { importRoster, useImportPreview, type Upload } from './queries';

const MAX_FILE_BYTES = 10 * 2 ** 20;
const DATE_ORDERS = ['day_first', 'month_first'] as const;

export function ImportModal({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['roster', 'common']);
  const queryClient = useQueryClient();
  const [upload, setUpload] = useState<Upload>();
  const isTooLarge = upload !== undefined && upload.file.size > MAX_FILE_BYTES;
  const preview = useImportPreview(isTooLarge ? undefined : upload);
  const importing = useMutation({
    mutationFn: importRoster,
    onSuccess: ({ addedCount, updatedCount }) => {
      void queryClient.invalidateQueries({ queryKey: ['roster', 'page'] });
      const message = t('import.done', {
        added: formatNumber(addedCount),
        updated: formatNumber(updatedCount),
      });
      showSuccessToast(message);
      onClose();
    },
  });
  const changeUpload = (next: Upload) => {
    importing.reset();
    setUpload(next);
  };
  const isAmbiguous = preview.data?.faults.some(({ cause }) => cause === 'ambiguous_date');

  return (
    <Dialog size="xl" title={t('import.title')} onClose={onClose} closeOnClickOutside={false}>
      <Stack>
        {!upload && <Text>{t('import.instructions')}</Text>}
        <FileChooser
          fileName={upload?.file.name}
          onChoose={(file) => changeUpload({ id: Date.now(), file })}
        />
        {isTooLarge && <Alert color="red">{t('faults.file_too_large')}</Alert>}
        {upload && (isAmbiguous || upload.dateOrder) && (
          <DateOrderQuestion upload={upload} onChange={changeUpload} />
        )}
        {upload && !isTooLarge && !isAmbiguous && (
          <QueryView query={preview} skeletonHeights={[72, 140]}>
            {(data) => <ImportPreview preview={data} />}
          </QueryView>
        )}
        <ErrorAlert error={importing.error} namespace="roster" />
        <Group justify="flex-end">
          <Button variant="default" onClick={onClose}>
            {t('common:actions.cancel')}
          </Button>
          <Button
            disabled={!preview.data?.changes.length}
            loading={importing.isPending}
            onClick={() => upload && importing.mutate(upload)}
          >
            {t('import.submit')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

function FileChooser({
  fileName,
  onChoose,
}: {
  fileName?: string;
  onChoose: (file: File) => void;
}) {
  const { t } = useTranslation('roster');
  const resetRef = useRef<() => void>(null);
  const chooseFile = (file: File | null) => {
    if (file) onChoose(file);
    // A file input reports no change when the same file is chosen again after a correction.
    resetRef.current?.();
  };
  return (
    <Group p="md" bdrs="md" bd="1px dashed var(--color-inputBorder)" wrap="nowrap">
      <Icon path={mdiFileTableOutline} size={32} />
      <Text flex={1} fw={fileName ? 700 : undefined} style={{ overflowWrap: 'anywhere' }}>
        {fileName ?? t('import.limits')}
      </Text>
      <FileButton accept=".csv,.tsv,.txt,.xlsx" resetRef={resetRef} onChange={chooseFile}>
        {(props) => (
          <Button variant={fileName ? 'default' : 'filled'} flex="none" data-autofocus {...props}>
            {t(fileName ? 'import.chooseAnother' : 'import.choose')}
          </Button>
        )}
      </FileButton>
    </Group>
  );
}

function DateOrderQuestion({
  upload,
  onChange,
}: {
  upload: Upload;
  onChange: (upload: Upload) => void;
}) {
  const { t } = useTranslation('roster');
  return (
    <Radio.Group
      label={t('dateOrder.question')}
      description={t('dateOrder.hint')}
      value={upload.dateOrder ?? null}
      onChange={(dateOrder) => onChange({ ...upload, dateOrder })}
    >
      <Group gap="xl" mt="xs">
        {DATE_ORDERS.map((order) => (
          <Radio
            key={order}
            value={order}
            label={t(`dateOrder.${order}.label`)}
            description={t(`dateOrder.${order}.example`)}
          />
        ))}
      </Group>
    </Radio.Group>
  );
}
