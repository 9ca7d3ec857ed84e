export type CampusRoutes = {
  Course: { courseId: string };
};
