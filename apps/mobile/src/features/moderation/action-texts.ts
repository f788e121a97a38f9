import type { Language } from '@spotter/domain/account/member';

/** The log's words for each endpoint through which the staff changes something. */
// prettier-ignore
export const ACTION_TEXTS: Partial<Record<string, Record<Language, string>>> = {
  'PUT /admin/cases/:id/decision': { de: 'Meldung entschieden', en: 'Decided a report' },
  'PUT /admin/members/:id/suspension': { de: 'Über eine Sperre entschieden', en: 'Decided on a suspension' },
  'PUT /admin/members/:id/role': { de: 'Rolle geändert', en: 'Changed a role' },
  'PUT /admin/members/:id/premium': { de: 'Premium geändert', en: 'Changed premium' },
  'POST /admin/failed-jobs/:id/retry': { de: 'Job wiederholt', en: 'Retried a job' },
  'POST /admin/scan': { de: 'Flüge gescannt', en: 'Scanned the flights' },
  'POST /spots/import': { de: 'Spots importiert', en: 'Imported spots' },
  'PUT /spots/:id/closure': { de: 'Spot geschlossen', en: 'Closed a spot' },
  'DELETE /spots/:id/closure': { de: 'Spot wieder geöffnet', en: 'Reopened a spot' },
  'PUT /airports/:airport/habits': { de: 'Pistennutzung geändert', en: 'Changed runway use' },
  'PUT /liveries/:id': { de: 'Lackierung gespeichert', en: 'Saved a livery' },
  'DELETE /liveries/:id': { de: 'Lackierung gestrichen', en: 'Struck a livery' },
  'POST /liveries/import': { de: 'Liste der Lackierungen eingelesen', en: 'Read in a list of liveries' },
  'POST /livery-proposals/:id/decision': { de: 'Vorschlag entschieden', en: 'Decided a proposal' },
  'PUT /admin/streams/:id': { de: 'Stream gespeichert', en: 'Saved a stream' },
  'DELETE /admin/streams/:id': { de: 'Stream gelöscht', en: 'Deleted a stream' },
  'PUT /admin/lounge/items/:id': { de: 'Lounge-Inhalt hinzugefügt', en: 'Added to the lounge' },
  'DELETE /admin/lounge/items/:id': { de: 'Lounge-Inhalt gelöscht', en: 'Removed from the lounge' },
  'PUT /admin/forum/categories/:id': { de: 'Kategorie gespeichert', en: 'Saved a category' },
  'PUT /admin/forum/category-order': { de: 'Kategorien sortiert', en: 'Sorted the categories' },
  'DELETE /admin/forum/categories/:id': { de: 'Kategorie gelöscht', en: 'Deleted a category' },
  'PUT /admin/threads/:id/pin': { de: 'Thema angeheftet', en: 'Pinned a topic' },
  'DELETE /admin/threads/:id/pin': { de: 'Thema gelöst', en: 'Unpinned a topic' },
  'PUT /admin/threads/:id/lock': { de: 'Thema geschlossen', en: 'Locked a topic' },
  'DELETE /admin/threads/:id/lock': { de: 'Thema wieder geöffnet', en: 'Unlocked a topic' },
  'PUT /admin/threads/:id/category': { de: 'Thema verschoben', en: 'Moved a topic' },
  'PUT /admin/ads/:id': { de: 'Anzeige gespeichert', en: 'Saved an ad' },
  'DELETE /admin/ads/:id': { de: 'Anzeige gelöscht', en: 'Deleted an ad' },
};
