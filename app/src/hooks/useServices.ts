import type { AppServices } from '../services/device';
import { useDataContext } from './contexts';

/** The device services that screens use directly. */
export function useServices(): Pick<
  AppServices,
  'config' | 'camera' | 'photoPicker' | 'datePicker' | 'createId'
> {
  return useDataContext().services;
}
