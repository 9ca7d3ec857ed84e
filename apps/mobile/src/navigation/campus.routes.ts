export type CampusRoutes = {
  CampusSignIn: undefined;
  Course: { courseId: string };
  Lesson: { lessonId: string };
  LessonDocument: { lessonId: string };
  VideoFullScreen: undefined;
  Certificates: undefined;
  Certificate: { certificateId: string };
};
