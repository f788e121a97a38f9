export { attachmentUpload, keepFile, pickAttachment } from './keep-attachment';
export { LocalPicture } from './local-picture';
export { UploadStatus } from './upload-status';
export { useAttachment } from './use-attachment';
export { AttachmentView } from './view/attachment-view';
export { Carousel } from './view/carousel';
export { openViewer } from './view/open-viewer';
export type { Attachable } from './keep-attachment';
