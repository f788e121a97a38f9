import { embedUrl } from '@spotter/domain/streams/video-id';
import Constants from 'expo-constants';
import { WebView } from 'react-native-webview';

export interface EmbedProps {
  videoId: string;
  title: string;
}

const page = (videoId: string) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { margin: 0; width: 100%; height: 100%; border: 0; display: block; background: #000 }</style>
<iframe src="${embedUrl(videoId)}" allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
  referrerpolicy="strict-origin-when-cross-origin"></iframe>`;

export function Embed({ videoId, title }: EmbedProps) {
  // YouTube's player refuses to start without a referrer, and asks for the app's id as one.
  const baseUrl = `https://${Constants.expoConfig?.ios?.bundleIdentifier}`;
  return (
    <WebView
      aria-label={title}
      source={{ html: page(videoId), baseUrl }}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
    />
  );
}
