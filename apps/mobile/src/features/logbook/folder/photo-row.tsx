import { dotted } from '@spotter/domain/text/dotted';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { LocalPicture } from '@/features/attachments';
import { useFormat } from '@/platform/language/format';
import { Row } from '@/ui/lists/row';
import type { FolderPhoto } from './scan-folder';

type PhotoRowProps = { photo: FolderPhoto } & Partial<ComponentProps<typeof Row>>;

export const previewable = ({ id, type, source }: FolderPhoto) =>
  ({ id, type, kind: 'image', file: source.file }) as const;

export function PhotoRow({ photo, ...row }: PhotoRowProps) {
  const format = useFormat();
  const { registrations, day, time, airport, source } = photo;
  return (
    <Row
      tall
      testID="folder-photo"
      mono={registrations.length > 0}
      picture={<LocalPicture media={previewable(photo)} edge={160} style={styles.picture} />}
      title={registrations.join(', ') || source.name}
      subtitle={dotted(format.date(day), time?.slice(0, 5), airport)}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ picture: { width: 72, height: 48 } });
