/** Browsers have no geofencing API. */
export const geofencing = null;
