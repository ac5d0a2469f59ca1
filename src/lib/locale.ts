import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { z } from 'zod';

import { localeSchema, type Locale } from '@domain/locale';
import { updateProfileContract } from '@domain/profile/contracts';

import type { Unsubscribe } from './backend/backend';
import { callFunction } from './backend/callFunction';
import { isOffline, useConnectionStore } from './connection';
import { runInBackground } from './logging';
import { getMember, isAuthenticated, useSessionStore } from './session/sessionStore';
import { useDeviceStorage } from './storage/deviceStorage';
import { defineDeviceValue } from './storage/storedValue';

/** A choice applies at once, also offline. Once it is on her member document, that document decides. */
const localeChoice = defineDeviceValue(
  'locale',
  z.object({ locale: localeSchema, isSynced: z.boolean() }).nullable(),
  null,
);

export function getLocale(): Locale {
  const choice = localeChoice.getValue();
  if (choice?.isSynced === false) return choice.locale;
  return (
    getMember()?.locale ?? choice?.locale ?? localeSchema.catch('en').parse(getLocales()[0].languageCode)
  );
}

export function changeLocale(locale: Locale): void {
  runInBackground('Storing the locale', localeChoice.setValue({ locale, isSynced: false }));
}

/** Keeps i18next and the member document, which sets the language of mail and pushes, on `getLocale()`. */
export function watchLocale(): Unsubscribe {
  let previousState = '';
  /** Sent to the server, and not yet seen on the member document. */
  let uploadedLocale: Locale | undefined;

  async function syncLocale(locale: Locale, memberLocale: Locale | undefined): Promise<void> {
    if (uploadedLocale === memberLocale) uploadedLocale = undefined;
    if (locale === memberLocale) {
      // An earlier choice that is still in flight would overwrite this one.
      if (uploadedLocale === undefined) await localeChoice.setValue({ locale, isSynced: true });
    } else if (isAuthenticated() && !isOffline()) {
      uploadedLocale = locale;
      await callFunction(updateProfileContract, { locale });
    }
  }

  function applyLocale(): void {
    const locale = getLocale();
    const memberLocale = getMember()?.locale;
    const state = [locale, memberLocale, isAuthenticated(), isOffline()].join();
    if (state === previousState) return;
    previousState = state;
    if (i18next.language !== locale) runInBackground('Changing the language', i18next.changeLanguage(locale));
    runInBackground('Syncing the locale', syncLocale(locale, memberLocale));
  }
  const subscriptions = [useDeviceStorage, useSessionStore, useConnectionStore].map((store) =>
    store.subscribe(applyLocale),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
