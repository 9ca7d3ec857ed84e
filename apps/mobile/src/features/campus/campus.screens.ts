import type { CampusRoutes } from '../../navigation/campus.routes';
import type { ScreenTable } from '../../navigation/screen-table';
import { CampusSignInScreen } from './CampusSignInScreen';
import { CertificateScreen } from './CertificateScreen';
import { CertificatesScreen } from './CertificatesScreen';
import { CourseScreen } from './CourseScreen';
import { LessonDocumentScreen } from './LessonDocumentScreen';
import { LessonScreen } from './LessonScreen';
import { VideoFullScreen } from './VideoFullScreen';

export const campusScreens: ScreenTable<CampusRoutes> = {
  CampusSignIn: { component: CampusSignInScreen },
  Course: { component: CourseScreen },
  Lesson: { component: LessonScreen },
  LessonDocument: { component: LessonDocumentScreen },
  VideoFullScreen: {
    component: VideoFullScreen,
    options: {
      headerShown: false,
      orientation: 'landscape',
      animation: 'fade',
      autoHideHomeIndicator: true,
      gestureEnabled: false,
    },
  },
  Certificates: { component: CertificatesScreen },
  Certificate: { component: CertificateScreen },
};
