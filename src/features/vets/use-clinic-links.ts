import { useErrorToast } from '@/core/components';
import { useAdapters } from '@/core/device/adapters';
import type { Vet } from '@/core/queries/vets';

interface ClinicLinks {
  openDirections: () => void;
  /** Null when the clinic has no phone number. */
  callClinic: (() => void) | null;
}

export function useClinicLinks({
  lat,
  lng,
  clinicPhone,
}: Pick<Vet, 'lat' | 'lng' | 'clinicPhone'>): ClinicLinks {
  const { links } = useAdapters();
  const showErrorToast = useErrorToast();
  return {
    openDirections: () => void links.openDirections({ lat, lng }).catch(showErrorToast),
    callClinic: clinicPhone ? () => void links.callPhoneNumber(clinicPhone).catch(showErrorToast) : null,
  };
}
