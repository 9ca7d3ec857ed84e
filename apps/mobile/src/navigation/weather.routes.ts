export type WeatherRoutes = {
  Weather: undefined;
};
