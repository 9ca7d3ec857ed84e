export type DronesRoutes = {
  Drones: undefined;
  DroneForm: { droneId?: string } | undefined;
};
