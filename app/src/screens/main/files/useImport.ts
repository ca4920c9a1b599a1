import {
  importLimits,
  type ContactKind,
  type ImportList,
  type ImportResult,
} from '@steelyard/ledger';
import {useState} from 'react';
import {pickSpreadsheet} from '../../../services/documents';
import {ApiError, useCall, useSyncState} from '../../../store/hooks';
import {useTask} from '../../../utils';

export interface ReadFile {
  name: string;
  bytes: Uint8Array;
  result: ImportResult;
  /** Until then the result is a preview. */
  imported: boolean;
}

export const rowsToAdd = ({counts}: ImportResult) =>
  counts.new + counts.opening;

export function useImport(query: {list: ImportList; kind: ContactKind}) {
  const call = useCall();
  const {sendNow} = useSyncState();
  const [file, setFile] = useState<ReadFile>();
  const {run, busy, error} = useTask((step: () => Promise<void>) => step());

  async function choose() {
    const picked = await pickSpreadsheet();
    if (!picked) {
      return;
    }
    setFile(undefined);
    if ((picked.sizeBytes ?? 0) > importLimits.bytes) {
      throw new ApiError('too_large');
    }
    const bytes = await picked.read();
    // The server must know what this device has added, or the file would add it again.
    await sendNow();
    const result = await call('previewImport', {query, body: bytes});
    setFile({name: picked.name, bytes, result, imported: false});
  }

  async function confirm() {
    if (file) {
      const result = await call('importFile', {query, body: file.bytes});
      setFile({...file, result, imported: true});
    }
  }

  return {
    file,
    busy,
    error,
    choose: () => run(choose),
    confirm: () => run(confirm),
  };
}
