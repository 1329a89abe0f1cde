import {clamp, minBy, range, sortedIndexBy} from 'lodash';

import {calculateHaversineM, type Coordinate, projectToMeters, unprojectFromMeters} from '../geo';

const MATCH_RADIUS_M = 50;
const MAX_EDGE_LENGTH_M = 50;
/** An edge within the match radius has its midpoint in the same cell or in a neighbouring one. */
const CELL_SIZE_M = MATCH_RADIUS_M + MAX_EDGE_LENGTH_M / 2;
const NEIGHBOR_OFFSETS_M = [-CELL_SIZE_M, 0, CELL_SIZE_M];

type Point = ReturnType<typeof projectToMeters>;

interface Vertex extends Point {
  progressM: number;
}

export interface RouteMatch {
  /** The distance along the route. */
  progressM: number;
  /** The distance from the route. */
  offsetM: number;
}

function interpolateVertex(from: Vertex, to: Vertex, fraction: number): Vertex {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    progressM: from.progressM + (to.progressM - from.progressM) * fraction,
  };
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x / CELL_SIZE_M)},${Math.floor(y / CELL_SIZE_M)}`;
}

/** A grid of a route's edges, so that a lookup does not depend on the route's length. */
export class RouteIndex {
  private readonly origin: Coordinate;
  private readonly vertices: Vertex[] = [{x: 0, y: 0, progressM: 0}];
  private readonly edgeIndexesByCell = new Map<string, number[]>();

  constructor(coordinates: Coordinate[]) {
    this.origin = coordinates[0]!;
    coordinates.slice(1).forEach((coordinate, index) => {
      const lengthM = calculateHaversineM(coordinates[index]!, coordinate);
      const from = this.vertices.at(-1)!;
      const to = {...projectToMeters(coordinate, this.origin), progressM: from.progressM + lengthM};
      const edgeCount = Math.ceil(lengthM / MAX_EDGE_LENGTH_M);
      for (const edgeNumber of range(1, edgeCount + 1)) {
        this.addEdge(interpolateVertex(from, to, edgeNumber / edgeCount));
      }
    });
  }

  get lengthM(): number {
    return this.vertices.at(-1)!.progressM;
  }

  /** One match for each time that the route passes within `MATCH_RADIUS_M` of `coordinate`. */
  findMatches(coordinate: Coordinate): RouteMatch[] {
    const point = projectToMeters(coordinate, this.origin);
    const edgeIndexes = NEIGHBOR_OFFSETS_M.flatMap(offsetX =>
      NEIGHBOR_OFFSETS_M.flatMap(
        offsetY =>
          this.edgeIndexesByCell.get(getCellKey(point.x + offsetX, point.y + offsetY)) ?? [],
      ),
    );
    const matchesByEdge = new Map(edgeIndexes.map(index => [index, this.matchEdge(index, point)]));
    const getOffsetM = (index: number): number => matchesByEdge.get(index)?.offsetM ?? Infinity;
    return [...matchesByEdge]
      .filter(
        ([index, {offsetM}]) =>
          offsetM <= Math.min(MATCH_RADIUS_M, getOffsetM(index - 1), getOffsetM(index + 1)),
      )
      .map(([, match]) => match);
  }

  /** `progressM` is clamped to the route. */
  interpolateCoordinate(progressM: number): Coordinate {
    const index = sortedIndexBy(this.vertices, {x: 0, y: 0, progressM}, 'progressM');
    const from = this.vertices[index - 1];
    const to = this.vertices[index];
    const point =
      from && to
        ? interpolateVertex(
            from,
            to,
            (progressM - from.progressM) / (to.progressM - from.progressM),
          )
        : (from ?? to!);
    return unprojectFromMeters(point, this.origin);
  }

  /** Unlike `findMatches`, this reads every edge. */
  findNearest(coordinate: Coordinate): Coordinate {
    const point = projectToMeters(coordinate, this.origin);
    const matches = this.vertices.slice(1).map((_, index) => this.matchEdge(index, point));
    return this.interpolateCoordinate(minBy(matches, 'offsetM')?.progressM ?? 0);
  }

  private addEdge(end: Vertex): void {
    const {x, y} = interpolateVertex(this.vertices.at(-1)!, end, 0.5);
    const edgeIndexes = this.edgeIndexesByCell.get(getCellKey(x, y)) ?? [];
    edgeIndexes.push(this.vertices.length - 1);
    this.edgeIndexesByCell.set(getCellKey(x, y), edgeIndexes);
    this.vertices.push(end);
  }

  private matchEdge(edgeIndex: number, {x, y}: Point): RouteMatch {
    const from = this.vertices[edgeIndex]!;
    const to = this.vertices[edgeIndex + 1]!;
    const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
    const fraction = ((x - from.x) * deltaX + (y - from.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
    const nearest = interpolateVertex(from, to, clamp(fraction, 0, 1));
    return {progressM: nearest.progressM, offsetM: Math.hypot(x - nearest.x, y - nearest.y)};
  }
}
