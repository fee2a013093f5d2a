import type { EstablishmentType } from '@ffm/models';
import type { IconName } from '@/components/ui/Icon';

export const establishmentIcons: Record<EstablishmentType, IconName> = {
  store: 'storefront-outline',
  drive_thru: 'car-outline',
  box: 'cube-outline',
  kiosk: 'cafe-outline',
  other: 'business-outline',
};
