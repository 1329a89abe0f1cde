import type {Coordinate} from '../../domain/geo';
import type {RecordingOptions} from '../../domain/recording/recording';
import type {Route} from '../../domain/routes/route';
import {MakeLoopScreen} from '../../screens/MakeLoop/MakeLoopScreen';
import {RouteBuilderScreen} from '../../screens/RouteBuilder/RouteBuilderScreen';
import {RouteDetailScreen} from '../../screens/RouteDetail/RouteDetailScreen';
import {RouteMapScreen} from '../../screens/RouteDetail/RouteMapScreen';
import {EditRouteScreen} from '../../screens/RouteForm/EditRouteScreen';
import {SaveAsRouteScreen} from '../../screens/RouteForm/SaveAsRouteScreen';
import {COVER_OPTIONS, RootStack} from '../RootStack';

interface MakeLoopParams {
  distanceM?: number;
  /** Use opens Pre-record with these options and the loop. */
  recordingOptions?: Partial<RecordingOptions>;
  /** Where the map opens. It is the loop's start if the user is somewhere else. */
  center?: Coordinate | null;
}

export type RouteParamList = {
  RouteDetail: {routeId: string};
  SharedRoute: {shareToken: string};
  RouteMap: {route: Route};
  EditRoute: {route: Route};
  SaveAsRoute: {workoutId: string};
  RouteBuilder: {center: Coordinate | null};
  MakeLoop: MakeLoopParams | undefined;
};

export const routeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="RouteDetail" component={RouteDetailScreen} />
    <RootStack.Screen name="SharedRoute" component={RouteDetailScreen} />
    <RootStack.Screen name="RouteMap" component={RouteMapScreen} options={COVER_OPTIONS} />
    <RootStack.Screen name="EditRoute" component={EditRouteScreen} />
    <RootStack.Screen name="SaveAsRoute" component={SaveAsRouteScreen} />
    <RootStack.Screen name="RouteBuilder" component={RouteBuilderScreen} options={COVER_OPTIONS} />
    <RootStack.Screen name="MakeLoop" component={MakeLoopScreen} options={COVER_OPTIONS} />
  </RootStack.Group>
);
