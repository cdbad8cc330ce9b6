export type Tracking = object;
