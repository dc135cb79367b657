export { createInbox } from '@api/inbox';
export { createSocket } from '@api/socket/createSocket';
export { createUploadCalls } from '@api/uploads';
export { followThreads } from '@services/chat/followThreads';
export { openOutbox } from '@services/outbox/openOutbox';
export { resumeUpload } from '@services/files/resumeUpload';
export { createCatchUp } from '@services/session/catchUp';
export { openVault } from '@store/vault';
export { pathOfUri, saveInCache } from '../preview/phone/fileSystem.js';
