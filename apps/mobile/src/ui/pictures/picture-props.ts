export interface PictureProps {
  uri: string;
  thumbhash?: string | null;
  alt: string;
  fit: 'cover' | 'contain';
  urgent?: boolean;
  onError: () => void;
}
