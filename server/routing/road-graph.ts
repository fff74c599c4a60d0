import type { Point } from '@shared/rules/geo';

export interface RoadRoute {
  seconds: number;
  /** From the very start to the very end, including the stretches to and from the road. */
  path: Point[];
}

/** Travel along roads. Whatever has no route, or lies off the graph, is undefined. */
export interface RoadGraph {
  route(from: Point, to: Point): Promise<RoadRoute | undefined>;
  /** Seconds, as `[from][to]`. */
  matrix(froms: readonly Point[], tos: readonly Point[]): Promise<(number | undefined)[][]>;
}
