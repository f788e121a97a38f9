import { Fragment, useEffect, useEffectEvent, useRef, useState } from 'react';
import { space } from '@/ui/theme/tokens';
import { useTexts } from '../texts';
import type { TimelineProps } from './timeline';

/** An evening in the lounge brings thousands of messages, so the page holds only as many as were scrolled to. */
const STEP = 100;

/**
 * An inverted list would read newest first to a screen reader and in tab order. Here the messages stand in their
 * order, and the reversed column around them keeps the scroll position at the end.
 */
export function Timeline({ messages, renderMessage, unsent, lastSentId, loadOlder }: TimelineProps) {
  const t = useTexts();
  const scroller = useRef<HTMLDivElement>(null);
  const top = useRef<HTMLDivElement>(null);
  const [limit, setLimit] = useState(STEP);
  const shown = messages.slice(0, limit);

  useEffect(() => {
    if (lastSentId) scroller.current?.scrollTo({ top: 0 });
  }, [lastSentId]);

  const showOlder = useEffectEvent(() => (limit < messages.length ? setLimit(limit + STEP) : loadOlder()));
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => entries.at(-1)?.isIntersecting && showOlder(), {
      root: scroller.current,
      rootMargin: '100% 0px',
    });
    if (top.current) observer.observe(top.current);
    return () => observer.disconnect();
  }, [messages.length, limit]);

  return (
    <div ref={scroller} role="log" aria-label={t('messages')} tabIndex={0} style={styles.scroller}>
      <div style={styles.content}>
        <div ref={top} />
        {shown
          .map((message, index) => (
            <Fragment key={message.id}>{renderMessage(message, messages[index + 1])}</Fragment>
          ))
          .reverse()}
        {unsent}
      </div>
    </div>
  );
}

const styles = {
  scroller: { flex: '1 1 0', display: 'flex', flexDirection: 'column-reverse', overflowY: 'auto' },
  content: { padding: `${space.sm}px ${space.gutter}px` },
} as const;
