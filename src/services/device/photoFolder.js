import { Directory, File, Paths } from 'expo-file-system';

/** One account's paystub photos, in documents: the system may empty the cache at any time. */
export function photoFolder(userId) {
  function folder() {
    const directory = new Directory(Paths.document, 'paystubs', userId);
    directory.create({ intermediates: true, idempotent: true });
    return directory;
  }
  const fileOf = (name) => new File(folder(), name);

  return {
    // A copy, not a move: if the save then fails, the form still has its photo.
    keep: (name, uri) => new File(uri).copy(fileOf(name), { overwrite: true }),
    write: async (name, bytes) => fileOf(name).write(bytes),
    uri: async (name) => fileOf(name).uri,
    // Expo's fetch takes this File as a form part, and throws on a plain `{uri, name, type}`.
    file: async (name) => fileOf(name),
    list: async () =>
      folder()
        .list()
        .map(({ name }) => name),
    remove: async (name) => fileOf(name).exists && fileOf(name).delete(),
  };
}
