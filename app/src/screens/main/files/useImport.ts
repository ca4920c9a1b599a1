import {
  importLimits,
  type ContactKind,
  type CsvEncoding,
  type ImportList,
  type ImportResult,
} from '@steelyard/ledger';
import {useState} from 'react';
import {pickSpreadsheet} from '../../../services/documents';
import {
  ApiError,
  toApiError,
  useCall,
  useSyncState,
} from '../../../store/hooks';
import {useTask} from '../../../utils';

interface Source {
  name: string;
  bytes: Uint8Array;
  encoding?: CsvEncoding;
}

export interface ReadFile extends Source {
  result: ImportResult;
  /** Until then the result is a preview. */
  imported: boolean;
}

export const rowsToAdd = ({counts}: ImportResult) =>
  counts.new + counts.opening;

export function useImport(query: {list: ImportList; kind: ContactKind}) {
  const call = useCall();
  const {sendNow} = useSyncState();
  const [source, setSource] = useState<Source>();
  const [file, setFile] = useState<ReadFile>();
  const {run, busy, error} = useTask((step: () => Promise<void>) => step());

  const requestFor = ({bytes, encoding}: Source) => ({
    query: {...query, encoding},
    body: bytes,
  });

  async function preview(next: Source) {
    setSource(next);
    setFile(undefined);
    // The server must know what this device has added, or the file would add it again.
    await sendNow();
    const result = await call('previewImport', requestFor(next));
    setFile({...next, result, imported: false});
  }

  async function choose() {
    const picked = await pickSpreadsheet();
    if (!picked) {
      return;
    }
    setSource(undefined);
    setFile(undefined);
    if ((picked.sizeBytes ?? 0) > importLimits.bytes) {
      throw new ApiError('too_large');
    }
    await preview({name: picked.name, bytes: await picked.read()});
  }

  async function confirm() {
    if (file) {
      const result = await call('importFile', requestFor(file));
      setFile({...file, result, imported: true});
    }
  }

  const isUnclear =
    Boolean(error) &&
    toApiError(error).problem?.fileFault === 'unknown_encoding';

  return {
    /** For a .csv whose encoding the user has to choose. */
    encoding:
      source && (isUnclear || source.encoding) && !file?.imported
        ? {
            value: source.encoding,
            onChange: (encoding: CsvEncoding) =>
              run(() => preview({...source, encoding})),
          }
        : undefined,
    file,
    busy,
    error,
    choose: () => run(choose),
    confirm: () => run(confirm),
  };
}
