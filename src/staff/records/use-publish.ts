import { LOOK_UP_NEEDED } from '@halewise/core/records/look-up';
import type { HospitalRecord } from '@halewise/core/records/record';
import { useState } from 'react';
import { useLookUpPatientMutation, usePublishRecordMutation } from '@/src/api/records';
import type { Shelf } from '@/src/device/files';
import { uploadFile } from '@/src/files/transfer';
import { useServices } from '@/src/store/hooks';
import { problemOf } from '@/src/ui/problem';
import type { ConfirmedPatient } from './FindPatient';
import type { FilledRecordForm } from './record-form';

interface Publishing {
  publish(form: FilledRecordForm): Promise<HospitalRecord>;
  /** Null unless the PDF is going up. */
  progress: number | null;
}

export function usePublish(patient: ConfirmedPatient, shelf: Shelf): Publishing {
  const services = useServices();
  const [lookUp] = useLookUpPatientMutation();
  const [publishRecord] = usePublishRecordMutation();
  const [progress, setProgress] = useState<number | null>(null);
  const [uploadedKey, setUploadedKey] = useState<string>();

  async function publish({ file, ...details }: FilledRecordForm): Promise<HospitalRecord> {
    if (file.key !== uploadedKey) {
      await uploadFile(services, shelf, file, { onProgress: setProgress }).finally(() => setProgress(null));
      setUploadedKey(file.key);
    }
    const send = (lookUpId: string): Promise<HospitalRecord> =>
      publishRecord({ ...details, lookUpId, fileKey: file.key }).unwrap();
    try {
      return await send(patient.lookUpId);
    } catch (error) {
      // A form left open outlives its look-up. Making another saves typing it all again.
      if (problemOf(error).code !== LOOK_UP_NEEDED) throw error;
      return send((await lookUp(patient.foundBy).unwrap()).lookUpId);
    }
  }

  return { publish, progress };
}
