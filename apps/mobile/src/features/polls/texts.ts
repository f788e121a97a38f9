import { MAX_POLL_DAYS } from '@spotter/domain/polls/limits';
import { defineErrorTexts } from '@/platform/language/error-text';
import { defineTexts } from '@/platform/language/texts';

export const useTexts = defineTexts('polls', {
  de: {
    polls: 'Umfragen',
    poll: 'Umfrage',
    empty: 'Noch keine Umfrage. Frag die anderen, wohin es als Nächstes geht.',
    start: 'Umfrage starten',
    edit: 'Umfrage bearbeiten',
    votes_one: '{{count}} Stimme',
    votes_other: '{{count}} Stimmen',
    closes: 'endet {{when}}',
    closed: 'Beendet',
    question: 'Frage',
    option: 'Antwort {{number}}',
    addOption: 'Antwort hinzufügen',
    removeOption: 'Antwort {{number}} entfernen',
    closingDay: 'Endet am',
    closeNow: 'Jetzt beenden',
    closeQuestion: 'Umfrage jetzt beenden?',
    deleteQuestion: 'Umfrage mit allen Stimmen löschen?',
  },
  en: {
    polls: 'Polls',
    poll: 'Poll',
    empty: 'No polls yet. Ask the others where to go next.',
    start: 'Start a poll',
    edit: 'Edit poll',
    votes_one: '{{count}} vote',
    votes_other: '{{count}} votes',
    closes: 'closes {{when}}',
    closed: 'Closed',
    question: 'Question',
    option: 'Option {{number}}',
    addOption: 'Add an option',
    removeOption: 'Remove option {{number}}',
    closingDay: 'Closes on',
    closeNow: 'Close now',
    closeQuestion: 'Close the poll now?',
    deleteQuestion: 'Delete the poll and all its votes?',
  },
});

defineErrorTexts({
  de: {
    poll_closed: 'Diese Umfrage ist beendet.',
    poll_changed: 'Die Umfrage wurde inzwischen geändert. Lies sie noch einmal und stimme neu ab.',
    poll_has_votes: 'Nach der ersten Stimme kannst du nur noch das Ende ändern.',
    option_twice: 'Diese Antwort gibt es schon.',
    bad_closing_time: `Das Ende muss in den nächsten ${MAX_POLL_DAYS} Tagen liegen.`,
  },
  en: {
    poll_closed: 'This poll has closed.',
    poll_changed: 'The poll has been changed since. Read it again and vote anew.',
    poll_has_votes: 'After the first vote you can only change the closing time.',
    option_twice: 'This option is there already.',
    bad_closing_time: `The poll must close within the next ${MAX_POLL_DAYS} days.`,
  },
});
