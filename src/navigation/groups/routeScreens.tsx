// SLOT: the feature owner replaces this file.
import {RootStack} from '../RootStack';

export type RouteParamList = {
  MakeLoop:
    | {
        distanceM?: number;
        recordingOptions?: Partial<import('../../domain/recording/recording').RecordingOptions>;
      }
    | undefined;
};

export const routeScreens = <RootStack.Group>{null}</RootStack.Group>;
