import type { Lesson, LessonContent } from '@hoverbook/core/course';
import { z } from 'zod';
import { convertHtmlToBlocks } from '../moodle/html-blocks';
import type { MoodleClient } from '../moodle/moodle.client';
import { createMedia, resolveUrl } from '../moodle/web-url';
import { fetchAssignmentStatus, fetchQuizStatus } from './activity-status.service';
import type { MoodleModule } from './course-contents.schema';
import { getModuleDueAt, listBookChapters } from './course-outline.rules';

/** A Firestore document holds at most 1 MiB. */
const MAX_CONTENT_BYTES = 800_000;
const PLAYABLE_MIME_TYPES = ['video/mp4', 'video/quicktime'];

export const CAMPUS_PAGE: LessonContent = { kind: 'campus-page' };

/** The content of a module that is locked or that needs no request. */
const DEFAULT_CONTENT_BY_MODULE_NAME = new Map<string, LessonContent>([
  ['page', { kind: 'article', blocks: [] }],
  ['book', { kind: 'article', blocks: [] }],
  ['label', { kind: 'note', blocks: [] }],
  ['assign', { kind: 'assignment', status: 'to-do' }],
  ['quiz', { kind: 'quiz', status: 'to-do' }],
  ['h5pactivity', { kind: 'interactive-video' }],
  ['bigbluebuttonbn', { kind: 'live-class' }],
  ['zoom', { kind: 'live-class' }],
  ['customcert', { kind: 'certificate' }],
  ['coursecertificate', { kind: 'certificate' }],
]);

const pagesSchema = z.object({
  pages: z.array(z.object({ coursemodule: z.int(), content: z.string() })),
});

type LessonDetails = Pick<Lesson, 'content' | 'dueAt'>;

/** Moodle lists the main file of a resource first. */
function getResourceContent({ contents: [file] }: MoodleModule): LessonContent {
  const sourceUrl = resolveUrl(file?.fileurl ?? undefined);
  if (!file || !sourceUrl || file.mimetype === 'text/html') return CAMPUS_PAGE;
  const media = createMedia(sourceUrl);
  const mimeType = file.mimetype ?? 'application/octet-stream';
  if (PLAYABLE_MIME_TYPES.includes(mimeType)) return { kind: 'video', media };
  if (mimeType.startsWith('video/')) return CAMPUS_PAGE;
  return { kind: 'file', media, fileName: file.filename, mimeType, byteCount: file.filesize };
}

function getLinkContent({ contents: [file] }: MoodleModule): LessonContent {
  const url = resolveUrl(file?.fileurl ?? undefined);
  return url ? { kind: 'link', url } : CAMPUS_PAGE;
}

/** Loads the lessons of one course. It starts no attempt and reports no view. */
export class LessonLoader {
  private pagesResponse: Promise<z.infer<typeof pagesSchema>> | undefined;

  constructor(
    private readonly moodle: MoodleClient,
    private readonly courseId: string,
  ) {}

  async loadDetails(module: MoodleModule): Promise<LessonDetails> {
    const dueAt = getModuleDueAt(module);
    const defaultContent = DEFAULT_CONTENT_BY_MODULE_NAME.get(module.modname) ?? CAMPUS_PAGE;
    if (!module.uservisible) return { content: defaultContent, dueAt };

    if (module.modname === 'assign') {
      const { status, extendedDueAt } = await fetchAssignmentStatus(this.moodle, module);
      return { content: { kind: 'assignment', status }, dueAt: extendedDueAt ?? dueAt };
    }
    const content = (await this.loadContent(module)) ?? defaultContent;
    const isTooLarge = Buffer.byteLength(JSON.stringify(content)) > MAX_CONTENT_BYTES;
    return { content: isTooLarge ? CAMPUS_PAGE : content, dueAt };
  }

  private async loadContent(module: MoodleModule): Promise<LessonContent | undefined> {
    const baseUrl = module.url ?? `${this.moodle.site.baseUrl}/course/`;
    switch (module.modname) {
      case 'page':
        return {
          kind: 'article',
          blocks: convertHtmlToBlocks(await this.loadPageHtml(module), baseUrl),
        };
      case 'label':
        return { kind: 'note', blocks: convertHtmlToBlocks(module.description ?? '', baseUrl) };
      case 'book':
        return this.loadBook(module);
      case 'resource':
        return getResourceContent(module);
      case 'url':
        return getLinkContent(module);
      case 'quiz':
        return { kind: 'quiz', status: await fetchQuizStatus(this.moodle, module) };
      default:
        return undefined;
    }
  }

  private async loadPageHtml(module: MoodleModule): Promise<string> {
    this.pagesResponse ??= this.moodle.callFunction(
      'mod_page_get_pages_by_courses',
      { courseids: [this.courseId] },
      pagesSchema,
    );
    const { pages } = await this.pagesResponse;
    const page = pages.find(({ coursemodule }) => coursemodule === module.id);
    if (!page) throw new Error(`Course ${this.courseId} has no page for module ${module.id}`);
    return page.content;
  }

  private async loadBook(module: MoodleModule): Promise<LessonContent> {
    const chapterBlocks = await Promise.all(
      listBookChapters(module).map(async ({ url }) => {
        const html = await this.moodle.downloadFile(url);
        return convertHtmlToBlocks(html.toString(), url);
      }),
    );
    return { kind: 'article', blocks: chapterBlocks.flat() };
  }
}
