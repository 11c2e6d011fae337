import { toIsoDate, type Schema } from '@calendula/common';
import { createContext, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useEnrolment } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { useToday } from '../../hooks/useToday';
import { useEntry } from '../../services/record/queries';
import { useEnqueueWrite } from '../../services/sync/hooks';
import { listNewCauses } from '../../utils/alertStatus';
import { buildItems, createDraft, type RecordDraft } from '../../utils/recordDraft';
import { computeUrgency } from '../../utils/urgency';
import { useAlertAutosave } from './useAlertAutosave';
import { useEntryWording } from './useEntryWording';

interface Props {
  catalogue: Schema<'Catalogue'>;
  storedDraft: RecordDraft | null;
  storeDraft: (draft: RecordDraft | null) => Promise<void>;
}

function useRecordFormState({ catalogue, storedDraft, storeDraft }: Props) {
  const { t } = useTranslation('record');
  const { describeItems } = useEntryWording();
  const { site } = useEnrolment();
  const { photoQueue } = useAccountServices();
  const { photoFiles } = useAdapters();
  const enqueueWrite = useEnqueueWrite();
  const today = useToday();
  const savedEntry = useEntry(today);
  const [editedDraft, setEditedDraft] = useState(storedDraft);
  const draft = editedDraft ?? createDraft(today, savedEntry);
  // The patient can keep typing while an automatic save waits for the disk.
  const latestDraftRef = useRef(storedDraft);
  const isFromEarlierDay = draft.date !== today;
  const items = buildItems(draft, catalogue.symptoms, site.thresholds);
  const findCauses = (checkedItems: Schema<'SymptomItem'>[] = []) =>
    computeUrgency(catalogue.symptoms, site.thresholds, checkedItems).causes;

  const setDraft = (newDraft: RecordDraft | null) => {
    latestDraftRef.current = newDraft;
    setEditedDraft(newDraft);
    // The form works without its copy on disk, and saving reports a full disk itself.
    storeDraft(newDraft).catch(console.warn);
  };

  const deletePhotos = (photoIds: string[]) =>
    Promise.all(photoIds.map((photoId) => photoFiles.remove(photoId))).catch(console.warn);

  /** Queues the form as a revision and resolves with its id. Rejects if it was not stored. */
  const saveRevision = async (isPartial: boolean): Promise<string> => {
    const recordedAt = new Date();
    if (toIsoDate(recordedAt) !== draft.date)
      throw new Error(`The draft's date, ${draft.date}, has ended`);
    const usedPhotoIds = items.flatMap((item) => item.photoIds);
    // Photos go first: an entry must never name a photo that the phone will not send.
    // A new photo with no file was uploaded by an earlier attempt, whose entry was not stored.
    const needsUpload = (id: string) => usedPhotoIds.includes(id) && photoFiles.getUri(id) !== null;
    for (const photoId of draft.newPhotoIds.filter(needsUpload)) {
      await photoQueue.add(photoId, photoId, { queuedAt: recordedAt.toISOString() });
    }
    const { date, baseRevisionId, emotionTemp } = draft;
    const revisionId = await enqueueWrite({
      path: '/entries',
      body: {
        date,
        baseRevisionId,
        catalogueVersion: catalogue.version,
        isPartial,
        emotionTemp,
        items,
      },
      recordedAt,
      resourceKey: `entry/${date}`,
      title: t('writeTitle'),
      summary: describeItems(items, catalogue.symptoms),
      isAlerting: findCauses(items).length > 0,
    });
    const latestDraft = latestDraftRef.current ?? draft;
    const unusedPhotoIds = latestDraft.newPhotoIds.filter((id) => !usedPhotoIds.includes(id));
    if (isPartial) {
      setDraft({ ...latestDraft, baseRevisionId: revisionId, newPhotoIds: unusedPhotoIds });
    } else {
      void deletePhotos(unusedPhotoIds);
      await storeDraft(null).catch(console.warn);
    }
    return revisionId;
  };

  const unsavedCauses = listNewCauses(findCauses(items), findCauses(savedEntry?.items));
  useAlertAutosave(isFromEarlierDay ? [] : unsavedCauses, () => saveRevision(true));

  return {
    symptoms: catalogue.symptoms,
    draft,
    items,
    setDraft,
    saveRevision,
    savedEntry,
    /** Returns the grade that is already saved for today, which is the day's worst so far. */
    getSavedGrade: (symptomId: string) =>
      savedEntry?.items.find((item) => item.symptomId === symptomId)?.grade ?? 0,
    isFromEarlierDay,
    // With no base revision, the server merges the draft into any entry that today already has.
    moveDraftToToday: () => setDraft({ ...draft, date: today, baseRevisionId: undefined }),
    discardDraft: () => {
      void deletePhotos(draft.newPhotoIds);
      setDraft(null);
    },
  };
}

const RecordFormContext = createContext<ReturnType<typeof useRecordFormState> | null>(null);

export function RecordFormProvider({ children, ...props }: PropsWithChildren<Props>) {
  return <RecordFormContext value={useRecordFormState(props)}>{children}</RecordFormContext>;
}

export function useRecordForm() {
  return useRequiredContext(RecordFormContext, 'RecordFormContext');
}
