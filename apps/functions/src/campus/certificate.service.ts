import { CampusError } from '@hoverbook/core/campus-error';
import { z } from 'zod';
import type { MoodleClient } from '../moodle/moodle.client';
import { convertTimestamp } from './course-contents.schema';
import { getUnlockedLesson, type StudentContext } from './student-context';
import type { StoredLesson } from './student-store';

/** Selects the markup that the plugins render for version 4.5 of Moodle's own app. */
const APP_VERSION_CODE = 45_000;
const PDF_SIGNATURE = '%PDF-';

/** The certificate plugins give students their data only as markup for Moodle's own app. */
async function fetchPluginMarkup(
  moodle: MoodleClient,
  lesson: StoredLesson,
  method: string,
): Promise<string> {
  const args = [
    { name: 'cmid', value: lesson.id },
    { name: 'courseid', value: lesson.courseId },
    { name: 'appversioncode', value: APP_VERSION_CODE },
  ];
  const { templates } = await moodle.callFunction(
    'tool_mobile_get_content',
    { component: `mod_${lesson.source.moduleName}`, method, args },
    z.object({ templates: z.array(z.object({ html: z.string() })) }),
  );
  return templates[0]?.html ?? '';
}

/** `coursecertificate` has no date: requesting its markup would issue the certificate. */
export async function fetchIssuedAt(
  moodle: MoodleClient,
  lesson: StoredLesson,
): Promise<string | null> {
  if (lesson.source.moduleName !== 'customcert') return null;
  const markup = await fetchPluginMarkup(moodle, lesson, 'mobile_view_activity');
  const issuedS = /\{\{ (\d+) \* 1000/.exec(markup)?.[1];
  return issuedS ? convertTimestamp(Number(issuedS)) : null;
}

async function downloadPluginFile(
  { moodle, campusUserId }: StudentContext,
  lesson: StoredLesson,
): Promise<Buffer> {
  if (lesson.source.moduleName === 'customcert') {
    const query = { certificateid: lesson.source.instanceId, userid: campusUserId };
    return moodle.downloadPath('/mod/customcert/mobile/pluginfile.php', { query });
  }
  const markup = await fetchPluginMarkup(moodle, lesson, 'mobile_certificate_view');
  const fileUrl = /fileurl: '([^']+)'/.exec(markup)?.[1];
  if (!fileUrl) throw new CampusError('not-available', `Certificate ${lesson.id} has no file`);
  return moodle.downloadFile(fileUrl);
}

export async function downloadCertificatePdf(
  context: StudentContext,
  certificateId: string,
): Promise<Buffer> {
  const lesson = await getUnlockedLesson(context, certificateId);
  if (lesson.content.kind !== 'certificate') {
    throw new CampusError('not-available', `Lesson ${certificateId} is not a certificate`);
  }
  const pdf = await downloadPluginFile(context, lesson);
  if (pdf.toString('latin1', 0, PDF_SIGNATURE.length) !== PDF_SIGNATURE) {
    throw new CampusError('campus-unavailable', `Certificate ${certificateId} is not a PDF`);
  }
  await context.store.markCertificateDownloaded(certificateId);
  return pdf;
}
