import { FUNCTIONS_REGION } from '@hoverbook/core/callables';
import firebaseConfig from '../../../firebase.json';

/** The Firebase CLI never contacts a real service for a project id that starts with `demo-`. */
export const EMULATOR_PROJECT_ID = 'demo-hoverbook';
export const EMULATORS = firebaseConfig.emulators;
export const LOCAL_CAMPUS_URL = 'http://127.0.0.1:5101';
export const LOCAL_TRAFFIC_FEED_URL = 'http://127.0.0.1:5102';

const { host, port } = EMULATORS.functions;
export const EMULATED_FUNCTIONS_URL = `http://${host}:${port}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;
