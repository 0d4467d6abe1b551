export * from './cells';
export * from './distance';
export { Surroundings } from './passes';
export * from './polyline';
export * from './ride';
export { packRoute, POINT_SIZE, routeKm, type PackedRoute } from './route';
export * from './stretch';
export * from './service-area';
export * from './nearest';
