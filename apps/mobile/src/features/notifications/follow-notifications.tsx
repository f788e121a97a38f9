import type { Views } from '@spotter/domain/api/change';
import { patchOf } from '@spotter/domain/api/records';
import {
  notificationAdded,
  notificationChanged,
  notificationsRead,
} from '@spotter/domain/notifications/broadcasts';
import type { Category } from '@spotter/domain/notifications/notification';
import { focusManager } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { invalidate, learn } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { devicePush, renewPush } from '@/platform/push';
import { api } from '@/platform/server/api';
import { useBroadcast } from '@/platform/server/broadcasts';
import { markRead } from './queries';
import { useTexts } from './texts';

/** What a notice speaks of must show on a page that is already open. The other features have live events. */
const CHANGES: Partial<Record<Category, Views[]>> = {
  reactions: ['GET /posts/:id', 'GET /posts/:id/comments'],
  forum: ['GET /threads', 'GET /threads/:id', 'GET /threads/:id/replies'],
  events: ['GET /events', 'GET /events/:id'],
  trips: ['GET /trips', 'GET /trips/:id'],
  moderation: ['GET /me/cases', 'GET /admin/cases', 'GET /liveries', 'GET /livery-proposals'],
};

/** Keeps the bell and the lists live, announces an alert while the app is open, and opens tapped pushes. */
export function FollowNotifications() {
  const t = useTexts();
  const path = usePathname();
  const announced = useRef('');

  useEffect(() => {
    // Offline, the address that the server has stays in use.
    renewPush().catch(() => {});
    return devicePush.onOpen((link) => router.navigate(link));
  }, []);

  useBroadcast(notificationsRead, () => invalidate('GET /notifications/unread'));
  useBroadcast(notificationChanged, () => invalidate('GET /notifications', 'GET /notifications/unread'));
  useBroadcast(notificationAdded, async () => {
    void invalidate('GET /notifications', 'GET /alerts/history', 'GET /alerts/rules');
    const unread = await api('GET /notifications/unread').catch(() => null);
    if (!unread?.newest) return;
    learn(patchOf('GET /notifications/unread', () => unread));

    const { id, category, title, body, link } = unread.newest;
    void invalidate(...(CHANGES[category] ?? []));
    // During a push outage the same bundle is made again every few minutes.
    if (category === 'alerts' && announced.current !== title + body) {
      announced.current = title + body;
      const view = { label: t('show'), onPress: () => router.navigate(link) };
      toast.info(body.includes('\n') ? title : `${title} · ${body}`, link === path ? undefined : view);
    }
    if (link === path && focusManager.isFocused()) void markRead([id]);
  });
  return null;
}
