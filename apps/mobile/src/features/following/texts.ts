import { defineErrorTexts } from '@/platform/language/error-text';
import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('following', {
  de: {
    title: 'Folgen',
    follow: 'Folgen',
    followed: 'Gefolgt',
    following: 'Du folgst',
    followers: 'Folgen dir',
    followName: '{{name}} folgen',
    unfollowName: '{{name}} nicht mehr folgen',
    count_one: '{{number}} Follower',
    count_other: '{{number}} Follower',
    noneFollowed: 'Du folgst noch niemandem. Folgen geht ohne Anfrage und zeigt niemandem einen Standort.',
    noFollowers: 'Dir folgt noch niemand.',
    findPhotographers: 'Fotografen entdecken',
    post: 'Foto teilen',
  },
  en: {
    title: 'Following',
    follow: 'Follow',
    followed: 'Following',
    following: 'You follow',
    followers: 'Follow you',
    followName: 'Follow {{name}}',
    unfollowName: 'Stop following {{name}}',
    count_one: '{{number}} follower',
    count_other: '{{number}} followers',
    noneFollowed: 'You follow nobody yet. Following takes no request and shows nobody a location.',
    noFollowers: 'Nobody follows you yet.',
    findPhotographers: 'Discover photographers',
    post: 'Share a photo',
  },
});

defineErrorTexts({
  de: { follow_limit: 'Du kannst höchstens 2.000 Mitgliedern folgen.' },
  en: { follow_limit: 'You can follow 2,000 members at most.' },
});
