import { isEqual } from 'es-toolkit';
import { useRef } from 'react';
import { useServices } from './useServices';

/**
 * The id of a record that the phone creates. A retry with equal fields keeps it,
 * so that a lost response adds no duplicate. Other fields get a new one, because
 * the server would answer the old id with success and ignore them.
 */
export function useRecordId() {
  const { createId } = useServices();
  const attemptRef = useRef<{ id: string; fields: object }>(null);
  return {
    getId(fields: object): string {
      if (!attemptRef.current || !isEqual(attemptRef.current.fields, fields)) {
        attemptRef.current = { id: createId(), fields };
      }
      return attemptRef.current.id;
    },

    /** Call once the server has confirmed the record. */
    releaseId() {
      attemptRef.current = null;
    },
  };
}
