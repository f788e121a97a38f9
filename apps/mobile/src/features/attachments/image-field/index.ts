// Not in the feature's index, which the feed loads, because it brings the form library along.
export { useImageField } from './use-image-field';
