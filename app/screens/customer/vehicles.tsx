import type { Vehicle } from '@shared/api/vehicles';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { vehicleTexts as texts } from '@/components/vehicle.texts';
import type { PagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useVehicles } from '@/hooks/use-vehicles';
import { navigate } from '@/lib/navigation';
import { vehicleIcons, vehicleName } from '@/lib/vehicle';

function VehicleList({ items, hasMore, loadingMore, loadMore }: PagedResource<Vehicle>): ReactNode {
  const say = useSay();
  if (items.length === 0)
    return <EmptyState icon="two-wheeler" title={say(texts.none)} message={say(texts.noneHint)} />;
  return (
    <>
      <RowGroup>
        {items.map((vehicle) => (
          <Row
            key={vehicle.id}
            icon={vehicleIcons[vehicle.type]}
            title={vehicleName(vehicle)}
            subtitle={`${vehicle.regNo} · ${vehicle.year}`}
            onPress={() => navigate('vehicle-form', { vehicleId: vehicle.id })}
          />
        ))}
      </RowGroup>
      {hasMore && <Button variant="plain" label={say(texts.more)} loading={loadingMore} onPress={loadMore} />}
    </>
  );
}

export default function Vehicles(): ReactNode {
  const say = useSay();
  const vehicles = useVehicles();
  return (
    <Screen
      title={say(texts.vehicles)}
      footer={<Button icon="add" label={say(texts.add)} onPress={() => navigate('vehicle-form')} />}
    >
      <Loaded resource={vehicles}>{() => <VehicleList {...vehicles} />}</Loaded>
    </Screen>
  );
}
