import type { LiveryInput } from '@spotter/domain/aircraft/livery';
import { dotted } from '@spotter/domain/text/dotted';
import type { ComponentProps } from 'react';
import { useFormat } from '@/platform/language/format';
import { Row } from '@/ui/lists/row';
import { AircraftThumbnail } from '../aircraft-thumbnail';
import { aircraftLine } from '../names';
import { useTexts } from './texts';

interface LiveryRowProps extends Pick<ComponentProps<typeof Row>, 'href' | 'badge' | 'action'> {
  livery: LiveryInput;
  /** Says what the badge rests on. */
  evidence?: string;
}

export function LiveryRow({ livery, evidence, ...row }: LiveryRowProps) {
  const t = useTexts();
  const format = useFormat();
  const { registration, name, type, airline, startsOn, endsOn } = livery;
  const period = [
    startsOn && t('since', { day: format.date(startsOn) }),
    endsOn && t('until', { day: format.date(endsOn) }),
  ];
  return (
    <Row
      {...row}
      tall
      mono
      picture={
        <AircraftThumbnail
          type={type}
          airline={airline}
          livery={name}
          registration={registration}
          day={endsOn}
        />
      }
      title={registration}
      subtitle={[dotted(name, ...period), aircraftLine(livery), evidence].filter(Boolean).join('\n')}
    />
  );
}
