export const serverAddress = process.env.EXPO_PUBLIC_SERVER_URL;

export const accountLimit = Infinity;

/** A phone runs one copy of the app, already installed, so there is nothing to claim or cache. */
export async function prepare() {}
