import { join } from 'node:path';

/** Further than this from a road, a point is off the graph. Valhalla's own default snaps across 35 km. */
const SNAP_LIMIT_M = 500;

export const MATRIX_SIDE = 25;

/** In km/h, from motorway down to service road. Valhalla's defaults are free-flow, three times a city's pace. */
function speeds(way: number[]): object {
  const slip = way.slice(0, 5).map((speed) => Math.round(speed * 0.8));
  return {
    way,
    link_exiting: slip,
    link_turning: slip,
    roundabout: way.map((speed) => Math.min(speed, 15)),
    driveway: 8,
    alley: 8,
    parking_aisle: 8,
    'drive-through': 8,
  };
}

/** Valhalla chooses among the three by the density of roads around each edge. */
export const citySpeeds = [
  {
    urban: speeds([40, 23, 19, 18, 16, 14, 12, 10]),
    suburban: speeds([45, 25, 21, 19, 17, 15, 13, 10]),
    rural: speeds([65, 34, 27, 24, 21, 18, 15, 10]),
  },
];

const graphDir = (versionDir: string): string => join(versionDir, 'graph');

export const buildConfig = (versionDir: string, speedsFile: string): object => ({
  logging: { type: 'std_out', color: false },
  mjolnir: {
    tile_dir: graphDir(versionDir),
    default_speeds_config: speedsFile,
    hierarchy: true,
    shortcuts: true,
    include_bicycle: false,
    include_pedestrian: false,
    // With this on and no database of countries, traffic keeps to the left, as in India. Off, it keeps to the right.
    data_processing: { use_admin_db: true },
  },
});

const hierarchy_limits = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5000 },
};
const RESERVED_LABELS = 50_000;

/** The package's generator needs Python. Besides our own choices, these are the keys that have no default. */
export const serviceConfig = (versionDir: string): object => ({
  logging: { type: '' },
  mjolnir: { tile_dir: graphDir(versionDir), max_cache_size: 64_000_000, use_lru_mem_cache: true },
  loki: {
    actions: ['locate', 'route', 'sources_to_targets'],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: SNAP_LIMIT_M,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
      mvt_max_age: '1800',
    },
  },
  thor: {
    // Within a city this is three times as quick as the default, which also keeps 80 MB on each thread.
    source_to_target_algorithm: 'timedistancematrix',
    max_reserved_labels_count_astar: RESERVED_LABELS,
    max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
    max_reserved_labels_count_dijkstras: RESERVED_LABELS,
    max_reserved_labels_count_bidir_dijkstras: RESERVED_LABELS,
    costmatrix: { hierarchy_limits },
    bidirectional_astar: { hierarchy_limits },
    unidirectional_astar: { hierarchy_limits },
  },
  meili: {
    mode: 'auto',
    customizable: [],
    default: { breakage_distance: 2000 },
    grid: { size: 500, cache_size: 1 },
  },
  service_limits: {
    auto: {
      max_distance: 200_000,
      max_locations: 2,
      max_matrix_distance: 200_000,
      max_matrix_location_pairs: MATRIX_SIDE ** 2,
    },
    pedestrian: {
      max_distance: 0,
      max_locations: 0,
      max_matrix_distance: 0,
      max_matrix_location_pairs: 0,
      min_multimodal_walking_distance: 1,
      max_multimodal_walking_distance: 1,
    },
    isochrone: {
      max_contours: 0,
      max_time_contour: 0,
      max_distance: 0,
      max_locations: 0,
      max_distance_contour: 0,
    },
    trace: {
      max_distance: 0,
      max_gps_accuracy: 0,
      max_search_radius: 0,
      max_shape: 0,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    skadi: { max_shape: 0, min_resample: 10 },
    status: { allow_verbose: false },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_exclude_polygons_vertices: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 0,
    max_alternates: 0,
  },
});
