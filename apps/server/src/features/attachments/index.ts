export { announceFile } from './announce.ts';
export { attachmentOf, pictureLink, toAttachment, type StoredAttachment } from './present.ts';
export { originalKey, selectAttachments } from './rows.ts';
export { refuseUnlessStored, startProcessing, toUpload } from './uploads.ts';
