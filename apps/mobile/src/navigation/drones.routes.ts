export type DronesRoutes = {
  Drones: undefined;
  /** `model` and `serialNumber` prefill a new drone. */
  DroneForm: { droneId?: string; model?: string; serialNumber?: string } | undefined;
};
