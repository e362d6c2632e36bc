// Who is signed in on this phone, and so which timebook is open.
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../core/refusal.js';
import { copyRecords, earlierAccounts, signedInContact } from './earlierRecords.js';
import { createPreferences } from './preferences.js';
import { createApi } from './sync/api.js';
import { createAuthApi } from './sync/authApi.js';
import { loadCredentials, tokensFrom } from './sync/credentials.js';
import { createHttp } from './sync/http.js';
import { eraseTimebook, openTimebook } from './timebook.js';

export function createAccount(device) {
  const preferences = createPreferences(device);
  const state = createStore(() => ({ started: false, startError: null, timebook: null }));
  const current = () => state.getState().timebook;
  const language = () => preferences.getState().language ?? device.language;
  let request, credentials;
  let languageChosenAtSignIn = null;

  async function open(userId, user) {
    credentials = await loadCredentials({ device, request, userId });
    const timebook = await openTimebook({ device, preferences, api: createApi(credentials), userId, user });
    timebook.db.subscribe((source) => source === 'server' && followLanguage(timebook).catch(() => {}));
    return timebook;
  }

  async function followLanguage(timebook) {
    const user = await timebook.readUser();
    if (user.language !== language()) await preferences.save({ language: user.language });
  }

  async function leave() {
    const timebook = current();
    await preferences.save({ userId: null });
    credentials.replace(null);
    state.setState({ timebook: null });
    await timebook.close();
    await device.tokens.remove();
  }

  async function forget(userId) {
    await eraseTimebook(device, userId);
    await preferences.save({
      accounts: preferences.getState().accounts.filter((account) => account.userId !== userId),
    });
  }

  async function clearPhone() {
    const accounts = [current(), ...earlierAccounts(preferences.getState())];
    await leave();
    for (const { userId } of accounts) await forget(userId);
  }

  async function enter({ user }, tokens) {
    const others = preferences.getState().accounts.filter(({ userId }) => userId !== user.id);
    if (others.length >= device.accountLimit)
      throw new Refusal('too_many_accounts', { count: device.accountLimit });
    if (current()) await leave();
    await device.tokens.set(tokens);
    const timebook = await open(user.id, user);
    try {
      if (languageChosenAtSignIn && languageChosenAtSignIn !== (await timebook.readUser()).language)
        await timebook.saveUser({ language: languageChosenAtSignIn });
      await followLanguage(timebook);
      await preferences.save({
        userId: user.id,
        accounts: [...others, { userId: user.id, contact: user.email ?? user.phone }],
      });
    } catch (error) {
      await timebook.close();
      throw error;
    }
    languageChosenAtSignIn = null;
    state.setState({ timebook });
  }

  return {
    device,
    state,
    preferences,
    language,
    contact: () => signedInContact(preferences.getState()),
    clearPhone,

    async start() {
      try {
        request = createHttp(device);
        await device.prepare();
        await preferences.load();
        const { userId } = preferences.getState();
        // iOS keeps the keychain across a reinstall, leaving tokens that have no database.
        if (!userId) await device.tokens.remove();
        state.setState({ started: true, startError: null, timebook: userId && (await open(userId)) });
      } catch (startError) {
        state.setState({ started: true, startError });
      }
    },

    requestCode: (contact) => createAuthApi(request).requestCode(contact, language()),

    async signIn(contact, code) {
      const answer = await createAuthApi(request).verify(contact, code);
      const tokens = tokensFrom(answer, device);
      if (current()?.userId !== answer.user.id) return enter(answer, tokens);
      await device.tokens.set(tokens);
      credentials.replace(tokens);
      current().sync.resume();
    },

    /** Pending work stays in the account's own database, for its return. */
    async signOut() {
      const tokens = await device.tokens.get().catch(() => null);
      await leave();
      // Signing out works without signal; the token is gone from the phone either way.
      if (tokens)
        createAuthApi(request)
          .signOut(tokens.refreshToken)
          .catch(() => {});
    },

    async setLanguage(chosen) {
      if (current()) await current().saveUser({ language: chosen });
      else languageChosenAtSignIn = chosen;
      await preferences.save({ language: chosen });
    },

    async setLocationEnabled(locationEnabled) {
      await current().saveUser({ locationEnabled });
      // Turning it on is the worker's leave to ask for the permission again.
      if (locationEnabled) await preferences.save({ locationDenied: false });
    },

    async deleteAccount() {
      await createApi(credentials)
        .deleteAccount()
        .catch((error) => {
          if (error.code !== 'account_deleted') throw error;
        });
      await clearPhone();
    },

    async bringEarlierRecords() {
      for (const { userId } of earlierAccounts(preferences.getState())) {
        await copyRecords(device, userId, current());
        await forget(userId);
      }
    },
  };
}
