export { RadiusDiagram as RegionMap } from './RadiusDiagram';
