import '@expo/metro-runtime';
// What `import()` and hot reload need of Expo. The whole of it would bring React DOM along.
import 'expo/src/async-require/index';
import 'expo/src/async-require/setup';
import { giveFeedHeadStart } from './src/features/feed/head-start.web';
import { getServerConfig } from './src/platform/server/server-config';
import { resumeSession } from './src/platform/session/session';

// Read later, it would wait behind the first render, and every request with it. A failure is met again by those.
getServerConfig().catch(() => {});
// This script is small and arrives first, so the member's data travels while the rest of the code does.
const resumed = resumeSession().then(giveFeedHeadStart);
void Promise.all([resumed, import('./libraries.web')]).then(() => import('./first-screen.web'));
