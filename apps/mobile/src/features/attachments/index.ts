export { AttachmentField } from './attachment-field';
export { attachmentUpload, keepFile, pickAttachment } from './keep-attachment';
export { LocalPicture } from './local-picture';
export { UploadStatus } from './upload-status';
export { useAttachment } from './use-attachment';
