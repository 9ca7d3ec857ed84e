import type { CallableInput, CallableName, CallableOutput } from '@hoverbook/core/callables';
import type { CampusService } from '@hoverbook/core/campus';
import { CampusError } from '@hoverbook/core/campus-error';
import axios from 'axios';
import type { NetworkStatus } from '../../platform/network-status';
import type { FirebaseConnection } from '../auth/firebase-connection';
import { callFunction, runCampusRequest } from '../auth/firebase-request';

/** Moodle reports a rejected file request with status 200 and a JSON or HTML body. */
const ERROR_CONTENT_TYPE_PATTERN = /^(application\/json|text\/html)/;

interface CampusRepositoryOptions {
  firebase: FirebaseConnection;
  network: NetworkStatus;
}

async function downloadFile(url: string): Promise<Uint8Array> {
  const response = await axios.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
  const contentType = String(response.headers['content-type']);
  if (ERROR_CONTENT_TYPE_PATTERN.test(contentType)) {
    throw new CampusError('not-available', `The media response has Content-Type "${contentType}"`);
  }
  return new Uint8Array(response.data);
}

export function createCampusRepository({
  firebase,
  network,
}: CampusRepositoryOptions): CampusService {
  function callAsStudent<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    return runCampusRequest(network, async () => {
      const { functions } = await firebase.getSignedInClients();
      return callFunction(functions, name, input);
    });
  }

  return {
    async syncContent() {
      await callAsStudent('syncContent', null);
    },

    readContent: (savedContent) =>
      runCampusRequest(network, async () => {
        const { firestore, userId } = await firebase.getSignedInClients();
        const { readCampusDocuments } = await import('./campus-documents');
        return readCampusDocuments(firestore, userId, savedContent);
      }),

    async completeLesson(lessonId) {
      await callAsStudent('completeLesson', { lessonId });
    },

    fetchVideo: (lessonId) => callAsStudent('fetchVideo', { lessonId }),

    async submitVideoResult(lessonId, result) {
      await callAsStudent('submitVideoResult', { lessonId, result });
    },

    fetchMediaUrl: (lessonId, mediaId) => callAsStudent('fetchMediaUrl', { lessonId, mediaId }),

    async downloadMedia(lessonId, mediaId) {
      const url = await callAsStudent('fetchMediaUrl', { lessonId, mediaId });
      return runCampusRequest(network, () => downloadFile(url));
    },

    fetchJoinUrl: (lessonId) => callAsStudent('fetchJoinUrl', { lessonId }),

    async downloadCertificate(certificateId) {
      const { pdfBase64 } = await callAsStudent('downloadCertificate', { certificateId });
      return Uint8Array.from(atob(pdfBase64), (character) => character.charCodeAt(0));
    },
  };
}
