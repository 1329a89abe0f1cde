import {useMemo} from 'react';

import {AppText} from '../../components/AppText';
import {MapPanelLayout} from '../../components/routes/MapPanelLayout';
import {RouteMap} from '../../components/routes/RouteMap';
import {RouteStats} from '../../components/routes/RouteStats';
import {usePosition} from '../../hooks/usePosition';
import type {RootScreenProps} from '../../navigation/types';

export function RouteMapScreen({route: {params}}: RootScreenProps<'RouteMap'>) {
  const {route} = params;
  const {position} = usePosition();
  const routes = useMemo(() => [route], [route]);
  return (
    <MapPanelLayout
      renderMap={padding => <RouteMap routes={routes} position={position} padding={padding} />}
      footer={<RouteStats {...route} />}>
      <AppText role="heading" variant="title" numberOfLines={2}>
        {route.name}
      </AppText>
    </MapPanelLayout>
  );
}
