export { createSocket } from '@api/socket/createSocket';
export { createUploadCalls } from '@api/uploads';
export { followThreads } from '@services/chat/followThreads';
export { openOutbox } from '@services/outbox/openOutbox';
export { resumeUpload } from '@services/uploads/resume';
export { openVault } from '@store/vault';
export { pathOfUri, saveInCache } from '../preview/phone/fileSystem.js';
