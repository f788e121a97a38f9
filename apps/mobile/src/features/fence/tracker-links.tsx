import { trackerLinks } from '@spotter/domain/fence/trackers';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { openExternal } from '@/platform/device/open-external';
import { Button } from '@/ui/controls/button';
import { HStack } from '@/ui/layout/stack';

export function TrackerLinks({ names }: { names: Parameters<typeof trackerLinks>[0] }) {
  const links = trackerLinks(names);
  if (links.length === 0) return null;
  return (
    <HStack wrap>
      {links.map(({ name, url }) => (
        <Button
          key={name}
          grow
          compact
          variant="secondary"
          icon={ExternalLink}
          label={name}
          onPress={() => openExternal(url)}
        />
      ))}
    </HStack>
  );
}
