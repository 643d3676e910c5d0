/** Returns the app's persisted query cache, and replaces it if `newJson` is given. */
async function accessStoredCache(newJson) {
  const getResult = (request) =>
    new Promise((resolve, reject) => {
      request.addEventListener('success', () => resolve(request.result));
      request.addEventListener('error', () => reject(request.error));
    });
  const database = await getResult(indexedDB.open('app'));
  const [storeName] = database.objectStoreNames;
  const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
  const key = (await getResult(store.getAllKeys())).find((name) => name.startsWith('cache:'));
  const json = key ? await getResult(store.get(key)) : '';
  if (newJson !== undefined) store.put(newJson, key);
  await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
  database.close();
  return json;
}

export function readStoredCache(page) {
  return page.evaluate(accessStoredCache);
}

export function writeStoredCache(page, json) {
  return page.evaluate(accessStoredCache, json);
}
