/** What a recording needs in order to follow a route offline. */
export interface FollowedRoute {
  /** Null for a generated loop that has not been saved. */
  id: string | null;
  name: string;
  polyline: string;
  distanceM: number;
  elevGainM: number | null;
}
