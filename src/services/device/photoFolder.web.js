import { createStore, del, get, keys, set } from 'idb-keyval';

export function photoFolder(userId) {
  const store = createStore(`paystubs-${userId}`, 'photos');
  const write = (name, bytes) => set(name, bytes, store);
  const file = async (name) => new File([await get(name, store)], name, { type: 'image/jpeg' });

  return {
    // A picked photo is a blob: address, which dies with the page.
    keep: async (name, uri) => write(name, await (await fetch(uri)).arrayBuffer()),
    write,
    uri: async (name) => URL.createObjectURL(await file(name)),
    file,
    list: () => keys(store),
    remove: (name) => del(name, store),
  };
}
