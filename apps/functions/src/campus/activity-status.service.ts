import type { ActivityStatus } from '@hoverbook/core/course';
import { z } from 'zod';
import { flagSchema, type MoodleClient } from '../moodle/moodle.client';
import { convertTimestamp, type MoodleModule } from './course-contents.schema';
import { COMPLETION_STATE } from './course-outline.rules';

const submissionSchema = z.object({ status: z.string() }).optional();
const lastAttemptSchema = z.object({
  submission: submissionSchema,
  teamsubmission: submissionSchema,
  gradingstatus: z.string().optional(),
  extensionduedate: z.int().nullish(),
});

function getGradeStatus({ completiondata }: MoodleModule): ActivityStatus | undefined {
  if (completiondata?.state === COMPLETION_STATE.passed) return 'passed';
  return completiondata?.state === COMPLETION_STATE.failed ? 'failed' : undefined;
}

function getSubmissionStatus(attempt: z.infer<typeof lastAttemptSchema>): ActivityStatus {
  // `released` replaces `graded` in an assignment with a marking workflow.
  if (attempt.gradingstatus === 'graded' || attempt.gradingstatus === 'released') return 'graded';
  const status = (attempt.teamsubmission ?? attempt.submission)?.status;
  return status === 'submitted' || status === 'draft' ? status : 'to-do';
}

/** The course contents omit a personal extension, which `extendedDueAt` reports. */
export async function fetchAssignmentStatus(
  moodle: MoodleClient,
  module: MoodleModule,
): Promise<{ status: ActivityStatus; extendedDueAt: string | null }> {
  const { lastattempt } = await moodle.callFunction(
    'mod_assign_get_submission_status',
    { assignid: module.instance },
    z.object({ lastattempt: lastAttemptSchema.default({}) }),
  );
  const { extensionduedate } = lastattempt;
  return {
    status: getGradeStatus(module) ?? getSubmissionStatus(lastattempt),
    extendedDueAt: extensionduedate ? convertTimestamp(extensionduedate) : null,
  };
}

export async function fetchQuizStatus(
  moodle: MoodleClient,
  module: MoodleModule,
): Promise<ActivityStatus> {
  const gradeStatus = getGradeStatus(module);
  if (gradeStatus) return gradeStatus;
  const { hasgrade } = await moodle.callFunction(
    'mod_quiz_get_user_best_grade',
    { quizid: module.instance },
    z.object({ hasgrade: flagSchema }),
  );
  return hasgrade ? 'graded' : 'to-do';
}
