import type { VehicleDetails } from '@shared/api/vehicles';
import type { VehicleType } from '@shared/rules/vehicle';
import type { IconName } from '@/components/ui/icon';

export const vehicleIcons: Record<VehicleType, IconName> = { bike: 'two-wheeler', car: 'directions-car' };

export const vehicleName = ({ make, model }: VehicleDetails): string => `${make} ${model}`;
